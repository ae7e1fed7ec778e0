import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { keys } from '../../api/keys';
import { usePages } from '../../api/queries';
import { LifeBuoy } from '../../components/icons';
import { Button, Empty, ListScreen, Pill, Row } from '../../components/ui';
import { Questions } from './Questions';
import { TICKET_STATUSES } from './status';

export function SupportScreen({ navigation }) {
    const renderRow = ({ id, subject, status, updatedAt }) => (
        <Row
            title={subject}
            detail={formatLagosDateTime(updatedAt)}
            badge={<Pill {...TICKET_STATUSES[status]} />}
            onPress={() => navigation.navigate('Ticket', { id })}
        />
    );
    const empty = (
        <Empty icon={LifeBuoy} title="No tickets yet">
            For a problem with a payment, open it and tap Get help. For anything else, start a
            ticket.
        </Empty>
    );
    return (
        <ListScreen
            title="Support"
            query={usePages(keys.tickets, 'tickets')}
            renderRow={renderRow}
            empty={empty}
            footer={<Button label="New ticket" onPress={() => navigation.navigate('Ticket')} />}
            groupOf={() => 'Your tickets'}
        >
            <Questions />
        </ListScreen>
    );
}
