import { sql } from 'kysely';

/**
 * Writes `{at, pin, transactions, postings, settle, request, notifications}` in one statement.
 * A notification with a `message` also goes by SMS or e-mail: see jobs/messages.js.
 * Whoever posts to a user's balance or changes their request holds that user's lock first.
 */
export async function recordChanges(db, changes) {
    await sql`select record_changes(${JSON.stringify(changes)})`.execute(db);
}

/** The same write, as a prepared statement for readThenWrite. */
export function changesStatement(changes) {
    return { name: 'record', text: 'select record_changes($1)', values: [JSON.stringify(changes)] };
}
