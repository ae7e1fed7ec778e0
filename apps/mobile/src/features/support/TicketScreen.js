import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { Card, Facts, Loaded, Pill, Screen, Text } from '../../components/ui';
import { jpegPart } from '../../platform/filePart';
import { Composer } from './Composer';
import { Message } from './Message';
import { TICKET_STATUSES } from './status';

const UPLOAD = { timeout: 60_000, headers: { 'Content-Type': 'multipart/form-data' } };

async function post(path, { photo, ...fields }) {
    if (!photo) return api.post(path, fields);
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value ?? '');
    form.append('image', await jpegPart(photo));
    return api.post(path, form, UPLOAD);
}

/** A ticket's thread. Without an `id`, its first message opens a new ticket. */
export function TicketScreen({ navigation, route }) {
    const { id, text, transactionRef } = route.params ?? {};
    const client = useQueryClient();
    const scroller = useRef(null);
    const query = useGet(keys.ticket(id), `/tickets/${id}`, {
        enabled: Boolean(id),
        refetchInterval: 10_000,
    });
    const reference = query.data?.transactionRef ?? transactionRef;

    async function send(message) {
        const ticket = await (id
            ? post(`/tickets/${id}/messages`, message)
            : post('/tickets', { ...message, transactionRef }));
        client.setQueryData(keys.ticket(ticket.id), ticket);
        client.invalidateQueries({ queryKey: keys.tickets });
        navigation.setParams({ id: ticket.id });
    }

    return (
        <Screen
            title={id ? 'Ticket' : 'New ticket'}
            action={query.data && <Pill {...TICKET_STATUSES[query.data.status]} />}
            footer={<Composer text={text} onSend={send} />}
            scrollProps={{
                ref: scroller,
                onContentSizeChange: () => scroller.current?.scrollToEnd({ animated: false }),
            }}
        >
            {reference && (
                <Card>
                    <Facts facts={[['Transaction', reference]]} />
                </Card>
            )}
            {id ? (
                <Loaded query={query}>
                    {({ messages }) =>
                        messages.map((message) => <Message key={message.id} message={message} />)
                    }
                </Loaded>
            ) : (
                <Text tone="quiet">
                    Tell us what happened. We will never ask for your PIN or password.
                </Text>
            )}
        </Screen>
    );
}
