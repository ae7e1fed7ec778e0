import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { View } from 'react-native';
import { CircleAlert, CircleCheck, Clock } from '../../components/icons';
import { Inline, Stack, Text, Tile } from '../../components/ui';
import { radius, space, themedStyles } from '../../theme';
import { isTooSmall } from '../market/offered';
import { HelpButton, NextSaleButton } from '../transactions/actions';
import { STATUSES, mainAmount, networkOf, progressOf } from '../transactions/describe';
import { formatWait } from './wait';

function Summary({ transaction, icon, state, children }) {
    return (
        <Inline gap="md">
            <Tile icon={icon} tone={STATUSES[transaction.status].tone} />
            <View style={useStyles().words}>
                <Text variant="strong" figures>
                    {mainAmount(transaction)} {state}
                </Text>
                <Text variant="small" tone="quiet">
                    {children}
                </Text>
            </View>
        </Inline>
    );
}

function Confirming({ transaction, wallet }) {
    const styles = useStyles();
    const { deposit } = transaction;
    const share = Math.min(deposit.confirmations / deposit.requiredConfirmations, 1);
    const offer = wallet?.networks.find(({ network }) => network === deposit.network);
    return (
        <>
            <Summary transaction={transaction} icon={Clock} state="is confirming">
                On {networkOf(deposit)}
            </Summary>
            <Stack gap="xs">
                <View
                    accessible
                    role="progressbar"
                    aria-label="Confirmations"
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={Math.round(share * 100)}
                    style={styles.track}
                >
                    <View style={[styles.done, { width: `${share * 100}%` }]} />
                </View>
                <Inline spread>
                    <Text variant="label" figures>
                        {progressOf(deposit)}
                    </Text>
                    {offer && share < 1 && (
                        <Text variant="small" tone="quiet">
                            About {formatWait(offer.waitSeconds * (1 - share))} left
                        </Text>
                    )}
                </Inline>
            </Stack>
        </>
    );
}

function Credited({ transaction, wallet }) {
    const { deposit, nairaKobo, cryptoAmount, assetCode } = transaction;
    return (
        <>
            <Summary transaction={transaction} icon={CircleCheck} state="has arrived">
                {nairaKobo > 0 && `Worth ${formatNaira(nairaKobo)} · `}
                {networkOf(deposit)}
            </Summary>
            <NextSaleButton transaction={transaction} />
            {wallet && isTooSmall(wallet, cryptoAmount) && (
                <Text variant="small" tone="quiet">
                    The smallest sale is {formatCrypto(wallet.asset.minTrade, assetCode)}.
                </Text>
            )}
        </>
    );
}

function NotCredited({ transaction }) {
    return (
        <>
            <Summary transaction={transaction} icon={CircleAlert} state="did not arrive">
                {transaction.failureReason} Check with the sender.
            </Summary>
            <HelpButton transaction={transaction} />
        </>
    );
}

const STAGES = { pending: Confirming, completed: Credited };

/** One deposit: where it has got to, and what can be done next. An unlisted asset has no `wallet`. */
export function Arrival({ transaction, wallet }) {
    const Stage = STAGES[transaction.status] ?? NotCredited;
    return <Stage transaction={transaction} wallet={wallet} />;
}

const useStyles = themedStyles((colors) => ({
    words: { flex: 1, minWidth: 0 },
    track: { height: space.sm, borderRadius: radius.round, backgroundColor: colors.line },
    done: { flex: 1, minWidth: space.sm, borderRadius: radius.round, backgroundColor: colors.mark },
}));
