import { useState } from 'react';
import { signOut } from '../../api/client';
import { useMe } from '../../api/queries';
import { AskSheet } from '../../components/AskSheet';
import {
    Bell,
    Calculator,
    FileText,
    Gauge,
    HandCoins,
    Landmark,
    LifeBuoy,
    LogOut,
    ShieldCheck,
    User,
} from '../../components/icons';
import { LegalLinks } from '../../components/LegalLinks';
import {
    Avatar,
    Card,
    Inline,
    Loaded,
    Pill,
    Row,
    RowGroup,
    Screen,
    Stack,
    Text,
} from '../../components/ui';

const PLACES = [
    { route: 'Profile', icon: User, title: 'Profile', detail: 'Your name and username' },
    {
        route: 'BankAccounts',
        icon: Landmark,
        title: 'Bank accounts',
        detail: 'Where your sales are paid',
    },
    { route: 'Requests', icon: HandCoins, title: 'Requests', detail: 'Sent and received' },
    { route: 'Statement', icon: FileText, title: 'Statement', detail: 'As a PDF or a CSV' },
    { route: 'Limits', icon: Gauge, title: 'Limits', detail: 'What you can move today' },
    {
        route: 'Security',
        icon: ShieldCheck,
        title: 'Security',
        detail: 'PIN, password and devices',
    },
    { route: 'Notifications', icon: Bell, title: 'Notifications', detail: 'What has happened' },
    { route: 'Calculator', icon: Calculator, title: 'Calculator', detail: 'Work out a trade' },
    { route: 'Support', icon: LifeBuoy, title: 'Support', detail: 'Message our team' },
];

function Identity({ me: { fullName, username, tier } }) {
    return (
        <Card>
            <Inline gap="lg">
                <Avatar name={fullName} size={52} />
                <Stack gap="xs" fill>
                    <Text variant="heading">{fullName}</Text>
                    <Inline wrap>
                        <Text variant="small" tone="quiet">
                            @{username}
                        </Text>
                        <Pill label={`Tier ${tier}`} />
                    </Inline>
                </Stack>
            </Inline>
        </Card>
    );
}

export function MoreScreen({ navigation }) {
    const [isLeaving, setLeaving] = useState(false);
    return (
        <Screen tab title="More">
            <Loaded query={useMe()}>{(me) => <Identity me={me} />}</Loaded>
            <RowGroup>
                {PLACES.map(({ route, ...row }) => (
                    <Row key={route} {...row} onPress={() => navigation.navigate(route)} />
                ))}
            </RowGroup>
            <RowGroup>
                <Row
                    icon={LogOut}
                    tone="bad"
                    title="Sign out"
                    end={false}
                    onPress={() => setLeaving(true)}
                />
            </RowGroup>
            <LegalLinks />
            {isLeaving && (
                <AskSheet
                    title="Sign out?"
                    action="Yes, sign out"
                    onAction={signOut}
                    onClose={() => setLeaving(false)}
                >
                    Pending payments carry on. You will need your password to come back.
                </AskSheet>
            )}
        </Screen>
    );
}
