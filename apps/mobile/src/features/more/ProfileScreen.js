import { profileSchema } from '@crypto-naira/shared/schemas/auth';
import { useQueryClient } from '@tanstack/react-query';
import { api } from '../../api/client';
import { keys } from '../../api/keys';
import { useMe } from '../../api/queries';
import { FormError, FormField } from '../../components/Form';
import { Button, Card, Facts, Loaded, Screen } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';

function Profile({ me, onSaved }) {
    const client = useQueryClient();
    const form = useApiForm(profileSchema, { username: me.username }, async (values) => {
        await api.patch('/me', values);
        await client.invalidateQueries({ queryKey: keys.overview });
        onSaved();
    });
    return (
        <>
            <Card>
                <Facts
                    facts={[
                        ['Name', me.fullName],
                        ['Phone', me.phone],
                        ['E-mail', me.email],
                    ]}
                />
            </Card>
            <FormField
                form={form}
                name="username"
                label="Username"
                prefix="@"
                hint="People can send you money with it."
            />
            <FormError form={form} />
            <Button label="Save" busy={form.isBusy} onPress={form.submit} />
        </>
    );
}

export function ProfileScreen({ navigation }) {
    return (
        <Screen title="Profile">
            <Loaded query={useMe()}>
                {(me) => <Profile me={me} onSaved={navigation.goBack} />}
            </Loaded>
            <Button
                kind="link"
                label="Correct my name"
                onPress={() =>
                    navigation.navigate('Ticket', { text: 'Please correct my name to ' })
                }
            />
            <Button
                kind="danger"
                label="Close account"
                onPress={() => navigation.navigate('CloseAccount')}
            />
        </Screen>
    );
}
