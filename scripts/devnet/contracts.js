import * as AbiConstructor from 'ox/AbiConstructor';
import * as AbiFunction from 'ox/AbiFunction';
import * as Address from 'ox/Address';
import * as Value from 'ox/Value';
import { compileContracts } from './compile.js';

// Test contracts on an anvil from anvil.js. Amounts and prices are decimal strings, and `options`
// are those of its `send`, such as `from` and `amount`.

const compiled = await compileContracts();

function contractAt(anvil, name, address) {
    const { abi } = compiled[name];
    const callOf = (method, args) => ({
        to: address,
        data: AbiFunction.encodeData(AbiFunction.fromAbi(abi, method), args),
    });
    return {
        address,
        /** Returns the transaction's id. */
        send: (method, args, options) => anvil.send({ ...callOf(method, args), ...options }),
        async read(method, args = []) {
            const result = await anvil.rpc('eth_call', [callOf(method, args), 'latest']);
            return AbiFunction.decodeResult(AbiFunction.fromAbi(abi, method), result);
        },
    };
}

export async function deploy(anvil, name, args) {
    const { abi, evm } = compiled[name];
    const bytecode = `0x${evm.bytecode.object}`;
    const data = args ? AbiConstructor.encode(abi, { bytecode, args }) : bytecode;
    const { contractAddress } = await anvil.receiptOf(await anvil.send({ data }));
    return contractAt(anvil, name, Address.checksum(contractAddress));
}

export async function tokenAt(anvil, address) {
    const contract = contractAt(anvil, 'Token', address);
    const decimals = await contract.read('decimals');
    const mover = (method) => (to, amount, options) =>
        contract.send(method, [to, Value.from(amount, decimals)], options);
    return { ...contract, decimals, mint: mover('mint'), transfer: mover('transfer') };
}

/** An ERC-20 whose `supply` is held by the node's first account. */
export async function deployToken(
    anvil,
    { symbol = 'USDT', name = `Test ${symbol}`, decimals = 6, supply = '1000000000' } = {},
) {
    const { address } = await deploy(anvil, 'Token', [name, symbol, decimals]);
    const token = await tokenAt(anvil, address);
    await token.mint(anvil.accounts[0], supply);
    return token;
}

/** A price feed. It is as fresh as the newest block, until `set` is given an `updatedAt` Date. */
export async function deployFeed(anvil, { price, decimals = 8 }) {
    const contract = await deploy(anvil, 'Feed', [decimals, Value.from(price, decimals)]);
    const set = (newPrice, { updatedAt = 0 } = {}) =>
        contract.send('set', [Value.from(newPrice, decimals), BigInt(Number(updatedAt)) / 1000n]);
    return { ...contract, set };
}
