import { z } from 'zod';
import { optionalText, requiredText } from './fields.js';

export const MAX_IMAGE_BYTES = 10 * 1024 * 1024;

export const messageSchema = z.object({ text: requiredText('Write a message.', 4000) });
export const ticketSchema = messageSchema.extend({ transactionRef: optionalText(64) });
