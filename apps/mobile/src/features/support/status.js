export const TICKET_STATUSES = {
    open: { label: 'Waiting for us', tone: 'waiting' },
    answered: { label: 'Answered', tone: 'good' },
    closed: { label: 'Closed', tone: 'neutral' },
};
