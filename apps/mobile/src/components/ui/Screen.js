import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScrollView, useKeyboardHeight } from '../../platform/keyboard';
import { space, themedStyles, useColors } from '../../theme';
import { ChevronLeft } from '../icons';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

const LEAVING = ['GO_BACK', 'POP'];
/** A focused field is kept this far above the keyboard, which leaves room for the footer. */
const ABOVE_KEYBOARD = 130;

/**
 * A tab's screen has a large title and the tab bar below it. Any other has a way back. With `onBack`,
 * the phone's own Back also goes one step back, and not out of the screen.
 */
export function Frame({ title, tab, action, footer, onBack, children }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    usePreventRemove(Boolean(onBack), ({ data: { action } }) =>
        LEAVING.includes(action.type) ? onBack() : navigation.dispatch(action),
    );
    const goBack = onBack ?? (!tab && navigation.canGoBack() && (() => navigation.goBack()));
    return (
        <View style={[styles.screen, !tab && { paddingBottom: keyboardHeight || insets.bottom }]}>
            <View style={[styles.header, goBack && styles.withBack]}>
                {goBack && <IconButton label="Back" repeats icon={ChevronLeft} onPress={goBack} />}
                <Text
                    role="heading"
                    variant={tab ? 'display' : 'title'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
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

export function useScrollProps(onRefresh, tab) {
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
            <FormScrollView
                tabIndex={0}
                bottomOffset={ABOVE_KEYBOARD}
                {...useScrollProps(onRefresh, frame.tab)}
                {...scrollProps}
            >
                <Stack gap="lg" style={useStyles().grow}>
                    {children}
                </Stack>
            </FormScrollView>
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
    footer: {
        gap: space.sm,
        paddingHorizontal: space.xl,
        paddingVertical: space.md,
        borderTopWidth: 1,
        borderColor: colors.line,
        backgroundColor: colors.card,
    },
}));
