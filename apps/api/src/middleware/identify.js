/** Sets `req.auth` to `{userId, sessionId}` when the request has a good access token. */
export function identify(accessTokens) {
    return async (req, _res, next) => {
        const token = req.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
        req.auth = token && (await accessTokens.verify(token));
        next();
    };
}
