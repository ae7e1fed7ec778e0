/** A failed call. With a `code`, it carries the fields of the API's refusal. */
export class ApiError extends Error {
    constructor({ message, ...fields }) {
        super(message);
        Object.assign(this, fields);
    }

    /** Whether the server certainly did nothing. A timeout or a proxy's error page proves nothing. */
    get isRefusal() {
        return Boolean(this.code) && !this.outcomeUnknown;
    }
}

export function toApiError({ response }) {
    if (typeof response?.data?.code === 'string') return new ApiError(response.data);
    if (response?.status === 413)
        return new ApiError({ code: 'TOO_LARGE', message: 'That is too large to send.' });
    return new ApiError({
        message: 'We could not reach Crypto Naira. Check your connection and try again.',
    });
}
