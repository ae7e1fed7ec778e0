import { FlatList, StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { RowSlice } from './Card';
import { Notice } from './Notice';
import { Frame, useScrollProps } from './Screen';
import { Stack } from './Stack';
import { Loaded } from './States';
import { Text } from './Text';

/**
 * A screen that is one paged list. `query` comes from usePages, and `groupOf(row)` may give the
 * heading that a row goes under. `children` stand above the list.
 */
export function ListScreen({ query, renderRow, groupOf = () => '', empty, children, ...frame }) {
    const rows = query.data ?? [];
    const groupAt = (place) => rows[place] && groupOf(rows[place]);
    const loadMore = () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage();
    const hasFailed = query.isFetchNextPageError && !query.isFetchingNextPage;

    function renderItem({ item, index }) {
        const group = groupAt(index);
        const isFirst = groupAt(index - 1) !== group;
        return (
            <>
                {isFirst && group !== '' && (
                    <Text
                        role="heading"
                        variant="label"
                        tone="quiet"
                        style={[styles.group, index > 0 && styles.apart]}
                    >
                        {group}
                    </Text>
                )}
                <RowSlice isFirst={isFirst} isLast={groupAt(index + 1) !== group}>
                    {renderRow(item)}
                </RowSlice>
            </>
        );
    }
    const more = query.hasNextPage && (
        <Stack style={styles.apart}>
            {hasFailed && <Notice>We could not load more. Check your connection.</Notice>}
            <Button
                kind="link"
                label="Show more"
                busy={query.isFetchingNextPage}
                onPress={loadMore}
            />
        </Stack>
    );
    return (
        <Frame {...frame}>
            <FlatList
                {...useScrollProps(query.refetch, frame.tab)}
                data={rows}
                renderItem={renderItem}
                ListHeaderComponent={children && <Stack style={styles.aboveList}>{children}</Stack>}
                ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
                ListFooterComponent={more}
                onEndReached={hasFailed ? undefined : loadMore}
            />
        </Frame>
    );
}

const styles = StyleSheet.create({
    aboveList: { marginBottom: space.lg },
    group: { marginBottom: space.sm },
    apart: { marginTop: space.lg },
});
