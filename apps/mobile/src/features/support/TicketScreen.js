import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { keys } from '../../api/keys';
import { useGet, usePages } from '../../api/queries';
import { Card, Facts, Loaded, Pill, Screen, Text } from '../../components/ui';
import { Composer } from './Composer';
import { Message } from './Message';
import { postWithPhoto } from './photos';
import { TICKET_STATUSES } from './status';

/** The id of the ticket that is still going on about a transaction. */
function useTicketAbout(transactionRef) {
    const { data } = usePages(
        [...keys.tickets, transactionRef],
        'tickets',
        { transactionRef },
        { enabled: Boolean(transactionRef) },
    );
    return data?.find(({ status }) => status !== 'closed')?.id;
}

/** A ticket's thread. Without an `id`, its first message opens a new ticket. */
export function TicketScreen({ navigation, route }) {
    const { text, transactionRef } = route.params ?? {};
    const goingId = useTicketAbout(transactionRef);
    const id = route.params?.id ?? goingId;
    const client = useQueryClient();
    const scroller = useRef(null);
    const query = useGet(keys.ticket(id), `/tickets/${id}`, {
        enabled: Boolean(id),
    });
    const reference = query.data?.transactionRef ?? transactionRef;

    async function send(message, headers) {
        const ticket = await (route.params?.id
            ? postWithPhoto(`/tickets/${id}/messages`, message, headers)
            : postWithPhoto('/tickets', { ...message, transactionRef }, headers));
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
