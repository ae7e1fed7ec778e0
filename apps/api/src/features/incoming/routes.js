import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import express from 'express';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import { parseInput } from '../../middleware/mountRoutes.js';
import { name } from '../../rails/replies.js';
import { EVENTS, receiveEvent } from './events.js';

const envelope = z.object({ type: name, data: z.unknown() });

function verify(secret, body, headers) {
    try {
        return new Webhook(secret).verify(body, headers);
    } catch (error) {
        throw error instanceof WebhookVerificationError
            ? new Refusal('UNAUTHENTICATED', 'The signature is not valid.')
            : invalidField('body', 'The body is not valid JSON.');
    }
}

export const railsEventRoute = {
    method: 'post',
    path: '/rails/events',
    access: 'public',
    summary: 'Take a `{type, data}` event from the rails, signed by the Standard Webhooks scheme',
    before: express.text({ type: () => true, limit: '64kb' }),
    async handle(ctx, { req: { body = '', headers } }) {
        const { type, data } = parseInput(
            envelope,
            verify(ctx.settings.railsWebhookSecret, body, headers),
        );
        const schema = EVENTS.get(type)?.schema;
        await receiveEvent(ctx, {
            id: headers['webhook-id'],
            body,
            type,
            data: schema && parseInput(schema, data),
        });
    },
};
