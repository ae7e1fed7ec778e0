import { useEffect, useState } from 'react';
import { useOverview } from '../api/queries';
import { formatMoment } from '../platform/moments';
import { useIsOnline } from '../stores/connection';
import { Text } from './ui';

const STARTED_AT = Date.now();
/** A refresh that takes longer than this is no longer a flicker. */
const SLOW_MS = 1500;

function useIsSlow(isFetching) {
    const [isSlow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(setSlow, isFetching ? SLOW_MS : 0, isFetching);
        return () => clearTimeout(timer);
    }, [isFetching]);
    return isSlow;
}

/** Says how old a query's data is, whenever it may not be current. */
export function LastUpdated({ query }) {
    const isOnline = useIsOnline();
    const isSlow = useIsSlow(query.isFetching);
    const isCurrent = isOnline && !query.isError && !isSlow && query.dataUpdatedAt >= STARTED_AT;
    if (!query.data || isCurrent) return null;
    return (
        <Text variant="small" tone="quiet">
            Last updated {formatMoment(query.dataUpdatedAt)}
        </Text>
    );
}

/** For all that comes from the overview. */
export function OverviewAge() {
    return <LastUpdated query={useOverview()} />;
}
