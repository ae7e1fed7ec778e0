import { formatNaira } from '@crypto-naira/shared/format';
import { useState } from 'react';
import { keys } from '../../api/keys';
import { usePages } from '../../api/queries';
import { HandCoins } from '../../components/icons';
import { Button, Chips, Empty, ListScreen, Pill, Row, Text } from '../../components/ui';
import { REQUEST_STATUSES } from './status';

const BOXES = [
    ['sent', 'Sent'],
    ['received', 'Received'],
];

export function RequestsScreen({ navigation }) {
    const [box, setBox] = useState('sent');
    const query = usePages(keys.requests(box), 'requests', { box });
    const renderRow = (request) => (
        <Row
            title={box === 'sent' ? request.payerLabel : request.requesterName}
            value={
                <Text variant="strong" figures>
                    {formatNaira(request.nairaKobo)}
                </Text>
            }
            detail={request.description}
            badge={<Pill {...REQUEST_STATUSES[request.status]} />}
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
