import { SECOND } from '@crypto-naira/service/time';
import { depositsBeside, outputOf } from './deposits.js';

const READ_AHEAD = 6;
const PROGRESS_EVERY_MS = 10 * SECOND;
const WORTH_TELLING_BLOCKS = 20;

/**
 * Runs one of a chain's reads, and gives each payment its address. `unstored()` resolves to the
 * earlier payments that the database lacks.
 */
async function readPayments({ db, addresses }, network, read, unstored = () => []) {
    const result = await read({
        keys: async (keys) => new Set((await addresses.watched(network, keys)).keys()),
        async outputs(outputs) {
            const earlier = [
                ...(await unstored()),
                ...(await depositsBeside(db, network, outputs)),
            ];
            const ours = new Set(earlier.map(outputOf));
            return new Set(outputs.filter((output) => ours.has(output)));
        },
    });
    const keys = result.payments.map(({ key }) => key);
    const paid = keys.length > 0 ? await addresses.watched(network, keys) : new Map();
    const payments = result.payments.map((payment) => ({
        ...payment,
        address: paid.get(payment.key),
    }));
    return { ...result, payments };
}

export function readMempool(ctx, network) {
    return readPayments(ctx, network, (ours) => ctx.chains[network].readMempool(ours));
}

/** A block may spend what the one before paid us, so its outputs are looked up only in its turn. */
function startReading(ctx, network, height, held) {
    let giveTurn;
    const turn = new Promise((resolve) => (giveTurn = resolve));
    const read = (ours) => ctx.chains[network].readBlock(height, ours);
    const unstored = () => turn.then(() => held.flatMap(({ payments }) => payments));
    const block = readPayments(ctx, network, read, unstored);
    // A failure is thrown in its turn, once the blocks before it are stored.
    block.catch(() => {});
    return async () => {
        giveTurn();
        return { ...(await block), height };
    };
}

function createProgress({ log, now }, network, from, to) {
    if (to - from < WORTH_TELLING_BLOCKS) return () => {};
    log.info({ network }, `${network}: catching up from block ${from} to ${to}`);
    let toldAt = now();
    return (height) => {
        if (height < to && now() - toldAt < PROGRESS_EVERY_MS) return;
        toldAt = now();
        log.info({ network }, `${network}: read block ${height}, with ${to - height} to go`);
    };
}

/**
 * Yields blocks `from` to `to` in order, reading a few ahead. It ends early when the gateway stops.
 * The caller keeps in `held` the blocks that it has taken and not yet stored.
 */
export async function* readBlocks(ctx, network, from, to, held) {
    const tellProgress = createProgress(ctx, network, from, to);
    const ahead = [];
    try {
        for (let height = from; height <= to && !ctx.stopping.aborted; height++) {
            while (ahead.length < READ_AHEAD && height + ahead.length <= to) {
                ahead.push(startReading(ctx, network, height + ahead.length, held));
            }
            yield await ahead.shift()();
            tellProgress(height);
        }
    } finally {
        // Reads left running would pile up on a slow node, a few more with each try.
        await Promise.allSettled(ahead.map((finish) => finish()));
    }
}

/** Whether the node's chain holds this block. It throws if the node has none at that height. */
export async function nodeHolds(chain, { height, hash }) {
    const theirs = await chain.hashAt(height);
    if (!theirs) throw new Error(`The node has no block ${height}.`);
    return theirs === hash;
}

export async function checkHead(chain, head) {
    if (!(await nodeHolds(chain, head))) {
        throw new Error(`The node's block ${head.height} is not the head that it named.`);
    }
}
