import { openBrowserAsync } from 'expo-web-browser';
import { ConfirmFooter } from '../confirm/ConfirmFooter';
import { nairaPayment } from '../confirm/nairaPayment';
import { useConfirm } from '../confirm/useConfirm';
import { requesterOf } from './status';

export function PayFooter({ request }) {
    const { id, status, description, shareUrl } = request;
    const body = {
        type: 'request_payment',
        requestId: id,
        nairaKobo: request.nairaKobo - request.receivedKobo,
    };
    const problem = status === 'open' ? null : { message: `This request is already ${status}.` };
    const confirm = useConfirm({ ...body, isToUser: true, problem }, id);
    if (problem && !confirm.payment) return null;
    const facts = [
        ['To', requesterOf(request)],
        ['For', description],
    ];
    const offers = [
        confirm.obstacle &&
            confirm.isOnline && ['Pay by bank transfer', () => openBrowserAsync(shareUrl)],
    ];
    return (
        <ConfirmFooter
            confirm={confirm}
            label="Pay"
            offers={offers}
            onPress={() => confirm.open(nairaPayment('payment', facts, body))}
        />
    );
}
