import { resolve } from 'node:path';
import { z } from 'zod';
import { hasSandboxSecrets, sandboxSecrets } from './sandboxSecrets.js';
import { SetupError } from './setupError.js';

const DEFAULT_DATA_DIR = '.data';

export const REQUIRED = { message: 'is required in live mode' };

export function wholeNumber(min, max) {
    const message = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number({ message }).int(message).min(min, message).max(max, message);
}

export function oneOf(...values) {
    return z.enum(values, { message: `must be one of ${values.join(', ')}` });
}

export function address(scheme, example) {
    return z
        .string(REQUIRED)
        .refine(
            (url) => URL.canParse(url) && scheme.test(url),
            `must be an address like ${example}`,
        )
        .transform((url) => url.replace(/\/+$/, ''));
}

export const databaseUrl = address(/^postgres(ql)?:/, 'postgres://user:password@host/database');
export const httpUrl = address(/^https?:/, 'https://example.com');
export const port = wholeNumber(0, 65_535);

function isWebhookSecret(secret) {
    return z
        .string()
        .base64()
        .safeParse(secret.match(/^whsec_(.+)$/)?.[1]).success;
}

/** The settings that mean the same to every server. */
export const commonSettings = z.object({
    MODE: oneOf('live', 'sandbox').default('live'),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
        .string()
        .default(DEFAULT_DATA_DIR)
        .transform((folder) => resolve(folder)),
    DATABASE_POOL_SIZE: wholeNumber(2, 500).default(16),
    RAILS_TOKEN: z.string(REQUIRED),
    RAILS_WEBHOOK_SECRET: z
        .string(REQUIRED)
        .refine(
            isWebhookSecret,
            'must be whsec_ followed by base64, as from: openssl rand -base64 24',
        ),
    LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
});

/** Checks the environment against the schema of its MODE. The sandbox supplies its own secrets. */
export function parseEnvironment(env, { live, sandbox }) {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
    const { data, error } =
        given.MODE === 'sandbox'
            ? sandbox.safeParse({ ...sandboxSecrets(given.DATA_DIR ?? DEFAULT_DATA_DIR), ...given })
            : live.safeParse(given);
    if (data) return data;
    const problems = new Set(error.issues.map(({ path, message }) => `${path[0]} ${message}`));
    throw new SetupError(`${[...problems].join('; ')}.`);
}

/** The environment of an operator's task, which must never make a sandbox where none has run. */
export function taskEnvironment(env) {
    const MODE = env.MODE || (env.DATABASE_URL ? 'live' : 'sandbox');
    const dataDir = resolve(env.DATA_DIR || DEFAULT_DATA_DIR);
    if (MODE === 'sandbox' && !env.DATABASE_URL && !hasSandboxSecrets(dataDir))
        throw new SetupError(
            `DATABASE_URL is not set, and no sandbox has run in ${dataDir}. Give this task the server's settings.`,
        );
    return { ...env, MODE };
}

/** PIN_PEPPER becomes `pinPepper`. */
export function inCamelCase(values) {
    const camelCase = (name) =>
        name.toLowerCase().replace(/_(.)/g, (_, next) => next.toUpperCase());
    return Object.fromEntries(Object.entries(values).map(([name, v]) => [camelCase(name), v]));
}

/** The address at which this machine reaches its own server on `host`. */
export function localUrl(host, port) {
    const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
    return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}
