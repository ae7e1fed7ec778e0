import { verifyEvent } from '@crypto-naira/rails/events';
import { EVENTS } from '@crypto-naira/rails/protocol';
import { name } from '@crypto-naira/rails/schemas';
import { parseInput } from '@crypto-naira/shared/refusal';
import express from 'express';
import { z } from 'zod';
import { receiveEvent } from './events.js';

const envelope = z.object({ type: name, data: z.unknown() });

export const railsEventRoute = {
    method: 'post',
    path: '/rails/events',
    access: 'public',
    summary: 'Take a `{type, data}` event from the rails, signed by the Standard Webhooks scheme',
    before: express.text({ type: () => true, limit: '64kb' }),
    async handle(ctx, { req: { body = '', headers } }) {
        const { type, data } = parseInput(
            envelope,
            verifyEvent(ctx.settings.railsWebhookSecret, body, headers),
        );
        const schema = EVENTS[type]?.data;
        await receiveEvent(ctx, {
            id: headers['webhook-id'],
            body,
            type,
            data: schema && parseInput(schema, data),
        });
    },
};
