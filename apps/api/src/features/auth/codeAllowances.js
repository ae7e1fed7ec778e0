import { HOUR } from '@crypto-naira/service/time';

const PER_CONTACT = 5;
/** So that one stranger cannot use up the codes of someone who needs them. */
const PER_CONTACT_FROM_ALL = 3 * PER_CONTACT;
const LEAST_PER_ADDRESS = 100;
const FOREIGN_SHARE = 0.25;

const PURPOSE_GROUPS = ['sign-up', 'recovery'];
const CHANNELS = ['e-mail', 'Nigerian', 'foreign'];

function channelOf(contact) {
    if (contact.includes('@')) return 'e-mail';
    return contact.startsWith('+234') ? 'Nigerian' : 'foreign';
}

function allowanceOf({ codesPerHour }, group, channel) {
    const limit = channel === 'foreign' ? Math.ceil(codesPerHour * FOREIGN_SHARE) : codesPerHour;
    return { key: `${channel} ${group} codes`, limit, windowMs: HOUR };
}

/** The hourly allowances that everyone shares. Using one up leaves the others whole. */
export function sharedAllowances(settings) {
    return PURPOSE_GROUPS.flatMap((group) =>
        CHANNELS.map((channel) => allowanceOf(settings, group, channel)),
    );
}

export function codeThrottles(settings, { contact, purpose }, address) {
    const group = purpose === 'register' ? 'sign-up' : 'recovery';
    const hourly = (whose, limit) => ({ key: `${group} codes ${whose}`, limit, windowMs: HOUR });
    return [
        hourly(address, Math.max(LEAST_PER_ADDRESS, Math.floor(settings.codesPerHour / 10))),
        hourly(`${contact} ${address}`, PER_CONTACT),
        hourly(contact, PER_CONTACT_FROM_ALL),
        allowanceOf(settings, group, channelOf(contact)),
    ];
}
