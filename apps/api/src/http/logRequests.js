/** One line a request, but for an empty poll. It has the route's pattern, never the URL, a header or the body. */
export function logRequests(log, metrics) {
    return (req, res, next) => {
        const started = performance.now();
        res.on('finish', () => {
            if (res.isUnremarkable) return;
            const ms = Math.round(performance.now() - started);
            const { method, route, auth } = req;
            const line = {
                method,
                route: route?.path,
                status: res.statusCode,
                ms,
                userId: auth?.userId,
            };
            log.info(line);
            metrics?.timeRequest(line);
        });
        next();
    };
}
