import { repeat } from '@crypto-naira/service/repeat';
import { SetupError } from '@crypto-naira/service/setupError';
import { MINUTE } from '@crypto-naira/service/time';
import { createFollower } from './follower/index.js';
import { NETWORKS } from './mainNetworks.js';
import { checkNode } from './nodes.js';

const SPARE_BLOCKS = 100;

/**
 * While a node has never been up, a network that shares its key gives out addresses that are good
 * on it too. So its first block is from before they can have been paid.
 */
async function blocksToLookBack({ addresses, now }, network) {
    const since = await addresses.payableSince(network);
    return since ? Math.ceil((now() - since) / NETWORKS[network].fastestBlockMs) + SPARE_BLOCKS : 0;
}

/** A node is asked every second or so. Its trouble is logged when it changes, and once a minute. */
function troubleLog({ log, now }, network) {
    let last;
    return {
        report(err) {
            if (last?.message === err.message && now() - last.at < MINUTE) return;
            last = { message: err.message, at: now() };
            if (err instanceof SetupError)
                log.error({ network }, `${network} is not served. ${err.message}`);
            else log.warn({ network, err }, `following ${network} failed`);
        },
        clear() {
            if (last) log.info({ network }, `following ${network} again`);
            last = undefined;
        },
    };
}

/** Follows one network in a loop of its own. `isOpen()` says whether it may give out addresses. */
export function startNetwork(ctx, network) {
    const follower = createFollower(ctx, network);
    const trouble = troubleLog(ctx, network);
    let isOpen = false;
    let opening;

    async function open() {
        await checkNode(ctx, network);
        await follower.begin(await blocksToLookBack(ctx, network));
        isOpen = true;
    }

    async function follow() {
        try {
            await (opening ??= open());
            await follower.step();
            trouble.clear();
        } catch (error) {
            // What comes back at that address may be another node, so it is checked again.
            opening = undefined;
            if (error instanceof SetupError) isOpen = false;
            if (!ctx.stopping.aborted) trouble.report(error);
        }
    }

    const loop = repeat(`following ${network}`, ctx.chains[network].pollMs, ctx.log, follow);
    return {
        isOpen: () => isOpen,
        whyBehind: follower.whyBehind,
        firstTry: opening.catch(() => {}),
        stop: loop.stop,
    };
}
