import { formatCrypto, formatNaira, formatRate } from '@crypto-naira/shared/format';
import { midRate, tradeRate } from '@crypto-naira/shared/pricing';
import { StyleSheet } from 'react-native';
import { Card, Facts, Field, Inline } from '../../components/ui';

const AMOUNT = { large: true, inputMode: 'decimal', placeholder: '0' };

export function AmountFields({ side, assetCode, amounts, trade, hint, end }) {
    const naira = (field, label) => (
        <Field
            {...AMOUNT}
            label={label}
            prefix="₦"
            style={styles.half}
            {...amounts.fieldProps(field, trade)}
        />
    );
    const crypto = (label, more) => (
        <Field {...AMOUNT} label={label} {...more} {...amounts.fieldProps('cryptoAmount', trade)} />
    );
    if (side === 'buy') {
        return (
            <>
                <Field
                    {...AMOUNT}
                    label="You pay"
                    prefix="₦"
                    hint={hint}
                    {...amounts.fieldProps('nairaKobo', trade)}
                />
                {crypto(`You get (${assetCode})`)}
            </>
        );
    }
    return (
        <>
            {crypto(`You sell (${assetCode})`, { hint, end })}
            <Inline gap="md" wrap style={styles.pair}>
                {naira('nairaKobo', 'Naira value')}
                {naira('payoutKobo', 'Bank receives')}
            </Inline>
        </>
    );
}

/** What the user ends up with. */
export function proceedsOf(side, assetCode, trade) {
    return side === 'sell'
        ? ['Your bank receives', trade && formatNaira(trade.payoutKobo), { strong: true }]
        : ['You receive', trade && formatCrypto(trade.cryptoAmount, assetCode), { strong: true }];
}

export function Breakdown({ side, assetCode, price, trade, more = [] }) {
    if (!price) return null;
    const facts = [
        ['Market rate', formatRate(trade?.midNgn ?? midRate(price))],
        ['Our rate', formatRate(trade?.rateNgn ?? tradeRate(price, side))],
        ['Fee', trade ? formatNaira(trade.feeKobo) : '0.5%, at least ₦50'],
        ...more,
        proceedsOf(side, assetCode, trade),
    ];
    return (
        <Card style={styles.breakdown}>
            <Facts facts={facts} />
        </Card>
    );
}

const styles = StyleSheet.create({
    pair: { alignItems: 'flex-start' },
    half: { flex: 1, minWidth: 160 },
    breakdown: { gap: 6 },
});
