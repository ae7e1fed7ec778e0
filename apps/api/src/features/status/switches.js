import { invalidField } from '@crypto-naira/shared/refusal';
import { audited } from '../../db/auditLog.js';
import { setPauses } from '../../money/pauses.js';

const pausing = (action, pauses, done) => ({
    async flip(trx) {
        await setPauses(trx, pauses);
        return { action };
    },
    done: () => done,
});

const switchingAsset = (enabled, verb) => ({
    async flip(trx, code = '') {
        const update = trx.updateTable('assets').set({ enabled }).where('code', '=', code);
        if (!(await update.returning('code').executeTakeFirst()))
            throw invalidField('code', `There is no asset ${code}.`);
        return { action: `${verb} an asset`, detail: code };
    },
    done: (code) => `${code} is ${verb}.`,
});

/** What a manager or an operator can stop for everyone, by the name of its task. */
export const SWITCHES = {
    'pause-trading': pausing('paused trading', { tradingPaused: true }, 'Trading is paused.'),
    'resume-trading': pausing('resumed trading', { tradingPaused: false }, 'Trading is resumed.'),
    'pause-payouts': pausing('paused payouts', { payoutsPaused: true }, 'Payouts are paused.'),
    'resume-payouts': pausing(
        'resumed payouts',
        { payoutsPaused: false, transfersPaused: false },
        'Payouts are resumed.',
    ),
    'disable-asset': switchingAsset(false, 'disabled'),
    'enable-asset': switchingAsset(true, 'enabled'),
};

export async function flipSwitch(ctx, actor, { name, code }) {
    await audited(ctx, actor, (trx) => SWITCHES[name].flip(trx, code));
    return { lines: [SWITCHES[name].done(code)] };
}
