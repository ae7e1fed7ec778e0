// Each parser returns `{value}`, or `{error}` with a message for the field.

/** Text copied from a chat or a contact card carries invisible direction and width marks. */
export function visibleText(typed) {
    return typed.replace(/[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '').trim();
}

/** A number without the spaces and dashes that people group it with. */
export function withoutSeparators(typed) {
    return visibleText(typed.normalize('NFKC')).replace(/[\s.\u2010-\u2015-]/g, '');
}

export function parseAccountNumber(typed) {
    const digits = withoutSeparators(typed);
    if (!digits) return { error: 'Enter the 10-digit account number.' };
    if (/\D/.test(digits)) return { error: 'An account number has only digits.' };
    if (digits.length === 10) return { value: digits };
    const hint = /^0\d{10}$/.test(digits) ? ' For OPay or PalmPay, leave out the first 0.' : '';
    const count = digits.length === 1 ? '1 digit' : `${digits.length} digits`;
    return { error: `That is ${count}, and an account number has 10.${hint}` };
}

/** A meter or smartcard number. */
export function parseCustomerNumber(typed) {
    const digits = withoutSeparators(typed);
    return /^\d{6,20}$/.test(digits)
        ? { value: digits }
        : { error: 'Enter the number on the meter or smartcard: 6 to 20 digits.' };
}

export function parseFullName(typed) {
    const name = visibleText(typed).replace(/\s+/g, ' ').normalize('NFC');
    if (name.length < 2 || !/\p{L}/u.test(name)) return { error: 'Enter your full name.' };
    if (name.length > 100) return { error: 'A name has at most 100 characters.' };
    return { value: name };
}

export function parseUsername(typed) {
    const username = visibleText(typed).replace(/^@/, '').toLowerCase();
    return /^[a-z][a-z0-9_.]{2,23}$/.test(username)
        ? { value: username }
        : { error: 'A username is 3 to 24 letters, digits, dots or _, and starts with a letter.' };
}
