import { randomInt } from 'node:crypto';
import { formatNaira } from '@crypto-naira/shared/format';
import { ROUTES } from '../protocol.js';
import { checkKnownNumber, checkUnknownNumber } from './lookups.js';
import { checkOnePerOwner } from './owners.js';
import { paymentChecks } from './payments.js';
import { NO_SUCH_CODE, NO_SUCH_NUMBER, TEST_ACCOUNT, sampleFor } from './samples.js';
import { Skip, demand } from './verdicts.js';

const OPTION = '--account';

export function bankChecks(run) {
    const { probe, account } = run;

    async function listBanks() {
        const { banks } = await probe.ask(ROUTES.banks);
        demand(banks.length > 0, 'the list of banks is empty');
        return banks;
    }

    async function testAccount() {
        if (account) return { bankCode: account.code, accountNumber: account.number };
        const banks = await listBanks();
        const bank = banks.find(({ code }) => code === TEST_ACCOUNT.bankCode) ?? banks[0];
        return { ...TEST_ACCOUNT, bankCode: bank.code };
    }

    async function newPayout() {
        const payee = await testAccount();
        // A broken look-up has its own check, and must not hide how payouts behave.
        const holder = await probe.find(ROUTES.findAccount, payee).catch(() => null);
        // Odd enough to be known by on the statement, and far more than any fee.
        return { ...payee, ...holder, amountKobo: randomInt(100_001, 110_000) };
    }

    return {
        'lists its banks': async () => `${(await listBanks()).length} listed`,
        'names the holder of an account': async () =>
            checkKnownNumber(run, ROUTES.findAccount, await testAccount(), {
                isNamed: Boolean(account),
                option: OPTION,
            }),
        'answers 404 for an unknown account': async () =>
            checkUnknownNumber(
                run,
                ROUTES.findAccount,
                { ...(await testAccount()), accountNumber: NO_SUCH_NUMBER },
                { bankCode: NO_SUCH_CODE },
            ),
        async 'gives its float'() {
            const float = await probe.find(ROUTES.float);
            if (!float) throw new Skip('optional, so the float is taken to be unknown');
            return formatNaira(float.balanceKobo);
        },
        'gives each owner one virtual account of their own': () =>
            checkOnePerOwner(
                probe,
                ROUTES.virtualAccount,
                sampleFor(ROUTES.virtualAccount),
                'accountNumber',
            ),
        ...paymentChecks(run, {
            kind: 'payout',
            send: ROUTES.sendPayout,
            find: ROUTES.findPayout,
            newPayment: newPayout,
            option: OPTION,
        }),
    };
}
