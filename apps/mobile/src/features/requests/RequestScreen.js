import { formatNaira } from '@crypto-naira/shared/format';
import { formatLagosDate } from '@crypto-naira/shared/lagosTime';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { AskSheet } from '../../components/AskSheet';
import { CopyButton } from '../../components/CopyButton';
import { Share2 } from '../../components/icons';
import { Button, Card, Facts, Loaded, Pill, Screen, Stack, Text } from '../../components/ui';
import { shareText } from '../../platform/share';
import { useSession } from '../../stores/session';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { useNairaPayment } from '../confirm/useNairaPayment';
import { REQUEST_STATUSES } from './status';

function ShareLink({ request: { shareUrl, nairaKobo, description } }) {
    return (
        <Card>
            <Text variant="small" tone="quiet">
                Anyone with this link can pay by bank transfer.
            </Text>
            <Text variant="label" selectable>
                {shareUrl}
            </Text>
            {shareText && (
                <Button
                    icon={Share2}
                    label="Share link"
                    onPress={() =>
                        shareText(
                            `Please pay ${formatNaira(nairaKobo)} for ${description}: ${shareUrl}`,
                        )
                    }
                />
            )}
            <CopyButton kind="secondary" label="Copy link" text={shareUrl} />
            <Button
                kind="link"
                label="See what they see"
                onPress={() => openBrowserAsync(shareUrl)}
            />
        </Card>
    );
}

function CloseButton({ id, verb }) {
    const [isAsking, setAsking] = useState(false);
    const label = `${verb} request`;
    return (
        <>
            <Button kind="danger" label={label} onPress={() => setAsking(true)} />
            {isAsking && (
                <AskSheet
                    title={`${verb} this request?`}
                    action={`Yes, ${verb.toLowerCase()} it`}
                    onAction={() => api.post(`/requests/${id}/${verb.toLowerCase()}`)}
                    onClose={() => setAsking(false)}
                >
                    It cannot be opened again. No money moves.
                </AskSheet>
            )}
        </>
    );
}

function Summary({ request, isOwn }) {
    const { nairaKobo, receivedKobo, description, status, dueDate, createdAt } = request;
    const facts = [
        isOwn ? ['Asked of', request.payerLabel] : ['Asked by', request.requesterName],
        ['Received so far', receivedKobo > 0 && formatNaira(receivedKobo)],
        ['Due', dueDate && formatLagosDate(dueDate)],
        ['Made', formatLagosDate(createdAt)],
    ];
    return (
        <Card>
            <Stack gap="sm" center>
                <Text variant="display" figures>
                    {formatNaira(nairaKobo)}
                </Text>
                <Text center>{description}</Text>
                <Pill {...REQUEST_STATUSES[status]} />
            </Stack>
            <Facts facts={facts} />
        </Card>
    );
}

export function RequestScreen({ route }) {
    const { id } = route.params;
    const query = useGet(keys.request(id), `/requests/${id}`);
    const payment = useNairaPayment(() => query.refetch());
    const request = query.data;
    const isOwn = useSession(({ session }) => session?.userId) === request?.requesterId;
    const isOpen = request?.status === 'open';

    const pay = () =>
        payment.pay({
            what: 'payment',
            nairaKobo: request.nairaKobo - request.receivedKobo,
            facts: [
                ['To', request.requesterName],
                ['For', request.description],
            ],
            body: { type: 'request_payment', requestId: id },
        });
    const footer = !isOwn && (isOpen || payment.refusal) && (
        <ConfirmFooter confirm={payment} label="Pay" disabled={!isOpen} onPress={pay} />
    );
    return (
        <Screen title="Request" onRefresh={query.refetch} footer={footer}>
            <Loaded query={query}>{() => <Summary request={request} isOwn={isOwn} />}</Loaded>
            {isOpen && isOwn && <ShareLink request={request} />}
            {isOpen && <CloseButton id={id} verb={isOwn ? 'Cancel' : 'Decline'} />}
        </Screen>
    );
}
