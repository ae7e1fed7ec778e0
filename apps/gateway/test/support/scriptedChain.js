/**
 * A chain in memory, and a node's view of it. A transaction is `{txid, payments, spends?}`; a payment
 * with `traced` is missing from a block that the node can no longer trace.
 */
export function createScriptedChain({ hasMempool = false } = {}) {
    let made = 0;
    const script = {
        blocks: [{ hash: 'genesis', transactions: [] }],
        mempool: [],
        /** The node knows no block above this height. */
        syncedTo: Infinity,
        tracesFrom: 0,
        headTime: undefined,
        /** Runs before each of the node's answers, with the method's name and arguments. */
        beforeCall: () => {},

        mine(...transactions) {
            const txids = transactions.map(({ txid }) => txid);
            script.mempool = script.mempool.filter(({ txid }) => !txids.includes(txid));
            script.blocks.push({ hash: `block-${++made}`, transactions });
        },
        mineEmpty(count) {
            for (let mined = 0; mined < count; mined++) script.mine();
        },
        /** Takes the last blocks off the chain, and returns them. */
        undo: (count) => script.blocks.splice(Math.max(1, script.blocks.length - count)),
        height: () => script.blocks.length - 1,
    };

    function blockAt(height) {
        if (height > Math.min(script.syncedTo, script.height()))
            throw new Error(`No block ${height}.`);
        return script.blocks[height];
    }

    async function paymentsIn(transactions, ours) {
        const spent = await ours.outputs(transactions.flatMap(({ spends }) => spends ?? []));
        const payments = transactions
            .filter(({ spends }) => !spent.has(spends))
            .flatMap(({ txid, payments }) =>
                payments.map((payment, index) => ({ txid, index, ...payment })),
            );
        const keys = await ours.keys(payments.map(({ key }) => key));
        return payments.filter(({ key }) => keys.has(key));
    }

    const answers = {
        head() {
            const height = Math.min(script.syncedTo, script.height());
            return { height, hash: blockAt(height).hash, time: script.headTime ?? new Date() };
        },
        hashAt: (height) => blockAt(height).hash,
        async readBlock(height, ours) {
            const { hash, transactions } = blockAt(height);
            const parentHash = blockAt(height - 1).hash;
            const untraced = height < script.tracesFrom;
            const payments = await paymentsIn(transactions, ours);
            return {
                hash,
                parentHash,
                untraced,
                payments: payments.filter(({ traced }) => !(traced && untraced)),
            };
        },
        async readMempool(ours) {
            const { mempool } = script;
            return {
                txids: new Set(mempool.map(({ txid }) => txid)),
                payments: await paymentsIn(mempool, ours),
            };
        },
    };
    if (!hasMempool) delete answers.readMempool;

    script.node = Object.fromEntries(
        Object.entries(answers).map(([method, answer]) => [
            method,
            async (...words) => {
                await script.beforeCall(method, ...words);
                return answer(...words);
            },
        ]),
    );
    return script;
}
