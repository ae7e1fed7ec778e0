import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { usePages } from '../../api/queries';
import { rootNavigation } from '../../stores/rootNavigation';

export const useNotifications = (options) =>
    usePages(keys.notifications, 'notifications', {}, options);

export function useUnreadCount() {
    return useNotifications({ select: ({ pages }) => pages[0].unreadCount }).data ?? 0;
}

function subjectOf({ transactionId, requestId, ticketId }) {
    if (transactionId) return ['Transaction', { id: transactionId }];
    if (requestId) return ['Request', { id: requestId }];
    return ticketId ? ['Ticket', { id: ticketId }] : ['Notifications'];
}

export function useInbox() {
    const client = useQueryClient();
    const { mutate: markRead, error } = useMutation({
        mutationFn: (ids) => api.post('/notifications/read', { ids }),
        onSuccess: () => client.invalidateQueries({ queryKey: keys.notifications }),
    });
    function open(notification) {
        if (!notification.read) markRead([notification.id]);
        rootNavigation.navigate(...subjectOf(notification));
    }
    return { open, markAllRead: () => markRead(undefined), error };
}
