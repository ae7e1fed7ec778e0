import supertest from 'supertest';
import { ok } from './stack.js';

const STAFF_PASSWORD = 'an agent password';

let count = 0;

/** A new member of staff, signed in to the console. */
export async function newAgent(stack, role) {
    const credentials = { email: `agent${++count}@example.com`, password: STAFF_PASSWORD };
    await stack.admin('add-agent', { ...credentials, name: 'Test Agent', role });
    const browser = supertest.agent(stack.url);
    const signIn = await browser.post('/console/api/session').send(credentials);
    const read = (path) => browser.get(`/console/api${path}`);
    const get = async (path) => ok(await read(path));
    const { csrfToken } = await get('/session');
    const post = (path, body, headers) =>
        browser
            .post(`/console/api${path}`)
            .set({ 'x-csrf-token': csrfToken, ...headers })
            .send(body);
    return { ...credentials, read, get, post, cookie: signIn.headers['set-cookie'][0] };
}

/** Two managers. `adjust(input)` has one propose an adjustment, and the other approve it. */
export async function newManagers(stack) {
    const [first, second] = [await newAgent(stack, 'manager'), await newAgent(stack, 'manager')];
    const propose = (input, headers) =>
        first.post('/adjustments', { reason: 'Checked', ...input }, headers);
    const approve = ({ id }) => second.post(`/adjustments/${id}/approve`);
    return {
        first,
        second,
        propose,
        approve,
        adjust: async (input) => ok(await approve(ok(await propose(input)))),
    };
}
