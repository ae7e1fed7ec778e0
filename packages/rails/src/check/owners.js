import { randomUUID } from 'node:crypto';
import { callAtOnce } from './race.js';
import { demand } from './verdicts.js';

/** Holds a route that gives out addresses or accounts to one `field` for each owner. */
export async function checkOnePerOwner(probe, route, input, field) {
    const newOwner = () => ({ ...input, ownerId: randomUUID() });
    const first = newOwner();
    const given = new Map([[first, [await probe.ask(route, first)]]]);
    await Promise.all(
        [newOwner(), newOwner()].map(async (owner) =>
            given.set(owner, await callAtOnce(probe, route, owner)),
        ),
    );

    const taken = new Set();
    for (const [owner, replies] of given) {
        replies.push(await probe.ask(route, owner));
        const [own, second] = new Set(replies.map((reply) => reply[field]));
        demand(!second, `one owner was given both ${own} and ${second}`);
        demand(!taken.has(own.toLowerCase()), `two owners were given ${own}`);
        taken.add(own.toLowerCase());
    }
}
