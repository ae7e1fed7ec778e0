/** The connector broke the protocol. */
export class Fault extends Error {}

/** The check could not be made, which says nothing against the connector. */
export class Skip extends Error {}

export function demand(isRight, problem) {
    if (!isRight) throw new Fault(problem);
}

/** Runs one check, which may return a few words on what it saw. */
export async function verdictOf(check) {
    try {
        return { result: 'passed', detail: await check() };
    } catch (error) {
        if (error instanceof Skip) return { result: 'skipped', detail: error.message };
        return { result: 'failed', detail: error.message };
    }
}
