import { CommonActions, StackActions } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useOverview } from '../../api/queries';
import { rootNavigation } from '../../stores/rootNavigation';
import { saleOfDeposit } from '../transactions/nextSale';

export const useUnreadCount = () =>
    useOverview({ select: ({ unreadCount }) => unreadCount }).data ?? 0;

export function subjectOf({ transactionId, requestId, ticketId }) {
    if (transactionId) return ['Transaction', { id: transactionId }];
    if (requestId) return ['Request', { id: requestId }];
    return ticketId ? ['Ticket', { id: ticketId }] : ['Notifications'];
}

export function useInbox() {
    const client = useQueryClient();
    const overview = useOverview().data;
    const { mutate: markRead, error } = useMutation({
        mutationFn: (ids) => api.post('/notifications/read', { ids }),
        onSuccess: () =>
            Promise.all(
                [keys.notifications, keys.overview].map((queryKey) =>
                    client.invalidateQueries({ queryKey }),
                ),
            ),
    });

    function open(notification, [name, params] = subjectOf(notification)) {
        if (!notification.read) markRead([notification.id]);
        // A screen of its own, since one of that name may be open with something typed in it.
        rootNavigation.dispatch(
            params ? StackActions.push(name, params) : CommonActions.navigate(name),
        );
    }

    /** What opens Sell for the deposit that a notification tells of, if it can be sold. */
    function sellNowFor(notification) {
        const deposit = overview?.transactions.find(({ id }) => id === notification.transactionId);
        const sale = deposit && saleOfDeposit(deposit, overview);
        return sale && (() => open(notification, ['Sell', sale]));
    }
    return { open, sellNowFor, markRead, error };
}
