import { readFileSync } from 'node:fs';
import { SetupError } from '@crypto-naira/service/setupError';

// The file holds node passwords, and by mistake may hold worse. So no message quotes it, and
// neither the parser's words nor the file's name, which may be a pasted config, are passed on.

const SECRETS = [
    /[a-z]prv[a-z\d]{100}/i,
    /["']\s*(0x)?[a-f\d]{64}\s*["']/i,
    /["']\s*[59KLc][A-Za-z\d]{50,51}\s*["']/,
    /\b([a-z]{3,8}[\s,]+){11}[a-z]{3,8}\b/i,
];

export const configError = (problem) => new SetupError(`GATEWAY_CONFIG: ${problem}.`);

function readText(file) {
    try {
        return new TextDecoder().decode(readFileSync(file));
    } catch ({ code }) {
        throw configError(
            code === 'ENOENT' ? 'there is no such file' : `the file cannot be read (${code})`,
        );
    }
}

export function readConfigFile(file) {
    const text = readText(file);
    if (SECRETS.some((pattern) => pattern.test(text))) {
        throw configError(
            "the file holds a private key or seed phrase. Take it out, and give only each account's public key (xpub)",
        );
    }
    try {
        return JSON.parse(text);
    } catch ({ message }) {
        const position = message.match(/JSON at position (\d+)/)?.[1];
        const place = position ? ` at line ${text.slice(0, position).split('\n').length}` : '';
        throw configError(
            `the file is not valid JSON${place}. Check its quotes and commas, and save it as UTF-8`,
        );
    }
}
