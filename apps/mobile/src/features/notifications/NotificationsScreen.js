import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { Bell } from '../../components/icons';
import { LastUpdated } from '../../components/LastUpdated';
import { Button, Empty, ListScreen, Notice, Pill, Row } from '../../components/ui';
import { useInbox, useNotifications, useUnreadCount } from './inbox';

export function NotificationsScreen() {
    const query = useNotifications();
    const { open, markAllRead, error } = useInbox();
    const renderRow = (notification) => (
        <Row
            title={notification.title}
            value={!notification.read && <Pill tone="good" label="New" />}
            detail={`${notification.body}\n${formatLagosDateTime(notification.createdAt)}`}
            end={false}
            onPress={() => open(notification)}
        />
    );
    const empty = (
        <Empty icon={Bell} title="Nothing yet">
            We tell you here when money arrives, is paid or comes back.
        </Empty>
    );
    const footer = useUnreadCount() > 0 && (
        <>
            {error && <Notice>{error.message}</Notice>}
            <Button kind="secondary" label="Mark all as read" onPress={markAllRead} />
        </>
    );
    return (
        <ListScreen
            title="Notifications"
            query={query}
            renderRow={renderRow}
            empty={empty}
            footer={footer}
        >
            {query.isError && <LastUpdated query={query} />}
        </ListScreen>
    );
}
