import { afterEdit, withMarks } from '@crypto-naira/shared/groupedInput';
import { getLocales } from 'expo-localization';

/** On a keypad that has only a comma, pressing it is the decimal point. Pasted text is left alone. */
function withPoint(typed, before) {
    return typed === `${before},` && getLocales()[0].decimalSeparator === ','
        ? `${before}.`
        : typed;
}

/** The props of an input that shows `typed` with thousands marks. */
export function amountProps(typed, onType) {
    return {
        value: withMarks(typed),
        onChangeText: (edited) => onType(withPoint(afterEdit(typed, edited), typed)),
        inputMode: 'decimal',
        placeholder: '0',
    };
}
