import { readFileSync } from 'node:fs';
import { newSessionId, randomDigits } from './digits.js';

export const BANKS = JSON.parse(readFileSync(new URL('../data/banks.json', import.meta.url))).map(
    ({ code, name }) => ({ code, name }),
);

/** Every account and customer number exists, but for those that end in 0000. */
export function holderOf(number) {
    return /^\d+$/.test(number) && !number.endsWith('0000')
        ? `SANDBOX HOLDER ${number.slice(-4)}`
        : null;
}

export function accountNameAt(bankCode, accountNumber) {
    return BANKS.some(({ code }) => code === bankCode) && accountNumber.length === 10
        ? holderOf(accountNumber)
        : null;
}

/** Virtual accounts, at a bank that does not exist, and transfers into them. */
export function createVirtualBank({ store, statement, outbox, now }) {
    const accounts = store.table('virtualAccounts');
    const credits = statement.table('credits');
    return {
        accounts: accounts.all,
        accountOf: (ownerId, name) =>
            accounts.get(ownerId) ??
            accounts.set(ownerId, {
                accountNumber: `99${randomDigits(8)}`,
                bankName: 'Sandbox Bank',
                ownerId,
                name,
            }),
        transfer({ sessionId = newSessionId(now()), ...transfer }) {
            outbox.add('transfer.received', { ...transfer, sessionId });
            return credits.set(sessionId, {
                kind: 'credit',
                ...transfer,
                sessionId,
                at: now().toISOString(),
            });
        },
    };
}
