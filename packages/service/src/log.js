import pino from 'pino';

// Errors from the database and the body parser carry row values and raw bodies in other fields.
function safeError({ name, message, code, stack }) {
    return { name, message, code, stack };
}

export function createLog(level, destination = pino.destination({ sync: false })) {
    return pino({ level, serializers: { err: safeError } }, destination);
}
