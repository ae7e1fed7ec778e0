import { formatNaira, formatRate, formatShortCrypto } from '@crypto-naira/shared/format';
import { tradeRate } from '@crypto-naira/shared/pricing';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Eye, EyeOff } from '../../components/icons';
import {
    Amount,
    Button,
    Card,
    IconButton,
    Inline,
    Row,
    RowGroup,
    Stack,
    Text,
} from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { HIDDEN, usePreferences } from '../../stores/preferences';
import { radius, space, themedStyles } from '../../theme';
import { CoinIcon } from '../market/CoinIcon';
import { USUAL_COIN, isHeld, isPriced } from '../market/offered';
import { usePrice } from '../market/usePrice';

function Figure({ label, kobo, isHidden, ...props }) {
    const amount = isHidden ? HIDDEN : formatNaira(kobo);
    return (
        <Stack gap="xs">
            <Text variant="label" tone="quiet">
                {label}
            </Text>
            <Amount
                aria-label={`${label} ${isHidden ? 'hidden' : amount}`}
                role="heading"
                variant="heading"
                {...props}
            >
                {amount}
            </Amount>
        </Stack>
    );
}

function TodaysRate() {
    const { price } = usePrice(USUAL_COIN, 60_000);
    const styles = useStyles();
    return (
        <Inline style={styles.rate}>
            <CoinIcon code={USUAL_COIN} size={20} />
            <Text variant="label" tone={price ? 'good' : 'quiet'} figures>
                {price
                    ? `1 ${USUAL_COIN} sells for ${formatRate(tradeRate(price, 'sell'))}`
                    : 'Waiting for today’s rate'}
            </Text>
        </Inline>
    );
}

export function Balances({ overview: { nairaKobo, cryptoValueKobo, wallets }, isHidden }) {
    const styles = useStyles();
    const { navigate } = useNavigation();
    const isOnline = useIsOnline();
    const unpriced = isHidden
        ? []
        : wallets.filter((wallet) => isHeld(wallet) && !isPriced(wallet));
    return (
        <Card>
            <Figure
                label="Total balance"
                variant="hero"
                kobo={nairaKobo + cryptoValueKobo}
                isHidden={isHidden}
            />
            <View style={styles.eye}>
                <IconButton
                    label={isHidden ? 'Show balances' : 'Hide balances'}
                    icon={isHidden ? EyeOff : Eye}
                    onPress={() => usePreferences.setState({ hidesBalances: !isHidden })}
                />
            </View>
            <Inline gap="xxl" spread style={styles.parts}>
                <Figure label="Naira balance" kobo={nairaKobo} isHidden={isHidden} />
                <Figure label="Crypto value" kobo={cryptoValueKobo} isHidden={isHidden} />
            </Inline>
            {unpriced.map(({ assetCode, balance }) => (
                <Text key={assetCode} variant="small" tone="quiet">
                    Plus {formatShortCrypto(balance, assetCode)}, which has no price yet
                </Text>
            ))}
            <TodaysRate />
            <Inline wrap>
                <Button
                    grow
                    small
                    kind="secondary"
                    label="Add naira"
                    onPress={() => navigate('Fund')}
                />
                <Button
                    grow
                    small
                    kind="secondary"
                    label="Withdraw"
                    disabled={!isOnline}
                    onPress={() => navigate('Withdraw')}
                />
            </Inline>
        </Card>
    );
}

export function Holdings({ wallets, isHidden }) {
    const { navigate } = useNavigation();
    return (
        <RowGroup>
            {wallets.map(({ assetCode, asset, balance, valueKobo }) => (
                <Row
                    key={assetCode}
                    lead={<CoinIcon code={assetCode} />}
                    title={asset.name}
                    value={
                        <Amount>
                            {isHidden
                                ? HIDDEN
                                : asset.priced
                                  ? formatNaira(valueKobo)
                                  : 'No price yet'}
                        </Amount>
                    }
                    detail={isHidden ? assetCode : formatShortCrypto(balance, assetCode)}
                    onPress={() => navigate('Wallets', { assetCode })}
                />
            ))}
        </RowGroup>
    );
}

const useStyles = themedStyles((colors) => ({
    eye: { position: 'absolute', top: space.xs, right: space.xs },
    parts: { justifyContent: 'flex-start' },
    rate: { padding: space.sm, borderRadius: radius.sm, backgroundColor: colors.wash },
}));
