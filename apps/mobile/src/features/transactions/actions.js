import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useWallets } from '../../api/queries';
import { Share2 } from '../../components/icons';
import { Button, Notice } from '../../components/ui';
import { sharePdf } from '../../platform/share';
import { useConnection, useIsOnline } from '../../stores/connection';
import { canSell, findWallet } from '../market/offered';
import { helpWith } from '../support/drafts';
import { receiptHtml } from './receipt';

export function ReceiptButton({ transaction }) {
    const isSandbox = useConnection(({ server }) => server?.mode !== 'live');
    const share = useMutation({
        mutationFn: () =>
            sharePdf(receiptHtml(transaction, { isSandbox }), `Receipt ${transaction.reference}`),
    });
    if (transaction.status !== 'completed') return null;
    return (
        <>
            <Button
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

export const canSellAgain = ({ type, status }) => type === 'sell' && status !== 'pending';

/** Refills the Sell form: to the same account after a paid sale, and to another after a reversed one. */
export function SellAgainButton({ transaction: { status, assetCode, cryptoAmount, bank }, kind }) {
    const navigation = useNavigation();
    const [label, choice] =
        status === 'completed'
            ? ['Sell again', 'bankAccountId']
            : ['Try another account', 'avoidAccountId'];
    return (
        <Button
            kind={kind}
            label={label}
            disabled={!useIsOnline()}
            onPress={() =>
                navigation.replace('Sell', {
                    assetCode,
                    cryptoAmount,
                    [choice]: bank.bankAccountId,
                })
            }
        />
    );
}

/** Whether a transaction is a credited deposit that is large enough to sell, and still in the wallet. */
export function useCanSellNow(transaction) {
    const isCredited = transaction?.type === 'deposit_crypto' && transaction.status === 'completed';
    const { data } = useWallets({ enabled: isCredited });
    const wallet = isCredited && data && findWallet(data.wallets, transaction.assetCode);
    return Boolean(wallet) && canSell(wallet, transaction.cryptoAmount);
}

export function SellNowButton({ transaction: { assetCode, cryptoAmount } }) {
    const { navigate } = useNavigation();
    return (
        <Button
            label="Sell now"
            disabled={!useIsOnline()}
            onPress={() => navigate('Sell', { assetCode, cryptoAmount })}
        />
    );
}

export function HelpButton({ transaction }) {
    const { navigate } = useNavigation();
    return (
        <Button
            kind="link"
            label="Get help"
            onPress={() => navigate('Ticket', helpWith(transaction))}
        />
    );
}
