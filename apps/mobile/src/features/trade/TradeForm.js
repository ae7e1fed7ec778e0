import { isMoreThan, toNairaText } from '@crypto-naira/shared/amounts';
import { formatCrypto, formatNaira, formatRate } from '@crypto-naira/shared/format';
import { limitRefusal } from '@crypto-naira/shared/limits';
import { useNavigation } from '@react-navigation/native';
import { useLimits } from '../../api/queries';
import { Button, Notice, Screen, Text } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { ConfirmSheet } from '../confirm/ConfirmSheet';
import { hasRunOut, useSecondsLeft } from '../confirm/countdown';
import { RefusalNotice } from '../confirm/RefusalNotice';
import { useConfirm } from '../confirm/useConfirm';
import { shortOfNaira } from '../confirm/useNairaPayment';
import { AssetChips, useChosenWallet } from '../market/AssetChips';
import { MarketNotice, marketProblem } from '../market/MarketNotice';
import { canReceive } from '../market/offered';
import { AmountFields, Breakdown, proceedsOf } from './AmountFields';
import { useAmounts } from './useAmounts';
import { useQuote } from './useQuote';

const SIDES = {
    sell: {
        title: 'Sell',
        noun: 'sale',
        balance: (wallet) => formatCrypto(wallet.balance, wallet.assetCode),
        cost: (quote) => formatCrypto(quote.cryptoAmount, quote.assetCode),
        shortfall: (trade, wallet) =>
            isMoreThan(trade.cryptoAmount, wallet.balance)
                ? { message: `That is more than your balance of ${SIDES.sell.balance(wallet)}.` }
                : null,
    },
    buy: {
        title: 'Buy',
        noun: 'purchase',
        balance: (_wallet, nairaKobo) => formatNaira(nairaKobo),
        cost: (quote) => formatNaira(quote.nairaKobo),
        shortfall: (trade, _wallet, nairaKobo) => shortOfNaira(trade.nairaKobo, nairaKobo),
    },
};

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
    return (
        <Notice tone="info" actions={actions}>
            You have no {assetCode} to sell yet.
        </Notice>
    );
}

/**
 * The Buy and Sell form. `order` is `{path, body, facts}`, what the side adds to a quote to confirm
 * it, or null while that is not ready. `children` go under the amounts.
 */
export function TradeForm({ side, holdings, start = {}, order, children }) {
    const words = SIDES[side];
    const [wallet, chooseAsset] = useChosenWallet(holdings.wallets, start.assetCode);
    const { asset, assetCode } = wallet;
    const limits = useLimits().data;
    const amounts = useAmounts(side, asset, start.cryptoAmount);

    const isTradable = useIsOnline() && !marketProblem(asset, amounts);
    const { quote, quoteError, renew } = useQuote(isTradable ? amounts.input : undefined);
    const confirm = useConfirm(({ code }) => code?.startsWith('QUOTE_') && renew());

    const trade = quote ?? amounts.preview;
    const obstacle =
        trade &&
        (words.shortfall(trade, wallet, holdings.nairaKobo) ??
            (limits && limitRefusal(side, trade.nairaKobo, limits)));
    const maxKobo = obstacle?.details?.maxKobo;
    const offers = [
        maxKobo > 0 && [
            `${words.title} ${formatNaira(maxKobo)}`,
            () => amounts.type('nairaKobo', toNairaText(maxKobo)),
        ],
        !obstacle && quoteError && ['Try again', renew],
    ];

    function review() {
        if (hasRunOut(quote.countdown)) return confirm.refuse({ code: 'QUOTE_EXPIRED' });
        confirm.open({
            path: order.path,
            body: { ...order.body, quoteId: quote.id },
            label: `${words.noun} of ${formatCrypto(quote.cryptoAmount, assetCode)}`,
            countdown: quote.countdown,
            facts: [
                [side === 'sell' ? 'You sell' : 'You pay', words.cost(quote)],
                ['Rate and fee', `${formatRate(quote.rateNgn)} · ${formatNaira(quote.feeKobo)}`],
                ...order.facts,
                proceedsOf(side, assetCode, quote),
            ],
        });
    }

    function changeAsset(code) {
        chooseAsset(code);
        amounts.forgetCrypto();
    }

    const footer = (
        <>
            <RefusalNotice
                refusal={obstacle ?? quoteError ?? confirm.refusal}
                offers={offers.filter(Boolean)}
            />
            {quote && !obstacle && order && <Countdown countdown={quote.countdown} />}
            {quote && !obstacle && !order && (
                <Text variant="label" tone="quiet" center>
                    Save a bank account to continue.
                </Text>
            )}
            <Button
                label="Confirm"
                busy={isTradable && Boolean(trade) && !quote && !quoteError && !obstacle}
                disabled={!quote || Boolean(obstacle) || !order}
                onPress={review}
            />
        </>
    );
    const sellAll = side === 'sell' && wallet.balance !== '0' && (
        <Button
            kind="link"
            label="Sell all"
            onPress={() => amounts.type('cryptoAmount', wallet.balance)}
        />
    );
    return (
        <Screen title={words.title} footer={footer}>
            <AssetChips wallets={holdings.wallets} chosen={wallet} onChange={changeAsset} />
            <MarketNotice asset={asset} market={amounts} />
            {side === 'sell' && wallet.balance === '0' && <NothingToSell wallet={wallet} />}
            <AmountFields
                side={side}
                assetCode={assetCode}
                amounts={amounts}
                trade={trade}
                hint={`Balance ${words.balance(wallet, holdings.nairaKobo)}`}
                end={sellAll}
            />
            {children}
            <Breakdown
                side={side}
                assetCode={assetCode}
                price={amounts.price}
                trade={trade}
                more={[['Limit left today', limits && formatNaira(limits.leftTodayKobo)]]}
            />
            <ConfirmSheet confirm={confirm} />
        </Screen>
    );
}
