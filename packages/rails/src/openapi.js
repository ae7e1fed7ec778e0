import { z } from 'zod';
import { createDocument, createSchema } from 'zod-openapi';
import { EVENTS, PARTS, ROUTES, parametersOf, pathOf } from './protocol.js';

const modeHeader = z.object({ 'Rails-Mode': z.enum(['sandbox', 'live']) });
const signatureHeaders = z.object({
    'webhook-id': z.string().describe('The same on each try'),
    'webhook-timestamp': z.string().describe('Unix seconds, within 5 minutes of now'),
    'webhook-signature': z.string().describe('By the Standard Webhooks scheme'),
});

/** A schema's input is what travels; its output is only what the reader makes of that. */
function json(schema) {
    return { 'application/json': { schema: createSchema(schema, { schemaType: 'input' }).schema } };
}

function operation(name, route) {
    const { summary, parts, query, body, reply, missing, isOptional } = route;
    return {
        operationId: name,
        summary: isOptional ? `${summary} (optional)` : summary,
        tags: parts,
        requestParams: {
            path: z.object(Object.fromEntries(parametersOf(route).map((key) => [key, z.string()]))),
            query,
            header: modeHeader,
        },
        requestBody: body && { required: true, content: json(body) },
        responses: {
            200: { description: 'Success', content: reply && json(reply) },
            401: { description: 'The token is wrong' },
            403: { description: "The mode is not the connector's" },
            ...(missing && { 404: { description: missing } }),
            default: { description: 'No clear answer' },
        },
    };
}

function webhook(type, { summary, data }) {
    const post = {
        summary,
        security: [],
        requestParams: { header: signatureHeaders },
        requestBody: { required: true, content: json(z.object({ type: z.literal(type), data })) },
        responses: {
            204: { description: 'Stored' },
            400: { description: 'The data is bad, and a repeat will not help' },
            401: { description: 'The signature is not valid' },
            default: { description: 'Send it again' },
        },
    };
    return [type, { post }];
}

/** The protocol's OpenAPI document, made from the same table as the client and the router. */
export function railsOpenApiDocument() {
    const paths = {};
    for (const [name, route] of Object.entries(ROUTES)) {
        const path = pathOf(route, (key) => `{${key}}`);
        paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation(name, route) };
    }
    return createDocument({
        openapi: '3.1.0',
        info: {
            title: 'Crypto Naira rails',
            version: '1',
            description:
                "What a connector serves, tagged by part. It posts the webhooks to the API's /api/rails/events.",
        },
        tags: PARTS.map((name) => ({ name })),
        security: [{ railsToken: [] }],
        paths,
        webhooks: Object.fromEntries(Object.entries(EVENTS).map((event) => webhook(...event))),
        components: { securitySchemes: { railsToken: { type: 'http', scheme: 'bearer' } } },
    });
}
