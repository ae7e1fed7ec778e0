import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { getCalendars } from 'expo-localization';

const ZONE_NOTE = getCalendars()[0]?.timeZone === 'Africa/Lagos' ? '' : ' WAT';

/** A moment in Lagos time. A phone in another zone is told which zone that is. */
export function formatMoment(time) {
    return formatLagosDateTime(time) + ZONE_NOTE;
}
