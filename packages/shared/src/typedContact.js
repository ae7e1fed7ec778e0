import { parsePhoneNumberFromString, validatePhoneNumberLength } from 'libphonenumber-js/min';
import { z } from 'zod';
import { parseUsername, visibleText } from './typedText.js';

// Each parser returns `{value}`, or `{error}` with a message for the field.

const HOME_COUNTRY = 'NG';
const EMAIL = z.string().email().max(254);
const LENGTH_PROBLEMS = {
    TOO_SHORT: 'That phone number is too short.',
    TOO_LONG: 'That phone number is too long.',
};

/** A phone number of any country, to E.164. Nigeria is assumed without a country code. */
function parsePhone(typed) {
    const text = visibleText(typed).replace(/^00(?=[1-8])/, '+');
    const phone = parsePhoneNumberFromString(text, {
        defaultCountry: HOME_COUNTRY,
        extract: false,
    });
    // The library accepts other lengths for Nigeria, whose mobile numbers all have ten digits.
    const surplus = phone?.countryCallingCode === '234' ? phone.nationalNumber.length - 10 : 0;
    if (phone?.isValid() && surplus === 0) return { value: phone.number };
    if (surplus !== 0) return { error: LENGTH_PROBLEMS[surplus < 0 ? 'TOO_SHORT' : 'TOO_LONG'] };
    return {
        error:
            LENGTH_PROBLEMS[validatePhoneNumberLength(text, HOME_COUNTRY)] ??
            'Enter a phone number such as 0803 000 0001. Outside Nigeria, start with +.',
    };
}

export function parseNigerianPhone(typed) {
    const parsed = parsePhone(typed);
    return parsed.error || parsed.value.startsWith('+234')
        ? parsed
        : { error: 'Enter a Nigerian phone number.' };
}

/** A phone number, or an e-mail address in lower case. */
export function parseContact(typed) {
    const text = visibleText(typed);
    if (!text) return { error: 'Enter your phone number or e-mail address.' };
    if (!/[@a-z]/i.test(text)) return parsePhone(text);
    return EMAIL.safeParse(text).success
        ? { value: text.toLowerCase() }
        : { error: 'That e-mail address is not complete. It looks like name@example.com.' };
}

/** How one user names another: a username or a phone number. */
export function parseHandle(typed) {
    const text = visibleText(typed);
    if (!text) return { error: 'Enter a username or phone number.' };
    return /^[\d+(]/.test(text) ? parsePhone(text) : parseUsername(text);
}
