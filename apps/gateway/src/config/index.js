import { isPublicTestKey } from '../addresses/accountKey.js';
import { NETWORKS } from '../mainNetworks.js';
import { MAIN_FEEDS } from '../prices/mainFeeds.js';
import { configError, readConfigFile } from './file.js';
import { configSchema } from './schema.js';

const HOURLY_FEED_SECONDS = 3900;

/** Where wallets keep a family's accounts. A key that families share is taken for the first's. */
const USUAL_PATHS = { evm: "m/44'/60'", tron: "m/44'/195'", bitcoin: "m/84'/0'" };
const TEST_CHAIN_PATH = "m/84'/1'";

/** A name that is no plain word may be a value in the wrong place, so it is not shown. */
function describeIssue({ path, message }) {
    const names = path.map((name) => (/^[\w -]{1,20}$/.test(name) ? name : '…'));
    return `${names.join('.') || 'the file'} ${message}`;
}

function checkKey(network, { xpub: key, path }, isLive) {
    const refuse = (problem) => {
        throw configError(`networks.${network}.${problem}`);
    };
    if (isLive && isPublicTestKey(key)) {
        refuse('xpub is a public test key, from which anyone can spend. Live mode needs your own');
    }
    if (isLive && key.isForTestChains) refuse('xpub is for a test network, and MODE is live');
    if (path && !path.endsWith(`/${key.accountNumber}'`)) {
        refuse(`path must end in ${key.accountNumber}', as its key's does`);
    }
}

/** A key tells only the last step of its own path. */
function pathsOf(key, networks) {
    const sharers = Object.entries(networks).filter(
        ([, { xpub }]) => xpub.fingerprint === key.fingerprint,
    );
    const given = new Set(sharers.flatMap(([, { path }]) => path ?? []));
    if (given.size > 1) throw configError('networks that share a key must have the same path');
    const family = Object.keys(USUAL_PATHS).find((each) =>
        sharers.some(([network]) => NETWORKS[network].family === each),
    );
    const parent = key.isForTestChains ? TEST_CHAIN_PATH : USUAL_PATHS[family];
    return { givenPath: [...given][0], usualPath: `${parent}/${key.accountNumber}'` };
}

function completeNetworks({ networks }, isLive) {
    return Object.entries(networks).map(([network, given]) => {
        checkKey(network, given, isLive);
        const {
            node,
            xpub: key,
            ownSenders,
            tokens = isLive ? NETWORKS[network].tokens : {},
        } = given;
        return [network, { node, key, ...pathsOf(key, networks), tokens, ownSenders }];
    });
}

function completeFeeds({ networks, feeds }, isLive) {
    if (!feeds)
        return Object.entries(MAIN_FEEDS).filter(([, { network }]) => isLive && networks[network]);
    return Object.entries(feeds).map(([code, feed]) => {
        if (!networks[feed.network]) {
            throw configError(
                `feeds.${code} is on ${feed.network}, which is not among the networks`,
            );
        }
        const maxAgeSeconds = MAIN_FEEDS[code]?.maxAgeSeconds ?? HOURLY_FEED_SECONDS;
        return [code, { maxAgeSeconds, ...feed }];
    });
}

/**
 * The config file, checked: `{networks: {bsc: {node, key, tokens, ownSenders, …}}, feeds}`.
 * Only live mode gets the main networks' contracts, since the sandbox's chains do not have them.
 */
export async function readConfig({ gatewayConfig, mode }) {
    const { data, error } = await configSchema.safeParseAsync(readConfigFile(gatewayConfig));
    if (error) throw configError(error.issues.slice(0, 5).map(describeIssue).join('; '));
    const isLive = mode === 'live';
    return {
        networks: Object.fromEntries(completeNetworks(data, isLive)),
        feeds: Object.fromEntries(completeFeeds(data, isLive)),
    };
}
