import { DEFAULT_PAIRS, ROUTES } from '../protocol.js';
import { checkOnePerOwner } from './owners.js';
import { Fault, Skip, demand } from './verdicts.js';

export function chainChecks({ probe }) {
    return {
        async 'lists its networks'() {
            const listed = await probe.find(ROUTES.networks);
            if (!listed) throw new Skip('optional, so it is taken to watch the six usual pairs');
            demand(listed.pairs.length > 0, 'the list is empty');
            return listed.pairs
                .map(({ assetCode, network }) => `${assetCode} on ${network}`)
                .join(', ');
        },
        async 'gives each owner one address of their own'() {
            const { pairs = DEFAULT_PAIRS } = (await probe.find(ROUTES.networks)) ?? {};
            const networks = [...new Set(pairs.map(({ network }) => network))];
            if (networks.length === 0) throw new Skip('it lists no network');
            for (const network of networks) {
                await checkOnePerOwner(probe, ROUTES.address, { network }, 'address').catch(
                    (error) => {
                        throw error instanceof Fault
                            ? new Fault(`on ${network}, ${error.message}`)
                            : error;
                    },
                );
            }
            return networks.join(', ');
        },
    };
}
