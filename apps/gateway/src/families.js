import { NETWORKS } from './mainNetworks.js';

/** A network's `{createChain, keyOf}`. Libraries for chains that are not served stay unloaded. */
export const loadFamily = (network) => import(`./chains/${NETWORKS[network].family}/index.js`);
