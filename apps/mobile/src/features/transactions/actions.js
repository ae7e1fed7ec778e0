import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMe, useOverview } from '../../api/queries';
import { Share2 } from '../../components/icons';
import { Button, Notice } from '../../components/ui';
import { useIsOnline } from '../../stores/connection';
import { nextSaleOf } from './nextSale';
import { shareReceipt } from './receipt';

export function ReceiptButton({ transaction, grow }) {
    const me = useMe().data;
    const share = useMutation({ mutationFn: () => shareReceipt(transaction, me) });
    if (transaction.status !== 'completed') return null;
    return (
        <>
            <Button
                grow={grow}
                kind="secondary"
                icon={Share2}
                label="Share receipt"
                busy={share.isPending}
                onPress={share.mutate}
            />
            {share.isError && <Notice>The receipt could not be made. Try again.</Notice>}
        </>
    );
}

export function useNextSale(transaction) {
    const overview = useOverview().data;
    return transaction ? nextSaleOf(transaction, overview) : null;
}

/** Opens Sell, filled in from a deposit or an earlier sale. */
export function NextSaleButton({ transaction, ...props }) {
    const { navigate } = useNavigation();
    const isOnline = useIsOnline();
    const [label, params] = useNextSale(transaction) ?? [];
    return label ? (
        <Button
            {...props}
            label={label}
            disabled={!isOnline}
            onPress={() => navigate('Sell', params)}
        />
    ) : null;
}

export function HelpButton({ transaction: { reference, title } }) {
    const { navigate } = useNavigation();
    const draft = { transactionRef: reference, text: `I need help with ${reference} (${title}).` };
    return <Button kind="link" label="Get help" onPress={() => navigate('Ticket', draft)} />;
}
