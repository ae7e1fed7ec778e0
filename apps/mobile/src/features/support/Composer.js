import { messageSchema } from '@crypto-naira/shared/schemas/support';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AskSheet } from '../../components/AskSheet';
import { FormError, FormField } from '../../components/Form';
import { ImagePlus, X } from '../../components/icons';
import { Button, IconButton, Inline } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { radius } from '../../theme';
import { choosePhoto } from './photos';

/** A message with an optional photo. It is kept until `onSend` succeeds, and not left without a question. */
export function Composer({ text = '', onSend }) {
    const navigation = useNavigation();
    const [photo, setPhoto] = useState(null);
    const [leaving, setLeaving] = useState(null);
    const form = useApiForm(messageSchema, { text }, async (values, { reset }) => {
        await onSend({ ...values, photo });
        setPhoto(null);
        reset({ text: '' });
    });
    usePreventRemove(form.formState.isDirty || Boolean(photo), ({ data }) =>
        setLeaving(data.action),
    );

    const attach = () =>
        choosePhoto().then((chosen) => chosen && setPhoto(chosen), form.showRefusal);
    return (
        <>
            <FormError form={form} />
            <FormField
                form={form}
                name="text"
                label="Message"
                multiline
                autoCapitalize="sentences"
                autoCorrect
            />
            <Inline>
                {photo && (
                    <Image
                        aria-label="The photo to send"
                        source={{ uri: photo }}
                        style={styles.preview}
                    />
                )}
                {photo ? (
                    <IconButton label="Remove photo" icon={X} onPress={() => setPhoto(null)} />
                ) : (
                    <IconButton label="Attach a photo" icon={ImagePlus} onPress={attach} />
                )}
                <Button grow label="Send" busy={form.isBusy} onPress={form.submit} />
            </Inline>
            {leaving && (
                <AskSheet
                    title="Discard this message?"
                    action="Discard"
                    onAction={async () => navigation.dispatch(leaving)}
                    onClose={() => setLeaving(null)}
                >
                    It has not been sent.
                </AskSheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    preview: { width: 52, height: 52, borderRadius: radius.sm },
});
