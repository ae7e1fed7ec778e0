/** One line a request, but for an empty poll. It has the route's pattern, never the URL, a header or the body. */
export function logRequests(log) {
    return (req, res, next) => {
        const started = performance.now();
        res.on('finish', () => {
            if (res.locals.isUnremarkable) return;
            const ms = Math.round(performance.now() - started);
            const { method, route, auth } = req;
            log.info({
                method,
                route: route?.path,
                status: res.statusCode,
                ms,
                userId: auth?.userId,
            });
        });
        next();
    };
}
