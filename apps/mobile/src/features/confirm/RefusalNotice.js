import { NAIRA } from '@crypto-naira/shared/amounts';
import { useNavigation } from '@react-navigation/native';
import { useCanRaiseLimit } from '../../api/queries';
import { Notice } from '../../components/ui';

export const isOverLimit = (refusal) => Boolean(refusal?.code?.endsWith('_LIMIT'));

/** Why a payment cannot go ahead, with the way out. `offers` are more `[label, onPress]` pairs. */
export function RefusalNotice({ refusal, offers = [], more }) {
    const { navigate } = useNavigation();
    const canRaise = useCanRaiseLimit();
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
        isOverLimit(refusal) && canRaise && ['Raise my limit', () => navigate('RaiseLimit')],
        refusal.code === 'ACCOUNT_FROZEN' && ['Message support', () => navigate('Support')],
        refusal.details?.currency === NAIRA && ['Add naira', () => navigate('Fund')],
    ];
    return (
        <Notice actions={actions.filter(Boolean)}>
            {[refusal.message, more].filter(Boolean).join(' ')}
        </Notice>
    );
}
