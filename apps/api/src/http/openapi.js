import { z } from 'zod';
import { createDocument } from 'zod-openapi';
import { Session } from '../features/auth/sessionReply.js';
import { BankAccount } from '../features/banks/bankAccountReply.js';
import { healthRoute } from '../features/health/routes.js';
import { railsEventRoute } from '../features/incoming/routes.js';
import { Notification } from '../features/notifications/notificationReply.js';
import { PaymentRequest } from '../features/requests/requestReply.js';
import { Ticket } from '../features/support/ticketReply.js';
import { Quote } from '../features/trades/quoteReply.js';
import { Transaction } from '../features/transactions/transactionReply.js';
import { User } from '../features/users/userReply.js';
import { STATUS_OF } from './errors.js';
import { appRoutes } from './routeTable.js';

export const DOCUMENTED_ROUTES = [healthRoute, ...appRoutes, railsEventRoute];

export const ErrorReply = z
    .object({
        code: z.enum(Object.keys(STATUS_OF)),
        message: z.string().describe('Fit to show to a user'),
        fields: z.record(z.string()).optional(),
        outcomeUnknown: z.literal(true).optional().describe('The action may have gone through'),
    })
    .passthrough();

const json = (schema) => ({ 'application/json': { schema } });

function requestBody({ body, upload }) {
    const form = upload && {
        'multipart/form-data': {
            schema: body.extend({
                [upload]: z.string().describe('A JPEG, PNG or WebP file of up to 10 MB').optional(),
            }),
        },
    };
    return body && { required: true, content: { ...json(body), ...form } };
}

function success({ reply, download }) {
    if (reply) return { 200: { description: 'Success', content: json(reply) } };
    if (download) return { 200: { description: 'Success', content: { [download]: {} } } };
    return { 204: { description: 'Success' } };
}

function operation(route) {
    const pathNames = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
    return {
        summary: route.summary,
        security: route.access === 'public' ? [] : [{ accessToken: [] }],
        requestParams: {
            path: z.object(Object.fromEntries(pathNames)),
            query: route.query,
            header: route.headers,
        },
        requestBody: requestBody(route),
        responses: {
            ...success(route),
            default: { description: 'A refusal', content: json(ErrorReply) },
        },
    };
}

/** The OpenAPI document, made from the same schemas that check requests. */
export function openApiDocument() {
    const paths = {};
    for (const route of DOCUMENTED_ROUTES) {
        (paths[route.path.replace(/:(\w+)/g, '{$1}')] ??= {})[route.method] = operation(route);
    }
    return createDocument({
        openapi: '3.1.0',
        info: { title: 'Crypto Naira API', version: '1' },
        servers: [{ url: '/api' }],
        paths,
        components: {
            schemas: {
                User,
                Session,
                BankAccount,
                Quote,
                Transaction,
                PaymentRequest,
                Notification,
                Ticket,
                Error: ErrorReply,
            },
            securitySchemes: {
                accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
            },
        },
    });
}
