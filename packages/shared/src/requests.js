import { formatDollars, formatNaira } from './format.js';

/** What a request asks for and has received, in its own currency. */
export function sumsOf({ usdCents, receivedUsdCents, nairaKobo, receivedKobo }) {
    const [format, asked, received] = usdCents
        ? [formatDollars, usdCents, receivedUsdCents]
        : [formatNaira, nairaKobo, receivedKobo];
    return {
        asked: format(asked),
        received: received > 0 && format(received),
        left: format(Math.max(asked - received, 0)),
    };
}
