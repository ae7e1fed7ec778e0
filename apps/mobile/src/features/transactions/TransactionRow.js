import { formatNaira, formatShortCrypto } from '@crypto-naira/shared/format';
import { formatLagosDate, formatLagosTime } from '@crypto-naira/shared/lagosTime';
import { useNavigation } from '@react-navigation/native';
import { ReceiptText } from '../../components/icons';
import { Amount, Avatar, Pill, Row, Tile } from '../../components/ui';
import { HIDDEN } from '../../stores/preferences';
import { describeAccount, shortBankName } from '../banks/accounts';
import { CoinIcon } from '../market/CoinIcon';
import { STATUSES } from './describe';

/** A row's padding and its picture, beside the screen's own. */
const BESIDE_AMOUNT = 128;

/** Who or which bank it was, if anyone, with the picture that stands for it. */
function partyOf({ type, bank, bill, counterparty, assetCode }) {
    const coin = assetCode && <CoinIcon code={assetCode} />;
    if (bank)
        return type === 'sell'
            ? [describeAccount(bank), coin]
            : [bank.accountName, <Avatar key="bank" name={shortBankName(bank.bankName)} />];
    const name = bill?.providerName ?? counterparty?.replace(/ \(@\S+\)$/, '');
    return [
        name,
        coin || (name ? <Avatar name={name} /> : <Tile icon={ReceiptText} tone="neutral" />),
    ];
}

/** What it did to the wallet, and for a trade, what was had in exchange. */
function amountsOf(transaction) {
    const { type, direction, status, cryptoAmount, assetCode, nairaKobo, payoutKobo } = transaction;
    const coins = cryptoAmount && formatShortCrypto(cryptoAmount, assetCode);
    const sign =
        {
            in: status === 'completed' && '+',
            out: ['pending', 'completed'].includes(status) && '−',
        }[direction] || '';
    if (type === 'buy') return [sign + formatNaira(nairaKobo), coins];
    return [
        sign + (coins || formatNaira(nairaKobo)),
        coins && payoutKobo > 0 && formatNaira(payoutKobo),
    ];
}

/** Under a heading for its day, a row `isTimed` and needs no date. */
export function TransactionRow({ transaction, opens = 'Transaction', isTimed, isHidden }) {
    const { navigate } = useNavigation();
    const { id, title, status, createdAt } = transaction;
    const [name, lead] = partyOf(transaction);
    const [amount, exchanged] = isHidden ? [HIDDEN] : amountsOf(transaction);
    const when = isTimed
        ? formatLagosTime(createdAt)
        : formatLagosDate(createdAt).replace(/ \d+$/, '');
    const inExchange = exchanged && (
        <Amount variant="small" tone="quiet" inset={BESIDE_AMOUNT}>
            {exchanged}
        </Amount>
    );
    return (
        <Row
            lead={lead}
            title={name ?? title}
            value={
                <Amount tone={amount.startsWith('+') ? 'good' : 'text'} inset={BESIDE_AMOUNT}>
                    {amount}
                </Amount>
            }
            detail={name ? `${title} · ${when}` : when}
            badge={status === 'completed' ? inExchange : <Pill {...STATUSES[status]} />}
            onPress={() => navigate(opens, { id, known: transaction })}
        />
    );
}
