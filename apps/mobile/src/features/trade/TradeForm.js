import { formatNaira, formatShortCrypto } from '@crypto-naira/shared/format';
import { tradeFeeKobo } from '@crypto-naira/shared/pricing';
import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Screen, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { hasRunOut, useSecondsLeft } from '../confirm/countdown';
import { isOverLimit } from '../confirm/RefusalNotice';
import { useConfirm } from '../confirm/useConfirm';
import { useChosenWallet } from '../market/AssetChips';
import { marketProblem } from '../market/MarketNotice';
import { canReceive, isHeld } from '../market/offered';
import { reviewOf } from './review';
import { TradeFields } from './TradeFields';
import { useAmounts } from './useAmounts';
import { useQuote } from './useQuote';

const TITLES = { sell: 'Sell', buy: 'Buy' };

function Countdown({ countdown }) {
    const secondsLeft = useSecondsLeft(countdown);
    return (
        <Text variant="label" tone={secondsLeft > 5 ? 'quiet' : 'waiting'} center figures>
            {secondsLeft > 0
                ? `Rate held for ${secondsLeft}s`
                : 'This rate has run out. Confirm to get a new one.'}
        </Text>
    );
}

function NothingToSell({ wallet }) {
    const { navigate } = useNavigation();
    const { assetCode } = wallet;
    const actions = (canReceive(wallet) ? ['Receive', 'Buy'] : ['Buy']).map((route) => [
        `${route} ${assetCode}`,
        () => navigate(route, { assetCode }),
    ]);
    return <Notice tone="info" actions={actions}>{`You have no ${assetCode} to sell yet.`}</Notice>;
}

/** For a trade over a limit: why, in naira, and the most that would go through, if any would. */
function limitHelp(side, trade, { details: { maxKobo } }, amounts) {
    const most = { kobo: side === 'sell' ? maxKobo - tradeFeeKobo(maxKobo) : maxKobo };
    return {
        more:
            side === 'sell' && `With its fee, this sale counts as ${formatNaira(trade.nairaKobo)}.`,
        offers: [
            most.kobo > 0 &&
                amounts.previewOf(most) && [
                    `${TITLES[side]} ${formatNaira(maxKobo)}`,
                    () => amounts.fill(most),
                ],
        ],
    };
}

/**
 * The Buy and Sell form. `order` is `{path, body, facts, proceedsLabel, isPayout}`: what the side
 * adds to a quote. It has no `path` until it is ready. `children` go under the amounts.
 */
export function TradeForm({
    side,
    overview: { wallets, nairaKobo, limits },
    start = {},
    order,
    children,
}) {
    const isSale = side === 'sell';
    const [wallet, chooseAsset] = useChosenWallet(wallets, start.assetCode);
    const { asset, assetCode, balance } = wallet;
    const amounts = useAmounts(side, asset, start);

    const closed = marketProblem(asset, amounts);
    const { quote, quoteError, renew } = useQuote(amounts.input, useIsOnline() && !closed);
    const trade = quote ?? amounts.preview;
    const needs = {
        type: side,
        nairaKobo: trade?.nairaKobo,
        cost: isSale ? [trade?.cryptoAmount, assetCode] : undefined,
        payoutKobo: order.isPayout ? (trade?.payoutKobo ?? 0) : undefined,
        problem: closed ? { message: closed.join('. ') } : quoteError,
    };
    const confirm = useConfirm(
        needs,
        [amounts.typed, assetCode, order.body],
        ({ code }) => code?.startsWith('QUOTE_') && renew(),
    );
    const review = () =>
        hasRunOut(quote.countdown)
            ? confirm.refuse({ code: 'QUOTE_EXPIRED' })
            : confirm.open(reviewOf(quote, order));

    const status = order.path ? (
        <Countdown countdown={quote?.countdown} />
    ) : (
        <Text variant="label" tone="quiet" center>
            Say where to pay you, to continue.
        </Text>
    );
    const footer = (
        <ConfirmFooter
            confirm={confirm}
            label="Confirm"
            busy={Boolean(trade) && !quote}
            disabled={!quote || !order.path}
            onPress={review}
            {...(isOverLimit(confirm.obstacle) &&
                limitHelp(side, trade, confirm.obstacle, amounts))}
        >
            {quote && !confirm.obstacle && status}
        </ConfirmFooter>
    );
    return (
        <Screen title={TITLES[side]} footer={footer}>
            <TradeFields
                {...{ side, wallets, wallet, amounts, trade }}
                onAsset={chooseAsset}
                proceedsLabel={order.proceedsLabel}
                hint={`Balance ${isSale ? formatShortCrypto(balance, assetCode) : formatNaira(nairaKobo)}`}
                action={
                    isSale &&
                    isHeld(wallet) && (
                        <Button
                            kind="link"
                            label="Sell all"
                            onPress={() => amounts.fill({ cryptoAmount: balance })}
                        />
                    )
                }
                facts={[['Limit left today', formatNaira(limits.leftTodayKobo)]]}
            >
                {isSale && !isHeld(wallet) && <NothingToSell wallet={wallet} />}
                {children}
            </TradeFields>
        </Screen>
    );
}
