import { sumsOf } from '@crypto-naira/shared/requests';

const REQUEST_STATUSES = {
    open: { label: 'Open', tone: 'waiting' },
    paid: { label: 'Paid', tone: 'good' },
    declined: { label: 'Declined', tone: 'bad' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
    expired: { label: 'Expired', tone: 'neutral' },
};

export function pillOf(request) {
    return request.status === 'open' && sumsOf(request).received
        ? { label: 'Part paid', tone: 'info' }
        : REQUEST_STATUSES[request.status];
}

export const requesterOf = ({ requesterName, requesterUsername }) =>
    `${requesterName} (@${requesterUsername})`;
