import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { useNavigation } from '@react-navigation/native';
import { ArrowDownLeft, ArrowUpRight, Banknote, Plus, Zap } from '../../components/icons';
import { Pill, Row, Text } from '../../components/ui';
import { STATUSES, mainAmount } from './describe';

const ICONS = { sell: Banknote, buy: Plus, bill: Zap, in: ArrowDownLeft, out: ArrowUpRight };

export function TransactionRow({ transaction, opens = 'Transaction' }) {
    const { navigate } = useNavigation();
    const { id, type, direction, status, createdAt } = transaction;
    const isCredit = direction === 'in' && status === 'completed';
    return (
        <Row
            icon={ICONS[type] ?? ICONS[direction]}
            tone={STATUSES[status].tone}
            title={transaction.title}
            value={
                <Text variant="strong" tone={isCredit ? 'good' : 'text'} figures>
                    {isCredit && '+'}
                    {mainAmount(transaction)}
                </Text>
            }
            detail={formatLagosDateTime(createdAt)}
            badge={status !== 'completed' && <Pill {...STATUSES[status]} />}
            onPress={() => navigate(opens, { id, known: transaction })}
        />
    );
}
