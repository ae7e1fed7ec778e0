// Lagos is UTC+1 all year, so no time zone database is needed on the phone or the server.
const OFFSET_MS = 3_600_000;
const DAY_MS = 86_400_000;
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

function wallClock(time) {
    return new Date(new Date(time).getTime() + OFFSET_MS).toISOString();
}

/** The date in Lagos at that moment, as 'YYYY-MM-DD'. */
export function lagosDate(time) {
    return wallClock(time).slice(0, 10);
}

export function lagosDayStart(time) {
    return new Date(Date.parse(lagosDate(time)) - OFFSET_MS);
}

/** The first moment of the next day in Lagos. */
export function lagosDayEnd(time) {
    return new Date(lagosDayStart(time).getTime() + DAY_MS);
}

/** A time to wait for, rounded up so that it has really come when a clock shows it. */
export function nextMinute(time) {
    return new Date(Math.ceil(new Date(time) / 60_000) * 60_000);
}

/** '6 Jan 2027', from a moment or from a 'YYYY-MM-DD' date. */
export function formatLagosDate(time) {
    const [year, month, day] = lagosDate(time).split('-');
    return `${Number(day)} ${MONTHS[month - 1]} ${year}`;
}

/** '14:05', or '14:05:09' with `seconds`. */
export function formatLagosTime(time, { seconds = false } = {}) {
    return wallClock(time).slice(11, seconds ? 19 : 16);
}

/** '6 Jan 2027, 14:05'. */
export function formatLagosDateTime(time, options) {
    return `${formatLagosDate(time)}, ${formatLagosTime(time, options)}`;
}
