import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { space, themedStyles, useColors } from '../../theme';
import { ChevronLeft } from '../icons';
import { Button, IconButton } from './Button';
import { RowSlice } from './Card';
import { Stack } from './Stack';
import { Loaded } from './States';
import { Text } from './Text';

/** A tab's screen has a large title and the tab bar below it. Any other has a way back. */
function Frame({ title, tab, action, footer, onBack, children }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    const goBack = onBack ?? (!tab && navigation.canGoBack() && (() => navigation.goBack()));
    return (
        <View style={[styles.screen, !tab && { paddingBottom: keyboardHeight || insets.bottom }]}>
            <View style={[styles.header, goBack && styles.withBack]}>
                {goBack && <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />}
                <Text
                    role="heading"
                    variant={tab ? 'display' : 'title'}
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.3}
                    style={styles.title}
                >
                    {title}
                </Text>
                {action}
            </View>
            {children}
            {footer && <View style={styles.footer}>{footer}</View>}
        </View>
    );
}

function useScrollProps(onRefresh, tab) {
    const styles = useStyles();
    const { mark } = useColors();
    const [isPulled, setPulled] = useState(false);
    function pull() {
        setPulled(true);
        onRefresh().finally(() => setPulled(false));
    }
    return {
        keyboardShouldPersistTaps: 'handled',
        contentContainerStyle: [styles.content, tab && styles.aboveTabs],
        refreshControl: onRefresh && (
            <RefreshControl
                refreshing={isPulled}
                onRefresh={pull}
                colors={[mark]}
                tintColor={mark}
            />
        ),
    };
}

export function Screen({ onRefresh, scrollProps, children, ...frame }) {
    return (
        <Frame {...frame}>
            <ScrollView tabIndex={0} {...useScrollProps(onRefresh, frame.tab)} {...scrollProps}>
                <Stack gap="lg" style={useStyles().grow}>
                    {children}
                </Stack>
            </ScrollView>
        </Frame>
    );
}

/** A screen that is one paged list. `query` comes from usePages. `children` stand above the list. */
export function ListScreen({ query, renderRow, empty, children, ...frame }) {
    const styles = useStyles();
    const rows = query.data ?? [];
    const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
    return (
        <Frame {...frame}>
            <FlatList
                {...useScrollProps(query.refetch, frame.tab)}
                data={rows}
                renderItem={({ item, index }) => (
                    <RowSlice isFirst={index === 0} isLast={index === rows.length - 1}>
                        {renderRow(item)}
                    </RowSlice>
                )}
                ListHeaderComponent={children && <Stack style={styles.aboveList}>{children}</Stack>}
                ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
                ListFooterComponent={
                    query.hasNextPage && (
                        <Button
                            kind="link"
                            label="Show more"
                            busy={query.isFetchingNextPage}
                            onPress={loadMore}
                        />
                    )
                }
                onEndReached={loadMore}
            />
        </Frame>
    );
}

const useStyles = themedStyles((colors) => ({
    screen: { flex: 1, backgroundColor: colors.page },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 60,
        paddingHorizontal: space.xl,
        paddingTop: space.xs,
    },
    withBack: { paddingLeft: space.xs },
    title: { flex: 1 },
    content: { flexGrow: 1, padding: space.xl, paddingTop: space.xs },
    aboveTabs: { paddingBottom: space.xxl + space.sm },
    grow: { flexGrow: 1 },
    aboveList: { marginBottom: space.lg },
    footer: {
        gap: space.sm,
        paddingHorizontal: space.xl,
        paddingVertical: space.md,
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
}));
