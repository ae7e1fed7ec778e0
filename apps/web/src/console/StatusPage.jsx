import { formatLagosDateTime } from '@crypto-naira/shared/lagosTime';
import { CircleCheck } from 'lucide-react';
import { Loaded, Rows } from '../components/States.jsx';
import { ActionButton } from './Actions.jsx';
import { useIsManager, useRead } from './api.js';
import { Section } from './Lists.jsx';

function Conditions({ conditions }) {
    return (
        <>
            <Rows items={conditions.filter(({ summary }) => summary)} empty="Nothing is wrong.">
                {({ name, summary, since }) => (
                    <>
                        <p className="font-semibold text-red-700">{summary}</p>
                        <p className="text-quiet">
                            {name}, since {formatLagosDateTime(since)}
                        </p>
                    </>
                )}
            </Rows>
            <ul aria-label="In order" className="flex flex-wrap gap-x-4 gap-y-2 text-green-800">
                {conditions
                    .filter(({ summary }) => !summary)
                    .map(({ name }) => (
                        <li key={name} className="flex items-center gap-1">
                            <CircleCheck size={16} aria-hidden />
                            {name}
                        </li>
                    ))}
            </ul>
        </>
    );
}

/** Both buttons stay in place, so that neither can turn into the other under a click. */
function Switch({ name, isOff, verbs, of, code }) {
    return (
        <div className="flex flex-wrap items-center gap-2">
            <p className="grow font-medium max-sm:w-full">
                {name}: {isOff ? 'off' : 'on'}
            </p>
            {verbs.map((verb, place) => (
                <ActionButton
                    key={verb}
                    path="/switches"
                    body={{ name: `${verb.toLowerCase()}-${of}`, code }}
                    disabled={isOff === (place === 0)}
                >
                    {verb} {code ?? of}
                </ActionButton>
            ))}
        </div>
    );
}

function Switches({ pauses, assets }) {
    const verbs = ['Pause', 'Resume'];
    const switches = [
        { name: 'Payouts', of: 'payouts', verbs, isOff: pauses.payoutsPaused },
        { name: 'Trading', of: 'trading', verbs, isOff: pauses.tradingPaused },
        ...assets.map(({ code, enabled }) => ({
            name: code,
            code,
            of: 'asset',
            verbs: ['Disable', 'Enable'],
            isOff: !enabled,
        })),
    ];
    return (
        <Section title="Switches">
            <Rows items={switches}>{(each) => <Switch {...each} />}</Rows>
        </Section>
    );
}

function Books({ checkedAt, differenceCount, differences }) {
    return (
        <Section title="The books">
            <div className="card flex flex-wrap items-center gap-3">
                <p className="grow">
                    {checkedAt
                        ? `Reconciled ${formatLagosDateTime(checkedAt)}. Differences: ${differenceCount}.`
                        : 'Not reconciled yet.'}
                </p>
                {useIsManager() && (
                    <ActionButton path="/reconcile" done={() => 'A worker has been asked.'}>
                        Reconcile now
                    </ActionButton>
                )}
            </div>
            <Rows items={differences}>{(difference) => difference}</Rows>
        </Section>
    );
}

function Crash({ name, stack, platform, version, count, lastAt }) {
    return (
        <details>
            <summary className="cursor-pointer">
                {name} on {platform} {version}: {count}, last {formatLagosDateTime(lastAt)}
            </summary>
            <pre className="pt-2 text-xs whitespace-pre-wrap">{stack}</pre>
        </details>
    );
}

export function StatusPage() {
    const isManager = useIsManager();
    return (
        <Loaded query={useRead('/status')}>
            {(status) => (
                <>
                    <Conditions {...status} />
                    <Books {...status.books} />
                    {isManager && <Switches {...status} />}
                    <Section title="Crashes of the app">
                        <Rows items={status.crashes} empty="None in the last 30 days.">
                            {(crash) => <Crash {...crash} />}
                        </Rows>
                    </Section>
                </>
            )}
        </Loaded>
    );
}
