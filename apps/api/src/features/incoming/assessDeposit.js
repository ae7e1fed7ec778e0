import { findRow } from '@crypto-naira/service/db/findRow';
import { CRYPTO_DIGITS, DUST_KOBO, Decimal } from '@crypto-naira/shared/amounts';
import { formatCrypto } from '@crypto-naira/shared/format';
import { lockUser } from '../../db/userLocks.js';
import { balancesOf } from '../../ledger/queries.js';
import { findMarket, worthKoboOf } from '../prices/market.js';
import { findRequest } from '../requests/queries.js';
import { findAddressOwner } from './destinations.js';
import { depositKey } from './identity.js';
import { isTaken } from './networks.js';
import { MOST_CREDITED_KOBO, OBSTACLES } from './obstacles.js';

/** On a network that we do not know, one confirmation has to do. */
export function statusOfDeposit({ dropped, confirmations }, network) {
    if (dropped) return 'failed';
    return confirmations >= (network?.confirmations ?? 1) ? 'completed' : 'pending';
}

async function obstacleTo(trx, seen, { owner, user, asset, worthKobo }) {
    if (!asset) return OBSTACLES.unknownToken;
    if (!owner) return OBSTACLES.noOwner;
    if (user.closedAt) return OBSTACLES.closed;
    if (owner.network !== seen.network || !(await isTaken(trx, seen)))
        return OBSTACLES.wrongNetwork;
    const balance = (await balancesOf(trx, owner.userId))[asset.code] ?? 0;
    const overflows = Decimal(seen.amount).plus(balance).e >= CRYPTO_DIGITS;
    return overflows || worthKobo > MOST_CREDITED_KOBO ? OBSTACLES.tooLarge : undefined;
}

/** The arrival that a report of a deposit tells of. It locks the owner. */
export async function assessDeposit(trx, seen) {
    const { network, address, assetCode, txid, index, amount, confirmations, contract } = seen;
    const owner = await findAddressOwner(trx, address, network);
    const user = owner && (await lockUser(trx, owner.userId));
    const asset = await findMarket(trx, assetCode);
    const rules = await findRow(trx, 'networks', { code: network });
    const worthKobo = asset && worthKoboOf(amount, asset);
    const isDust = worthKobo < DUST_KOBO;
    const token = contract ? ` of the contract ${contract}` : '';
    return {
        key: depositKey(seen),
        userId: owner?.userId ?? null,
        currency: assetCode,
        amount,
        status: statusOfDeposit(seen, rules),
        summary: `${formatCrypto(amount, assetCode)}${token} on ${network} to ${address} (${txid}, output ${index})`,
        obstacle: await obstacleTo(trx, seen, { owner, user, asset, worthKobo }),
        request:
            owner && owner.ownerId !== owner.userId
                ? await findRequest(trx, owner.ownerId)
                : undefined,
        network,
        decimals: asset?.decimals,
        worthKobo,
        isListed: Boolean(asset),
        isSpam: !asset || isDust,
        progress: {
            network,
            txid,
            index,
            confirmations,
            requiredConfirmations: rules?.confirmations,
        },
    };
}
