import { z } from 'zod';
import { optionalText, requiredText } from './fields.js';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

const SHORT_SIDE = 1500;
const LONG_SIDE = 12_000;

/** The size to shrink a picture to. A long screenshot keeps its width, and so stays readable. */
export function readableSize({ width, height }) {
    const scale = Math.min(
        1,
        SHORT_SIDE / Math.min(width, height),
        LONG_SIDE / Math.max(width, height),
    );
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export const messageSchema = z.object({ text: requiredText('Write a message.', 4000) });
/** A user may send a photo alone. */
export const userMessageSchema = z.object({ text: optionalText(4000) });
export const ticketSchema = userMessageSchema.extend({ transactionRef: optionalText(64) });
