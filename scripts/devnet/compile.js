import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, readdir, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const SOURCES = new URL('contracts/', import.meta.url);
const CACHE = new URL('../../node_modules/.cache/devnet/', import.meta.url);
const SETTINGS = {
    evmVersion: 'cancun',
    outputSelection: { '*': { '*': ['abi', 'evm.bytecode.object'] } },
};

async function runSolc(input) {
    const { default: solc } = await import('solc');
    const { errors = [], contracts } = JSON.parse(solc.compile(input));
    const fault = errors.find(({ severity }) => severity === 'error');
    if (fault) throw new Error(fault.formattedMessage);
    return Object.assign({}, ...Object.values(contracts));
}

/** Every contract in `contracts/`, by name. The compiler takes seconds, so its output is kept. */
export async function compileContracts() {
    const sources = {};
    for (const name of await readdir(SOURCES))
        sources[name] = { content: await readFile(new URL(name, SOURCES), 'utf8') };
    const input = JSON.stringify({ language: 'Solidity', sources, settings: SETTINGS });
    const { version } = createRequire(import.meta.url)('solc/package.json');
    const digest = createHash('sha256').update(version).update(input).digest('hex');
    const file = new URL(`${digest}.json`, CACHE);

    if (!existsSync(file)) {
        // Test files run side by side, and none may read half a file.
        const draft = new URL(`${digest}.${process.pid}`, CACHE);
        await mkdir(CACHE, { recursive: true });
        await writeFile(draft, JSON.stringify(await runSolc(input)));
        await rename(draft, file);
    }
    return JSON.parse(await readFile(file, 'utf8'));
}
