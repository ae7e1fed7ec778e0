// One deposit has one identity, however a connector spells it.

const HEX = /^(test_)?(0x)?[0-9a-f]+$/i;
const BECH32 = /^[a-z]+1[ac-hj-np-z02-9]{6,}$/i;

/** Other alphabets, such as base 58, tell the cases apart. */
function plainHex(spelt) {
    return HEX.test(spelt) ? spelt.toLowerCase().replace('0x', '') : spelt;
}

export function addressKey(address) {
    return BECH32.test(address) ? address.toLowerCase() : plainHex(address);
}

export function depositKey({ network, txid, index }) {
    return `deposit ${network} ${plainHex(txid)} ${index}`;
}

export function creditKey({ sessionId }) {
    return `credit ${sessionId}`;
}
