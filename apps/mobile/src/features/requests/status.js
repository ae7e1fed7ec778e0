export const REQUEST_STATUSES = {
    open: { label: 'Open', tone: 'waiting' },
    paid: { label: 'Paid', tone: 'good' },
    declined: { label: 'Declined', tone: 'bad' },
    cancelled: { label: 'Cancelled', tone: 'neutral' },
    expired: { label: 'Expired', tone: 'neutral' },
};
