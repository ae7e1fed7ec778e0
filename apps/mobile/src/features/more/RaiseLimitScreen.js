import { limitRequestSchema } from '@crypto-naira/shared/schemas/auth';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Image } from 'react-native';
import { keys } from '../../api/keys';
import { useCanRaiseLimit, useGet } from '../../api/queries';
import { FormError, FormField } from '../../components/Form';
import { ImagePlus } from '../../components/icons';
import { Button, Loaded, Notice, Screen, Text } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { choosePhoto, postWithPhoto } from '../support/photos';

function Application({ declined }) {
    const client = useQueryClient();
    const [photo, setPhoto] = useState(null);
    const form = useApiForm(limitRequestSchema, { legalName: '' }, async (values) => {
        if (!photo) throw new Error('Add a photo of your ID.');
        client.setQueryData(
            keys.limitRequest,
            await postWithPhoto('/limits/request', { ...values, photo }),
        );
    });
    const attach = () =>
        choosePhoto().then((chosen) => chosen && setPhoto(chosen), form.showRefusal);
    return (
        <>
            {declined && <Notice title="Your last request was declined">{declined.reason}</Notice>}
            <Text tone="quiet">
                Use your NIN slip, passport, driver’s licence or voter’s card. The name should match
                your bank accounts.
            </Text>
            <FormField
                form={form}
                name="legalName"
                label="Full name, as on your ID"
                autoCapitalize="words"
                autoComplete="name"
            />
            {photo && (
                <Image
                    aria-label="The photo of your ID"
                    source={{ uri: photo.uri }}
                    resizeMode="contain"
                    style={{ height: 140 }}
                />
            )}
            <Button
                kind="secondary"
                icon={ImagePlus}
                label={photo ? 'Choose another photo' : 'Add a photo of your ID'}
                onPress={attach}
            />
            <FormError form={form} />
            <Button label="Send for review" busy={form.isBusy} onPress={form.submit} />
        </>
    );
}

export function RaiseLimitScreen() {
    const canRaise = useCanRaiseLimit();
    function stageOf({ request }) {
        if (!canRaise) return <Notice tone="good">You have our highest limits.</Notice>;
        if (request?.status !== 'waiting')
            return <Application declined={request?.status === 'declined' && request} />;
        return (
            <Notice tone="waiting" title="We are checking your ID">
                We will tell you as soon as it is done.
            </Notice>
        );
    }
    return (
        <Screen title="Raise my limit">
            <Loaded query={useGet(keys.limitRequest, '/limits/request')}>{stageOf}</Loaded>
        </Screen>
    );
}
