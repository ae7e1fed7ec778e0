import { digest } from '@crypto-naira/service/secrets';
import { flagForSupport } from '../../db/attention.js';
import { record } from '../../db/changes.js';
import { REPORTS, SWEEP_DUE, applyReport } from './reports.js';

const REPORT_OF_EVENT = new Map([
    ['payout.updated', REPORTS.payout],
    ['bill.updated', REPORTS.bill],
    ['deposit.seen', REPORTS.deposit],
    ['transfer.received', REPORTS.credit],
]);

function unknownEvent(type) {
    const summary = `A connector sends events of the type ${type}, which we do not know. They are stored and not applied.`;
    return {
        apply: (trx, at) =>
            record(trx, at, flagForSupport({ key: `event ${type}`, kind: 'unreadable', summary })),
    };
}

/** Stores an event and applies it in one commit. */
export async function receiveEvent(ctx, { id, body, type, data }) {
    const admit = (trx, at) =>
        trx
            .insertInto('railsEvents')
            .values({ digest: digest(`${id} ${body}`), type, body, receivedAt: at })
            .onConflict((conflict) => conflict.doNothing())
            .returning('digest')
            .executeTakeFirst();
    const kind = REPORT_OF_EVENT.get(type) ?? unknownEvent(type);
    if (!(await applyReport(ctx, kind, data, { admit }))) ctx.signals.send(SWEEP_DUE);
}
