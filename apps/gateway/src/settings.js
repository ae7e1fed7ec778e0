import { join } from 'node:path';
import {
    commonSettings,
    databaseUrl,
    httpUrl,
    inCamelCase,
    localUrl,
    parseEnvironment,
    port,
} from '@crypto-naira/service/settings';
import { z } from 'zod';
import { messageSettings } from './messages/index.js';

const common = commonSettings.extend({
    GATEWAY_CONFIG: z.string({ message: "must name the gateway's JSON config file" }).trim(),
    GATEWAY_PORT: port.default(5002),
    ...messageSettings,
});

const live = common.extend({ DATABASE_URL: databaseUrl, API_URL: httpUrl });

const sandbox = common.extend({
    DATABASE_URL: databaseUrl.optional(),
    API_URL: httpUrl.optional(),
    PORT: port.default(5000),
});

/** Checks the environment and gives the gateway's settings, in camel case. */
export function readGatewaySettings(env) {
    const { PORT, ...values } = parseEnvironment(env, { live, sandbox });
    return inCamelCase({
        ...values,
        API_URL: values.API_URL ?? localUrl(values.HOST, PORT),
        DATA_DIR: join(values.DATA_DIR, 'gateway'),
    });
}
