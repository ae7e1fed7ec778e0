import { toNairaText } from '@crypto-naira/shared/amounts';
import { shortCrypto } from '@crypto-naira/shared/format';
import { priceTrade } from '@crypto-naira/shared/pricing';
import { parseCrypto, parseNaira } from '@crypto-naira/shared/typedAmount';
import { useState } from 'react';
import { amountProps } from '../../components/amountProps';
import { usePrice } from '../market/usePrice';

/** The naira amount that each side shows: what is paid, or what comes out after the fee. */
const NAIRA_FIELD = { buy: 'nairaKobo', sell: 'payoutKobo' };

function work({ isCrypto, text }, side, asset, price) {
    if (!text.trim()) return {};
    const { value, error } = isCrypto ? parseCrypto(text, asset) : parseNaira(text);
    if (error || !price) return { error };
    const input = {
        assetCode: asset.code,
        side,
        [isCrypto ? 'cryptoAmount' : NAIRA_FIELD[side]]: value,
    };
    try {
        return { input, preview: priceTrade(input, asset, price) };
    } catch (refusal) {
        return { error: refusal.message };
    }
}

/** An amount that we fill in keeps all its decimals, though its field shows only some. */
function filled({ cryptoAmount, kobo }) {
    if (kobo) return { isCrypto: false, text: toNairaText(kobo) };
    return {
        isCrypto: true,
        text: cryptoAmount ?? '',
        shown: cryptoAmount && shortCrypto(cryptoAmount),
    };
}

/** Two linked amounts. The one that was typed is kept as it is, and the other follows it. */
export function useAmounts(side, asset, start = {}) {
    const [typed, setTyped] = useState(() => filled(start));
    const market = usePrice(asset.code, 5000);
    const { input, preview, error } = work(typed, side, asset, market.price);

    /** A field's props, with `trade` as the source of a derived value. */
    function fieldProps(isCrypto, trade) {
        const isTyped = isCrypto === typed.isCrypto;
        const derived =
            trade &&
            (isCrypto ? shortCrypto(trade.cryptoAmount) : toNairaText(trade[NAIRA_FIELD[side]]));
        const value = isTyped ? (typed.shown ?? typed.text) : (derived ?? '');
        return {
            ...amountProps(value, (text) => setTyped({ isCrypto, text })),
            error: isTyped ? error : undefined,
        };
    }

    return {
        ...market,
        typed,
        input,
        preview,
        fieldProps,
        fill: (amount) => setTyped(filled(amount)),
        previewOf: (amount) => work(filled(amount), side, asset, market.price).preview,
        /** A naira amount means the same for another asset. A crypto amount does not. */
        forgetCrypto: () => typed.isCrypto && setTyped(filled({})),
    };
}
