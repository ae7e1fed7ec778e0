import * as Address from 'ox/Address';
import * as PublicKey from 'ox/PublicKey';
import * as Secp256k1 from 'ox/Secp256k1';

/** An address in one case has no checksum. In mixed case, it must have the right one. */
export function keyOf(address) {
    const isUpperCase = /^0x[0-9A-F]+$/.test(address);
    return Address.validate(address, { strict: !isUpperCase })
        ? address.slice(2).toLowerCase()
        : null;
}

export function addressOfKey(key) {
    return Address.checksum(`0x${key}`);
}

export function addressOf(publicKey) {
    // Given a compressed key, ox hashes it as it is, into an address that nobody can spend from.
    const uncompressed = Secp256k1.noble.Point.fromBytes(publicKey).toBytes(false);
    return Address.fromPublicKey(PublicKey.from(uncompressed), { checksum: true });
}
