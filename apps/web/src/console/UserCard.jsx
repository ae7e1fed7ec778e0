import { formatCrypto, formatNaira } from '@crypto-naira/shared/format';
import { Facts } from '../components/Facts.jsx';
import { Rows } from '../components/States.jsx';
import { ActionButton, ActionForm, Input } from './Actions.jsx';
import { AdjustLink } from './adjustments/AdjustLink.jsx';
import { useAgent } from './api.js';
import { Section } from './Lists.jsx';
import { UserLink } from './UserLink.jsx';

export function UserCard({ user, nairaKobo, wallets, limits, bankAccounts }) {
    const { id, tier, frozen, frozenReason } = user;
    const isSenior = useAgent().role !== 'agent';
    const facts = [
        ['Username', `@${user.username}`],
        ['Contact', user.phone ?? user.email ?? `${user.closedContact}, closed`],
        ['Tier', tier],
        ['Used today', `${formatNaira(limits.usedTodayKobo)} of ${formatNaira(limits.dailyKobo)}`],
        ['Naira', formatNaira(nairaKobo)],
        ...wallets.map(({ assetCode, asset, balance }) => [
            asset.name,
            balance !== '0' && formatCrypto(balance, assetCode),
        ]),
        ...bankAccounts.map((each) => [`${each.bankName} ${each.accountNumber}`, each.accountName]),
    ];
    return (
        <div className="card space-y-4">
            <h2>
                <UserLink userId={id} {...user} />
            </h2>
            <Facts facts={facts} />
            {isSenior && (
                <div className="flex flex-wrap gap-2">
                    {[1, 2].map((each) => (
                        <ActionButton
                            key={each}
                            path={`/users/${id}/tier`}
                            body={{ tier: each }}
                            disabled={each === tier}
                        >
                            Set to tier {each}
                        </ActionButton>
                    ))}
                </div>
            )}
            {(isSenior || !frozen) && (
                <ActionForm
                    path={`/users/${id}/frozen`}
                    body={{ frozen: !frozen, seenReason: frozenReason }}
                    label={frozen ? 'Unfreeze' : 'Freeze'}
                >
                    <Input label="Reason" name="reason" />
                </ActionForm>
            )}
        </div>
    );
}

export function SetAsides({ setAsides }) {
    if (setAsides.length === 0) return null;
    return (
        <Section title="Not credited">
            <Rows items={setAsides}>
                {(aside) => (
                    <>
                        <p>
                            {aside.summary}{' '}
                            <UserLink
                                userId={aside.userId}
                                fullName={aside.fullName}
                                frozenReason={aside.frozenReason}
                            />
                        </p>
                        <AdjustLink propose="credit" setAside={aside.id} />
                    </>
                )}
            </Rows>
        </Section>
    );
}
