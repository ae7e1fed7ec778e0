import { setTimeout as sleep } from 'node:timers/promises';
import { SetupError } from '@crypto-naira/service/setupError';
import { SECOND } from '@crypto-naira/service/time';

const START_WAIT_MS = 5 * SECOND;

/** Waits for work on nodes, but not so long that one that hangs holds up the start. */
export const briefly = (work) =>
    Promise.race([work, sleep(START_WAIT_MS, undefined, { ref: false })]);

/** Throws a SetupError if the node must not be followed, and any other error if it is down. */
export async function checkNode({ chains, settings }, network) {
    const { isMain } = await chains[network].identify();
    if (isMain !== (settings.mode === 'live')) {
        throw new SetupError(
            `The ${network} node is ${isMain ? 'on' : 'not on'} the main network, and MODE is ${settings.mode}.`,
        );
    }
}

/** Refuses the start for a node that must not be followed. Gives the networks whose nodes are up. */
export async function checkNodes(ctx) {
    const up = [];
    const check = (network) =>
        checkNode(ctx, network).then(
            () => up.push(network),
            (error) => {
                if (error instanceof SetupError) throw error;
            },
        );
    await briefly(Promise.all(Object.keys(ctx.chains).map(check)));
    return [...up];
}
