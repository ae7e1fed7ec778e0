import { PARTS } from '@crypto-naira/rails/protocol';
import {
    REQUIRED,
    address,
    commonSettings,
    databaseUrl,
    httpUrl,
    inCamelCase,
    localUrl,
    oneOf,
    parseEnvironment,
    port,
    wholeNumber,
} from '@crypto-naira/service/settings';
import { SetupError } from '@crypto-naira/service/setupError';
import { parseContact } from '@crypto-naira/shared/typedContact';
import { z } from 'zod';

const strongSecret = z.string(REQUIRED).min(32, 'must have at least 32 characters');

const urlSettingOf = (part) => `RAILS_${part.toUpperCase()}_URL`;

const contactList = z
    .string()
    .default('')
    .transform((list) =>
        list
            .split(',')
            .filter((typed) => typed.trim())
            .map((typed) => parseContact(typed).value),
    )
    .refine(
        (contacts) => contacts.every(Boolean),
        'must be phone numbers and e-mail addresses, split by commas',
    );

const common = commonSettings.extend({
    ROLE: oneOf('all', 'api', 'worker').default('all'),
    PORT: port.default(5000),
    RATE_LIMIT_PER_MINUTE: wholeNumber(1, 1e15).default(600),
    CODES_PER_HOUR: wholeNumber(1, 100_000).default(2000),
    CALLS_PER_BANK: wholeNumber(1, 100_000).default(100),
    TRUST_PROXY: wholeNumber(0, 10).optional(),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: wholeNumber(1, 65_535).optional(),
    ALERT_CONTACTS: contactList,
    LOW_FLOAT_NAIRA: wholeNumber(0, 1e13).default(5_000_000),
    SUPPORT_CONTACT: z.string().optional(),
    TERMS_URL: httpUrl.optional(),
    PRIVACY_URL: httpUrl.optional(),
    RAILS_URL: httpUrl.optional(),
    ...Object.fromEntries(PARTS.map((part) => [urlSettingOf(part), httpUrl.optional()])),
});

const live = common.extend({
    DATABASE_URL: databaseUrl,
    JWT_SECRET: strongSecret,
    PIN_PEPPER: strongSecret,
    PUBLIC_URL: address(/^https:/, 'https://example.com, with HTTPS'),
});

const sandbox = common.extend({
    DATABASE_URL: databaseUrl.optional(),
    SANDBOX_HOST: z.string().default('127.0.0.1'),
    SANDBOX_PORT: port.optional(),
    JWT_SECRET: z.string(),
    PIN_PEPPER: z.string(),
    PUBLIC_URL: httpUrl.optional(),
});

function addSandboxDefaults(values) {
    if (!values.DATABASE_URL && values.ROLE !== 'all') {
        throw new SetupError('ROLE must be all without DATABASE_URL.');
    }
    values.TRUST_PROXY ??= 0;
    values.SANDBOX_PORT ??= values.PORT + 1;
    values.RAILS_URL ??= localUrl(values.SANDBOX_HOST, values.SANDBOX_PORT);
    values.PUBLIC_URL ??= localUrl(values.HOST, values.PORT);
    values.SUPPORT_CONTACT ??= 'support@example.com';
}

/** Checks the environment and gives the API's settings, in camel case. */
export function readSettings(env) {
    const hasEveryPart = PARTS.every((part) => env[urlSettingOf(part)]);
    const values = parseEnvironment(env, {
        live: hasEveryPart ? live : live.extend({ RAILS_URL: httpUrl }),
        sandbox,
    });
    if (values.MODE === 'sandbox') addSandboxDefaults(values);
    values.SUPPORT_CONTACT ??= `support@${new URL(values.PUBLIC_URL).hostname}`;
    const urls = PARTS.map((part) => [part, values[urlSettingOf(part)] ?? values.RAILS_URL]);
    return { ...inCamelCase(values), railsUrls: Object.fromEntries(urls) };
}
