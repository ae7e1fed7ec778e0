import { resolve } from 'node:path';
import { z } from 'zod';
import { sandboxSecrets } from './sandboxSecrets.js';
import { SetupError } from './setupError.js';

const DEFAULT_DATA_DIR = '.data';
const REQUIRED = { message: 'is required in live mode' };

function wholeNumber(min, max) {
    const message = `must be a whole number from ${min} to ${max}`;
    return z.coerce.number({ message }).int(message).min(min, message).max(max, message);
}

function oneOf(...values) {
    return z.enum(values, { message: `must be one of ${values.join(', ')}` });
}

function address(scheme, example) {
    return z
        .string(REQUIRED)
        .refine(
            (url) => URL.canParse(url) && scheme.test(url),
            `must be an address like ${example}`,
        )
        .transform((url) => url.replace(/\/+$/, ''));
}

const databaseUrl = address(/^postgres(ql)?:/, 'postgres://user:password@host/database');
const httpUrl = address(/^https?:/, 'https://example.com');
const strongSecret = z.string(REQUIRED).min(32, 'must have at least 32 characters');
const port = wholeNumber(0, 65_535);

const common = z.object({
    MODE: oneOf('live', 'sandbox').default('live'),
    ROLE: oneOf('all', 'api', 'worker').default('all'),
    HOST: z.string().default('127.0.0.1'),
    PORT: port.default(5000),
    DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
    DATABASE_POOL_SIZE: wholeNumber(2, 500).default(16),
    RAILS_TOKEN: z.string(REQUIRED),
    RAILS_WEBHOOK_SECRET: z
        .string(REQUIRED)
        .regex(/^whsec_[A-Za-z0-9+/]+={0,2}$/, 'must be whsec_ followed by base64'),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e15).default(600),
    CODES_PER_HOUR: wholeNumber(1, 100_000).default(2000),
    TRUST_PROXY: wholeNumber(0, 10).default(0),
    SUPPORT_CONTACT: z.string().optional(),
    LOG_LEVEL: oneOf('debug', 'info', 'warn', 'error', 'silent').default('info'),
});

const live = common.extend({
    DATABASE_URL: databaseUrl,
    RAILS_URL: httpUrl,
    JWT_SECRET: strongSecret,
    PIN_PEPPER: strongSecret,
    PUBLIC_URL: address(/^https:/, 'https://example.com, with HTTPS'),
});

const sandbox = common.extend({
    DATABASE_URL: databaseUrl.optional(),
    SANDBOX_PORT: port.optional(),
    RAILS_URL: httpUrl.optional(),
    JWT_SECRET: z.string(),
    PIN_PEPPER: z.string(),
    PUBLIC_URL: httpUrl.optional(),
});

function parse(schema, values) {
    const { data, error } = schema.safeParse(values);
    if (data) return data;
    const problems = new Set(error.issues.map(({ path, message }) => `${path[0]} ${message}`));
    throw new SetupError(`${[...problems].join('; ')}.`);
}

function camelCase(name) {
    return name.toLowerCase().replace(/_(.)/g, (_, letter) => letter.toUpperCase());
}

/** The address at which this machine reaches its own server on `host`. */
export function localUrl(host, port) {
    const name = ['0.0.0.0', '::'].includes(host) ? '127.0.0.1' : host;
    return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

function readSandbox(given) {
    const values = parse(sandbox, {
        ...sandboxSecrets(given.DATA_DIR ?? DEFAULT_DATA_DIR),
        ...given,
    });
    if (!values.DATABASE_URL && values.ROLE !== 'all') {
        throw new SetupError('ROLE must be all without DATABASE_URL.');
    }
    values.SANDBOX_PORT ??= values.PORT + 1;
    values.RAILS_URL ??= localUrl(values.HOST, values.SANDBOX_PORT);
    values.PUBLIC_URL ??= localUrl(values.HOST, values.PORT);
    values.SUPPORT_CONTACT ??= 'support@example.com';
    return values;
}

/** Checks the environment and gives the settings in camel case: PIN_PEPPER is `pinPepper`. */
export function readSettings(env) {
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value !== ''));
    const values = given.MODE === 'sandbox' ? readSandbox(given) : parse(live, given);
    values.DATA_DIR = resolve(values.DATA_DIR);
    values.SUPPORT_CONTACT ??= `support@${new URL(values.PUBLIC_URL).hostname}`;
    return Object.fromEntries(Object.entries(values).map(([name, v]) => [camelCase(name), v]));
}
