import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Sheet } from './Sheet';
import { Button, Notice, Text } from './ui';

/** Asks before doing something that cannot be undone, and shows why if it then fails. */
export function AskSheet({ title, action, onAction, onClose, children }) {
    const client = useQueryClient();
    const { mutate, isPending, error } = useMutation({
        mutationFn: onAction,
        onSettled: () => client.invalidateQueries(),
        onSuccess: onClose,
    });
    return (
        <Sheet title={title} onClose={onClose}>
            <Text tone="quiet">{children}</Text>
            {error && <Notice>{error.message}</Notice>}
            <Button kind="danger" label={action} busy={isPending} onPress={mutate} />
            <Button kind="secondary" label="Not now" onPress={onClose} />
        </Sheet>
    );
}
