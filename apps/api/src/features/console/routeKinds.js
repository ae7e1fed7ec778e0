import { Refusal } from '@crypto-naira/shared/refusal';
import { requiredText } from '@crypto-naira/shared/schemas/fields';
import { z } from 'zod';
import { optionalKeyHeader } from '../../db/makeOnce.js';

// The two shapes of the console's routes. `access` is the least role that may use one.

export const reason = requiredText('Give a reason.', 500);

export const read = (path, query, handle) => ({
    method: 'get',
    path,
    query: z.object(query),
    handle,
});

/** `act(ctx, actor, {id, key, ...body})` is done by the signed-in agent to the record in the path. */
export function action(path, body, act) {
    return {
        method: 'post',
        path,
        headers: optionalKeyHeader,
        body: body instanceof z.ZodType ? body : z.object(body),
        handle: (ctx, { auth, params, headers, body }) =>
            act(ctx, auth.email, { ...body, ...params, key: headers['idempotency-key'] }, auth),
    };
}

export const onlyFor = (access, routes) => routes.map((route) => ({ ...route, access }));

/** An action is for what its agent saw, and that has since changed. */
export const changed = (message) => new Refusal('CHANGED', message);
