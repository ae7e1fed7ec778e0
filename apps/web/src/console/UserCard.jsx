import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { Facts } from '../components/Facts.jsx';
import { Status } from '../components/Status.jsx';
import { ActionButton, ActionForm, Input } from './Actions.jsx';
import { UserLink } from './Transactions.jsx';

export function UserCard({ user, nairaKobo, wallets, limits }) {
    const { id, fullName, tier, frozen } = user;
    const otherTier = tier === 1 ? 2 : 1;
    const facts = [
        ['Username', `@${user.username}`],
        ['Contact', user.phone ?? user.email],
        ['Tier', tier],
        ['Used today', `${formatNaira(limits.usedTodayKobo)} of ${formatNaira(limits.dailyKobo)}`],
        ['Naira', formatNaira(nairaKobo)],
        ...wallets.map(({ assetCode, asset, balance }) => [
            asset.name,
            balance !== '0' && formatCrypto(balance, assetCode),
        ]),
    ];
    return (
        <div className="card space-y-4">
            <h2 className="flex items-center justify-between gap-3 text-base">
                <UserLink userId={id} fullName={fullName} />
                {frozen && <Status of="frozen" />}
            </h2>
            <Facts facts={facts} />
            <ActionButton path={`/users/${id}/tier`} body={{ tier: otherTier }}>
                Set to tier {otherTier}
            </ActionButton>
            <ActionForm
                path={`/users/${id}/frozen`}
                body={{ frozen: !frozen }}
                label={frozen ? 'Unfreeze' : 'Freeze'}
            >
                <Input
                    label={`Reason to ${frozen ? 'allow' : 'stop'} their payments`}
                    name="reason"
                />
            </ActionForm>
        </div>
    );
}
