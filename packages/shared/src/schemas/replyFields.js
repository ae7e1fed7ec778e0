import { z } from 'zod';

// What the API's replies are made of. The OpenAPI document is built from replies' schemas, and the
// tests hold every reply to them.

export const text = z.string();
export const count = z.number().int();
export const kobo = count.describe('Naira, in kobo');
export const decimal = text.regex(/^\d+(\.\d+)?$/);
export const time = text.datetime();
export const id = text.uuid();
export const object = (shape) => z.object(shape).strict();
export const list = (name, item, more = {}) => object({ [name]: z.array(item), ...more });
export const nextPage = text.nullable();
