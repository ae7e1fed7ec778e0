import { Refusal } from '@crypto-naira/shared/refusal';

/** Each rank can do all that those before it can. */
export const ROLES = ['agent', 'senior', 'manager'];

export function requireRole({ role }, needed = 'agent') {
    if (ROLES.indexOf(role) < ROLES.indexOf(needed))
        throw new Refusal('FORBIDDEN', 'Only a manager can do that.');
}
