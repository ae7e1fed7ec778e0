import { CompiledQuery } from 'kysely';
import { signalAfter } from './transact.js';

// A change is a row to write. Rules return lists of them, and a whole list is one statement.

const AT = '$1::timestamptz';

let writeCount = 0;

/**
 * Declares a way to write, and gives the function that makes a change from a row.
 *
 *   columns     the SQL type of each field that the statement reads from a row
 *   statement   ({given, json, at}) => SQL. `given` is the rows as a table of that name, `json` is
 *               the same as an array, and `at` is the time.
 *   signal      optional; (row) => the topic to signal after the commit
 *
 * Two writes of one list must not change the same stored row.
 */
export function defineWrite({ columns = {}, statement, signal }) {
    const shape = Object.entries(columns).map(([name, type]) => `"${name}" ${type}`);
    const sqlOf = (json) =>
        statement({ given: `json_to_recordset(${json}) as given (${shape})`, json, at: AT }).trim();
    const write = { id: ++writeCount, sqlOf, signal };
    return (row) => ({ write, row });
}

const texts = new Map();

function compose(writes) {
    const parts = writes.map(({ id, sqlOf }, place) => [
        `w${id}`,
        sqlOf(`$${place + 2}::text::json`),
    ]);
    // PostgreSQL runs a part that only calls a function only if its result is asked for.
    const calls = parts.filter(([, text]) => text.startsWith('select'));
    return `with ${parts.map(([name, text]) => `${name} as (${text})`)}
        select ${[`${AT} is null`, ...calls.map(([name]) => `(select count(*) from ${name})`)]}`;
}

/** The prepared statement for a list, which may be nested and have gaps, and the topics to signal. */
export function statementOf(changes, at) {
    const rowsOf = new Map();
    const topics = new Set();
    for (const { write, row } of changes.flat(Infinity).filter(Boolean)) {
        if (!rowsOf.has(write)) rowsOf.set(write, []);
        rowsOf.get(write).push(row);
        if (write.signal) topics.add(write.signal(row));
    }
    if (rowsOf.size === 0) return { topics };
    const writes = [...rowsOf.keys()].sort((a, b) => a.id - b.id);
    const name = `write ${writes.map(({ id }) => id)}`;
    if (!texts.has(name)) texts.set(name, compose(writes));
    const values = [at.toISOString(), ...writes.map((write) => JSON.stringify(rowsOf.get(write)))];
    return { statement: { name, text: texts.get(name), values }, topics };
}

/** Writes changes inside `transact`. Whoever changes what a user owns holds that user's lock. */
export async function record(trx, at, ...changes) {
    const { statement, topics } = statementOf(changes, at);
    if (statement) await trx.executeQuery(CompiledQuery.raw(statement.text, statement.values));
    for (const topic of topics) signalAfter(trx, topic);
}
