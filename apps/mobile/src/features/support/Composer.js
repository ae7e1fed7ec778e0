import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { AskSheet } from '../../components/AskSheet';
import { ImagePlus, Send, X } from '../../components/icons';
import { Field, IconButton, Inline, Notice } from '../../components/ui';
import { useOnce } from '../../hooks/useOnce';
import { radius, space } from '../../theme';
import { choosePhoto } from './photos';

/** A message, a photo or both. It is kept until `onSend` succeeds, and not left without a question. */
export function Composer({ text: first = '', onSend }) {
    const navigation = useNavigation();
    const [text, setText] = useState(first);
    const [photo, setPhoto] = useState(null);
    const [leaving, setLeaving] = useState(null);
    const [sentCount, setSentCount] = useState(0);
    const keyFor = useOnce();
    const attach = useMutation({
        mutationFn: choosePhoto,
        onSuccess: (chosen) => chosen && setPhoto(chosen),
    });
    const send = useMutation({
        mutationFn: (message) => onSend(message, keyFor([message, sentCount])),
        onSuccess(_ticket, sent) {
            // Whatever was added while it was on its way is the next message.
            setText((now) =>
                now.startsWith(sent.text) ? now.slice(sent.text.length).trimStart() : now,
            );
            setPhoto((now) => (now === sent.photo ? null : now));
            setSentCount(sentCount + 1);
        },
    });
    usePreventRemove(!['', first].includes(text) || Boolean(photo), ({ data }) =>
        setLeaving(data.action),
    );

    const problem = send.error ?? attach.error;
    return (
        <>
            {problem && <Notice>{problem.message}</Notice>}
            {photo && (
                <Inline>
                    <Image
                        aria-label="The photo to send"
                        source={{ uri: photo.uri }}
                        style={styles.preview}
                    />
                    <IconButton label="Remove photo" icon={X} onPress={() => setPhoto(null)} />
                </Inline>
            )}
            <Inline gap="xs" style={styles.line}>
                <IconButton label="Attach a photo" icon={ImagePlus} onPress={attach.mutate} />
                <Field
                    aria-label="Message"
                    placeholder="Message"
                    multiline
                    autoCapitalize="sentences"
                    autoCorrect
                    value={text}
                    onChangeText={setText}
                    style={styles.field}
                />
                <IconButton
                    main
                    label="Send"
                    icon={Send}
                    disabled={send.isPending || !(text.trim() || photo)}
                    onPress={() => send.mutate({ text, photo })}
                />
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
    line: { marginLeft: -space.md, marginRight: -space.sm },
    field: { flex: 1, marginRight: space.xs },
    preview: { width: 52, height: 52, borderRadius: radius.sm },
});
