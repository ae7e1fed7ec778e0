import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { keys } from '../../api/keys';
import { usePages } from '../../api/queries';
import { Bell } from '../../components/icons';
import { LastUpdated } from '../../components/LastUpdated';
import { Button, Empty, ListScreen, Notice, Pill, Row } from '../../components/ui';
import { useInbox, useUnreadCount } from './inbox';

export function NotificationsScreen() {
    const query = usePages(keys.notifications, 'notifications');
    const { open, sellNowFor, markRead, error } = useInbox();
    function renderRow(notification) {
        const sellNow = sellNowFor(notification);
        return (
            <>
                <Row
                    title={notification.title}
                    value={!notification.read && <Pill tone="good" label="New" />}
                    detail={`${notification.body}\n${formatLagosDateTime(notification.createdAt)}`}
                    end={false}
                    onPress={() => open(notification)}
                />
                {sellNow && <Button kind="link" label="Sell now" onPress={sellNow} />}
            </>
        );
    }
    const empty = (
        <Empty icon={Bell} title="Nothing yet">
            We tell you here when money arrives, is paid or comes back.
        </Empty>
    );
    const footer = useUnreadCount() > 0 && (
        <>
            {error && <Notice>{error.message}</Notice>}
            <Button kind="secondary" label="Mark all as read" onPress={markRead} />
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
            <LastUpdated query={query} />
        </ListScreen>
    );
}
