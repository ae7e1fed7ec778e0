import { DAY, plus } from '@crypto-naira/service/time';
import { ROUTES } from '../protocol.js';
import { loosePage, readStatement } from '../statement.js';
import { Fault, Skip, demand } from './verdicts.js';

/** As far as the API's sweep goes back. */
const WEEK = 7 * DAY;

export function statementPages(probe, parts, since) {
    const readPage = (query) => probe.ask({ ...ROUTES.statement, reply: loosePage }, query);
    return readStatement(readPage, parts, since);
}

function nameOf({ kind, reference, sessionId, network, txid, index }) {
    return `the ${kind} ${reference ?? sessionId ?? `${txid}:${index} on ${network}`}`;
}

/** A count of confirmations rises by itself, and a pending payment may be listed until it ends. */
const isAtRest = ({ kind, status }) => kind !== 'deposit' && status !== 'pending';

async function survey(probe, parts) {
    const found = { pages: 0, names: new Set(), repeated: new Set(), unreadable: [] };
    for await (const page of statementPages(probe, parts, plus(new Date(), -WEEK))) {
        found.pages++;
        found.unreadable.push(...page.unreadable);
        for (const name of page.entries.map(nameOf))
            found[found.names.has(name) ? 'repeated' : 'names'].add(name);
    }
    return found;
}

export function statementChecks({ probe }, parts) {
    let surveying;
    const lastWeek = () => (surveying ??= survey(probe, parts));
    return {
        async 'has only readable entries'() {
            const { names, unreadable } = await lastWeek();
            const [first] = unreadable;
            if (first)
                throw new Fault(
                    `${unreadable.length} cannot be read. ${first.problem}, in ${JSON.stringify(first.entry)}`,
                );
            return `${names.size} in 7 days`;
        },
        async 'pages to its end'() {
            const { pages } = await lastWeek();
            if (pages === 1) throw new Skip('it fits on one page');
            return `${pages} pages`;
        },
        async 'has one entry for each payment, deposit and credit'() {
            const { repeated } = await lastWeek();
            if (repeated.size === 0) return;
            // One that changes between two pages is rightly on both. A real repeat stays.
            const again = await survey(probe, parts);
            for (const name of repeated)
                demand(!again.repeated.has(name), `${name} is listed more than once`);
        },
        async 'leaves out what is older than since'() {
            if ((await lastWeek()).names.size === 0) throw new Skip('it has no entries');
            for await (const { entries } of statementPages(probe, parts, plus(new Date(), DAY))) {
                const old = entries.find(isAtRest);
                if (old) throw new Fault(`${nameOf(old)} is listed since tomorrow`);
            }
        },
    };
}
