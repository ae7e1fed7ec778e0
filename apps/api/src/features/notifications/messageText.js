import { plainLetters } from '../users/plainLetters.js';

const SENDER = 'Crypto Naira';
const SMS_LENGTH = 160;
const CUT = '...';

// Each of the rest is one character of the GSM alphabet. Any other could make an SMS three parts.
const NOT_FOR_SMS = /[^A-Za-z0-9 @£$¥_!"#%&'()*+,./:;<=>?-]/gu;
const STAND_INS = {
    '₦': 'NGN ',
    '€': 'EUR ',
    '•': '*',
    '‘’ʼ`': "'",
    '“”': '"',
    '‐–—−': '-',
    '[{': '(',
    ']}': ')',
};

function standIn(character) {
    return Object.entries(STAND_INS).find(([group]) => group.includes(character))?.[1] ?? '';
}

function inSmsAlphabet(text) {
    return plainLetters(text).replace(/\s/g, ' ').replace(NOT_FOR_SMS, standIn).replace(/ +/g, ' ');
}

/** Cuts between words where it can, since half a number reads as another number. */
function shorten(text, room) {
    if (text.length <= room) return text;
    if (room < CUT.length) return '';
    const oneTooMany = text.slice(0, room - CUT.length + 1);
    return oneTooMany.replace(/ \S*$|.$/, '') + CUT;
}

function smsText(title, parts) {
    const [before, middle, after] = parts.map(inSmsAlphabet);
    const start = `${SENDER}: ${before}`;
    const room = SMS_LENGTH - start.length - after.length;
    // A token that is cut short is worse than none.
    if (room < 0) return smsText(title, ['', title, '. Open the app to see it.']);
    return start + shorten(middle.trim() || CUT, room) + after;
}

/** A notification as a message to its user. Of its three `parts`, an SMS may shorten the second. */
export function wordMessage({ phone, email, title, body, parts }) {
    parts ??= ['', body, ''];
    return phone
        ? { to: phone, text: smsText(title, parts) }
        : { to: email, subject: title, text: `${parts.join('')}\n\n${SENDER}` };
}
