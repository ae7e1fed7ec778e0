import { closeSync, mkdirSync, openSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// The state is a journal of `[table, key, value]` lines, in which a null value deletes. Each change
// is written before it is answered, so a killed sandbox forgets nothing that it has said.

function replay(file) {
    const tables = {};
    // What follows the last line break is empty, or a line that a kill cut short.
    for (const line of readFileSync(file, { encoding: 'utf8', flag: 'a+' })
        .split('\n')
        .slice(0, -1)) {
        const [name, key, value] = JSON.parse(line);
        const rows = (tables[name] ??= new Map());
        if (value === null) rows.delete(key);
        else rows.set(key, value);
    }
    return tables;
}

function lineOf(...change) {
    return `${JSON.stringify(change)}\n`;
}

function compact(file, tables) {
    const lines = Object.entries(tables).flatMap(([name, rows]) =>
        [...rows].map((row) => lineOf(name, ...row)),
    );
    writeFileSync(`${file}.new`, lines.join(''), { flush: true });
    renameSync(`${file}.new`, file);
}

export function openStore(dataDir) {
    mkdirSync(dataDir, { recursive: true });
    const file = join(dataDir, 'sandbox.jsonl');
    const tables = replay(file);
    compact(file, tables);
    const journal = openSync(file, 'a');

    function table(name) {
        const rows = (tables[name] ??= new Map());
        return {
            get: (key) => rows.get(key),
            all: () => [...rows.values()],
            entries: () => [...rows],
            count: () => rows.size,
            set(key, value) {
                writeFileSync(journal, lineOf(name, key, value));
                rows.set(key, value);
                return value;
            },
            delete(key) {
                if (rows.delete(key)) writeFileSync(journal, lineOf(name, key, null));
            },
        };
    }
    return { table, close: () => closeSync(journal) };
}
