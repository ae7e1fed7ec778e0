import { amountOf } from '../transferLogs.js';

const DECIMALS = 8;

/** What `transactions` pay us, but for those that the operator sent. It asks `ours` at most thrice. */
export async function paymentsIn(transactions, ours, ownSenders) {
    const keysOf = (list) => [...new Set(list.flatMap(({ key }) => key ?? []))];

    const paidKeys = await ours.keys(keysOf(transactions.flatMap(({ outputs }) => outputs)));
    const paysUs = ({ key }) => paidKeys.has(key);
    const paying = transactions.filter(({ outputs }) => outputs.some(paysUs));
    if (paying.length === 0) return [];

    // Change that came back to one of our addresses was never a deposit, so only its key tells.
    const allInputs = paying.flatMap(({ inputs }) => inputs);
    const spentKeys = await ours.keys(keysOf(allInputs));
    const spentOutputs = await ours.outputs(allInputs.map(({ spends }) => spends));
    const isOurs = ({ key, spends }) =>
        ownSenders.has(key) || spentKeys.has(key) || spentOutputs.has(spends);

    return paying
        .filter(({ inputs }) => !inputs.some(isOurs))
        .flatMap(({ txid, outputs }) =>
            outputs.filter(paysUs).map(({ index, key, satoshis }) => ({
                txid,
                index,
                key,
                assetCode: 'BTC',
                amount: amountOf(satoshis, DECIMALS),
            })),
        );
}
