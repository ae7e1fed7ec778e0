import { isSuccess } from './probe.js';
import { Skip, demand } from './verdicts.js';

/** Looks up the number that the operator named with `option`, or else our guess at a test one. */
export async function checkKnownNumber({ probe, mode }, route, input, { isNamed, option }) {
    const advice = `name one that exists with ${option}`;
    if (!isNamed && mode === 'live') throw new Skip(advice);
    if (await probe.find(route, input)) return;
    demand(!isNamed, `it does not know the one given with ${option}`);
    throw new Skip(advice);
}

/** A provider's sandbox may know every number, but not at a bank or biller that it does not list. */
export async function checkUnknownNumber({ probe }, route, input, unlisted) {
    if (!(await probe.find(route, input))) return;
    const reply = await probe.call(route, { ...input, ...unlisted });
    demand(!isSuccess(reply), 'it gave a name for one that cannot exist');
}
