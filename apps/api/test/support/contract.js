import { DOCUMENTED_ROUTES, ErrorReply } from '../../src/http/openapi.js';

/** Throws unless a reply is what the OpenAPI document says, so that no test can pass on drift. */
export function checkAgainstContract(method, url, reply) {
    if (!reply.ok) return ErrorReply.parse(reply.body);
    const path = url.split('?')[0];
    const route = DOCUMENTED_ROUTES.find(
        (each) =>
            each.method === method &&
            new RegExp(`^${each.path.replace(/:\w+/g, '[^/]+')}$`).test(path),
    );
    route.reply?.parse(reply.body);
}
