import { sumsOf } from '@crypto-naira/shared/requests';
import { useState } from 'react';
import { keys } from '../../api/keys';
import { usePages } from '../../api/queries';
import { HandCoins } from '../../components/icons';
import { Amount, Avatar, Button, Chips, Empty, ListScreen, Pill, Row } from '../../components/ui';
import { pillOf, requesterOf } from './status';

const BOXES = [
    ['sent', 'Sent'],
    ['received', 'Received'],
];

export function RequestsScreen({ navigation, route }) {
    const [box, setBox] = useState(route.params?.box ?? 'sent');
    const query = usePages(keys.requests(box), 'requests', { box });
    const renderRow = (request) => (
        <Row
            lead={<Avatar name={box === 'sent' ? request.payerLabel : request.requesterName} />}
            title={box === 'sent' ? request.payerLabel : requesterOf(request)}
            value={<Amount>{sumsOf(request).asked}</Amount>}
            detail={request.description}
            badge={<Pill {...pillOf(request)} />}
            onPress={() => navigation.navigate('Request', { id: request.id })}
        />
    );
    const empty = (
        <Empty icon={HandCoins} title={`No requests ${box}`}>
            {box === 'sent'
                ? 'Ask a user for money, or share a link with a client.'
                : 'When someone asks you for money, it shows here.'}
        </Empty>
    );
    return (
        <ListScreen
            title="Requests"
            query={query}
            renderRow={renderRow}
            empty={empty}
            footer={
                <Button label="New request" onPress={() => navigation.navigate('NewRequest')} />
            }
        >
            <Chips label="Requests" options={BOXES} value={box} onChange={setBox} />
        </ListScreen>
    );
}
