import { useState } from 'react';
import { keys } from '../../api/keys';
import { useOverview, usePages } from '../../api/queries';

const isFiltered = (filters) => Object.values(filters).some(Boolean);

/** The list for ListScreen. Unfiltered, it begins with the overview's own rows, so it agrees with Home. */
export function useHistory(filters) {
    const overview = useOverview();
    const { transactions: first, nextPage } = overview.data ?? {};
    const [wantsMore, setWantsMore] = useState(false);
    const matches = usePages(keys.transactions(filters), 'transactions', filters, {
        enabled: isFiltered(filters),
    });
    const older = usePages(
        keys.transactions({ nextPage }),
        'transactions',
        {},
        { initialPageParam: nextPage, enabled: wantsMore && Boolean(nextPage) },
    );
    if (isFiltered(filters)) return matches;
    const { error, isError, isFetching, dataUpdatedAt, refetch } = overview;
    return {
        ...{ error, isError, isFetching, dataUpdatedAt, refetch },
        data: first && [...first, ...(older.data ?? [])],
        hasNextPage: older.data ? older.hasNextPage : Boolean(nextPage),
        isFetchingNextPage: older.isFetching,
        isFetchNextPageError: older.isError,
        fetchNextPage: () => (wantsMore ? older.fetchNextPage() : setWantsMore(true)),
    };
}
