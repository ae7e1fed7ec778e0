import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';

const ZONE_NOTE = new Date().getTimezoneOffset() === -60 ? '' : ' WAT';

/** A moment in Lagos time. A phone in another zone is told which zone that is. */
export function formatMoment(time) {
    return formatLagosDateTime(time) + ZONE_NOTE;
}
