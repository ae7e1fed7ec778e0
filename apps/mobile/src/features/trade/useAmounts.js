import { toNairaText } from '@crypto-naira/shared/amounts';
import { priceTrade } from '@crypto-naira/shared/pricing';
import { parseCrypto, parseNaira } from '@crypto-naira/shared/typedAmount';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { usePrice } from '../market/usePrice';

function work(typed, side, asset, price) {
    if (!typed.text.trim()) return {};
    const { value, error } =
        typed.field === 'cryptoAmount' ? parseCrypto(typed.text, asset) : parseNaira(typed.text);
    if (error || !price) return { error };
    const input = { assetCode: asset.code, side, [typed.field]: value };
    try {
        return { input, preview: priceTrade(input, asset, price) };
    } catch (refusal) {
        return { error: refusal.message };
    }
}

/** On a keypad that has only a comma, pressing it is the decimal point. Pasted text is left alone. */
function withPoint(text, before) {
    return text === `${before},` && getLocales()[0].decimalSeparator === ',' ? `${before}.` : text;
}

/** Linked amount fields. The one that was typed is kept as it is, and the others follow it. */
export function useAmounts(side, asset, cryptoAmount = '') {
    const [typed, setTyped] = useState({ field: 'cryptoAmount', text: cryptoAmount });
    const market = usePrice(asset.code);
    const { input, preview, error } = work(typed, side, asset, market.price);
    const type = (field, text) => setTyped({ field, text });

    /** A field's props, with `trade` as the source of a derived value. */
    function fieldProps(field, trade) {
        const isCrypto = field === 'cryptoAmount';
        const derived = trade && (isCrypto ? trade.cryptoAmount : toNairaText(trade[field]));
        const value = field === typed.field ? typed.text : (derived ?? '');
        return {
            value,
            error: field === typed.field ? error : undefined,
            onChangeText: (text) => type(field, isCrypto ? withPoint(text, value) : text),
        };
    }

    /** A naira amount means the same for another asset. A crypto amount does not. */
    const forgetCrypto = () => typed.field === 'cryptoAmount' && type('cryptoAmount', '');

    return { ...market, typed, input, preview, type, fieldProps, forgetCrypto };
}
