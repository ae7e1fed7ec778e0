const UNREACHABLE = {
    message: 'We could not reach Crypto Naira. Check your connection and try again.',
};

/** Makes a JSON call and gives its body, or throws an Error with the refusal's fields. */
export async function request(url, { method = 'GET', body, headers } = {}) {
    const reply = await fetch(url, {
        method,
        body: JSON.stringify(body),
        headers: { 'content-type': 'application/json', ...headers },
        signal: AbortSignal.timeout(15_000),
    }).catch(() => null);
    if (reply?.status === 204) return null;
    const result = await reply?.json().catch(() => null);
    if (reply?.ok && result) return result;
    throw Object.assign(new Error(), result ?? UNREACHABLE);
}
