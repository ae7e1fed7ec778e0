import { formatMoment } from '../platform/moments';
import { useIsOnline } from '../stores/connection';
import { Text } from './ui';

/** Says how old a query's data is, whenever it could not be refreshed. */
export function LastUpdated({ query }) {
    const isOnline = useIsOnline();
    if (!query.data || (isOnline && !query.isError)) return null;
    return (
        <Text variant="small" tone="quiet">
            Last updated {formatMoment(query.dataUpdatedAt)}
        </Text>
    );
}
