import { invalidField } from '@crypto-naira/shared/refusal';

// The PINs that people choose most, other than runs and repeats.
const COMMON_PINS = ['1004', '1122', '2000', '2001', '2580', '0852'];
const RUNS = '01234567890 9876543210';

// Loaded on first use, since the list is large.
let commonPasswords;

export async function checkNewPassword(password, field = 'password') {
    commonPasswords ??= import('@zxcvbn-ts/language-common').then(
        ({ dictionary }) => new Set(dictionary['passwords-common']),
    );
    const plain = password.normalize('NFKC').toLowerCase();
    if ((await commonPasswords).has(plain) || /^(.{1,4})\1+$/u.test(plain) || RUNS.includes(plain))
        throw invalidField(
            field,
            'That password is one of the first that people guess. Choose another.',
        );
}

/** The sandbox takes any PIN, since no money there is real. */
export function checkNewPin({ mode }, pin, field = 'pin') {
    const isGuessable = /^(\d\d)\1$/.test(pin) || RUNS.includes(pin) || COMMON_PINS.includes(pin);
    if (mode === 'live' && isGuessable)
        throw invalidField(
            field,
            'That PIN is one of the first that people guess. Choose another.',
        );
}
