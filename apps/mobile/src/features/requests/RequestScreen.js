import { formatLagosDate } from '@crypto-naira/shared/lagosTime';
import { sumsOf } from '@crypto-naira/shared/requests';
import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useGet } from '../../api/queries';
import { AskSheet } from '../../components/AskSheet';
import { CopyButton } from '../../components/CopyButton';
import { Info, Share2 } from '../../components/icons';
import {
    Amount,
    Button,
    Card,
    Facts,
    Loaded,
    Notice,
    Pill,
    Screen,
    Stack,
    Text,
} from '../../components/ui';
import { shareText } from '../../platform/share';
import { useSession } from '../../stores/session';
import { PayFooter } from './PayFooter';
import { RequestDeposits } from './RequestDeposits';
import { pillOf, requesterOf } from './status';

function ShareLink({ request }) {
    const { shareUrl, usdCents, description } = request;
    return (
        <Card>
            <Text variant="small" tone="quiet">
                Anyone with this link can pay {usdCents ? 'in USDT or USDC' : 'by bank transfer'}.
            </Text>
            <Text variant="code" selectable>
                {shareUrl}
            </Text>
            {shareText && (
                <Button
                    icon={Share2}
                    label="Share link"
                    onPress={() =>
                        shareText(
                            `Please pay ${sumsOf(request).left} for ${description}: ${shareUrl}`,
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
    const { description, status, dueDate, createdAt } = request;
    const { asked, received, left } = sumsOf(request);
    const facts = [
        isOwn ? ['Asked of', request.payerLabel] : ['Asked by', requesterOf(request)],
        ['Received so far', received],
        ['Left to pay', received && status === 'open' && left],
        ['Due', dueDate && formatLagosDate(dueDate)],
        ['Made', formatLagosDate(createdAt)],
    ];
    return (
        <Card>
            <Stack gap="sm" center>
                <Amount variant="display">{asked}</Amount>
                <Text center>{description}</Text>
                <Pill {...pillOf(request)} />
            </Stack>
            <Facts facts={facts} />
        </Card>
    );
}

export function RequestScreen({ route }) {
    const { id } = route.params;
    const query = useGet(keys.request(id), `/requests/${id}`);
    const request = query.data;
    const isOwn = useSession(({ session }) => session?.userId) === request?.requesterId;
    const isOpen = request?.status === 'open';
    return (
        <Screen title="Request" onRefresh={query.refetch}>
            <Loaded query={query}>{() => <Summary request={request} isOwn={isOwn} />}</Loaded>
            <RequestDeposits id={id} />
            {isOpen && isOwn && <ShareLink request={request} />}
            {isOpen && !isOwn && (
                <Notice tone={request.hasPaidBefore ? 'neutral' : 'waiting'} icon={Info}>
                    {request.hasPaidBefore
                        ? `You have paid @${request.requesterUsername} before.`
                        : `You have never paid @${request.requesterUsername}. Anyone can use any name, so check the username.`}
                </Notice>
            )}
            {request && !isOwn && <PayFooter request={request} />}
            {isOpen && <CloseButton id={id} verb={isOwn ? 'Cancel' : 'Decline'} />}
        </Screen>
    );
}
