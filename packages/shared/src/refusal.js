/** A rule said no. `code` is the API's error code and `message` is fit to show to a user. */
export class Refusal extends Error {
    constructor(code, message, details = {}) {
        super(message);
        this.code = code;
        this.details = details;
    }
}

/** A refusal that belongs beside one field of a form. */
export function invalidField(name, message) {
    return new Refusal('INVALID_INPUT', message, { fields: { [name]: message } });
}

export function notFound(what) {
    return new Refusal('NOT_FOUND', `We could not find that ${what}.`);
}

/** `value`, or a NOT_FOUND refusal when there is none. */
export function found(value, what) {
    if (!value) throw notFound(what);
    return value;
}

export function signedOut(reason = 'Please sign in again.') {
    return new Refusal('UNAUTHENTICATED', reason);
}

/** What a zod schema makes of `input`, or an INVALID_INPUT refusal that names each field at fault. */
export function parseInput(schema, input) {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return data;
    const fields = {};
    for (const { path, message } of error.issues) fields[path[0] ?? 'body'] ??= message;
    throw new Refusal('INVALID_INPUT', Object.values(fields)[0], { fields });
}
