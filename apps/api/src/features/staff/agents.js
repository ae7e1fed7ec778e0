import { randomUUID } from 'node:crypto';
import { hashPassword } from '../auth/passwords.js';

/** Adds an agent, or gives one a new password and signs them out. What is not given stays as it was. */
export async function saveAgent(db, { email, name, role, password, newAuthenticator }) {
    const passwordHash = await hashPassword(password);
    const unenrolled = newAuthenticator && {
        authenticatorSeed: randomUUID(),
        authenticatorStep: null,
    };
    const agent = await db
        .insertInto('agents')
        .values({ email, name: name ?? email, role, passwordHash })
        .onConflict((conflict) =>
            conflict.column('email').doUpdateSet({ name, role, passwordHash, ...unenrolled }),
        )
        .returningAll()
        .executeTakeFirst();
    await db.deleteFrom('agentSessions').where('agentId', '=', agent.id).execute();
    return agent;
}

export function setRole(db, email, role) {
    return db
        .updateTable('agents')
        .set({ role })
        .where('email', '=', email)
        .returning('id')
        .executeTakeFirst();
}

export function removeAgent(db, email) {
    return db.deleteFrom('agents').where('email', '=', email).returning('id').executeTakeFirst();
}
