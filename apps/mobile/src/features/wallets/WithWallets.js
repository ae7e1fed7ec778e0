import { useWallets } from '../../api/queries';
import { Loaded, Screen } from '../../components/ui';

/** Renders the screen `children(holdings, query)`, or its loading or error state under the same title. */
export function WithWallets({ children, ...screen }) {
    const query = useWallets();
    if (query.data) return children(query.data, query);
    return (
        <Screen {...screen}>
            <Loaded query={query} />
        </Screen>
    );
}
