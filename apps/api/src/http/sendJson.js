/** With no `reply` it is 204. */
export function sendJson(res, reply, status = 200) {
    if (reply === undefined) return res.writeHead(204).end();
    res.statusCode = status;
    res.setHeader('Content-Type', 'application/json; charset=utf-8').end(JSON.stringify(reply));
}
