import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/ui';
import { RAISE_LIMIT } from '../support/drafts';

const isOverLimit = (refusal) => Boolean(refusal?.code?.endsWith('_LIMIT'));

/** Why a payment cannot go ahead, with the way out. `offers` are more `[label, onPress]` pairs. */
export function RefusalNotice({ refusal, offers = [] }) {
    const { navigate } = useNavigation();
    if (!refusal) return null;
    if (refusal.code === 'QUOTE_EXPIRED') {
        return (
            <Notice tone="waiting" title="Quote expired">
                Check the new amounts, then confirm again.
            </Notice>
        );
    }
    const actions = [
        ...offers,
        isOverLimit(refusal) && ['Raise my limit', () => navigate('Ticket', RAISE_LIMIT)],
        refusal.code === 'ACCOUNT_FROZEN' && ['Message support', () => navigate('Support')],
        refusal.details?.canFund && ['Add naira', () => navigate('Fund')],
    ];
    return <Notice actions={actions.filter(Boolean)}>{refusal.message}</Notice>;
}
