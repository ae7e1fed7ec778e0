import { z } from 'zod';
import { invalidField } from '../refusal.js';

const DAY_MS = 86_400_000;
const DATE_RULE = 'Give a real date as YYYY-MM-DD.';

export const MAX_STATEMENT_DAYS = 366;

export const date = z
    .string({ message: 'Choose a date.' })
    .date(DATE_RULE)
    .refine((value) => value >= '1970' && value < '9999', DATE_RULE);

/** Lagos dates, both included. */
export const periodSchema = z.object({ from: date.optional(), to: date.optional() });

export function periodRefusal({ from, to }, maxDays = Infinity) {
    if (from && to && from > to) return invalidField('from', 'The first day is after the last.');
    const days = (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
    return days > maxDays
        ? invalidField('from', `Choose a period of at most ${maxDays} days.`)
        : null;
}
