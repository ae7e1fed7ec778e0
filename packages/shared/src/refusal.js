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
