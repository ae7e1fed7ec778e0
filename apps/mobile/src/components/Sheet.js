import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../platform/keyboard';
import { radius, space, themedStyles } from '../theme';
import { X } from './icons';
import { CanFocus, IconButton, Inline, Stack, Text } from './ui';
import { isSecondTap } from './ui/secondTap';

// Kept out of the kit's index, so that the signed-out screens load without the gesture libraries.

const OPENING = { duration: 220 };

// A browser would scroll the sheet's container to a field that takes focus as it slides in.
const CONTAINER = Platform.select({ web: { overflowX: 'clip', overflowY: 'clip' } });

function Grip() {
    const styles = useStyles();
    return (
        <View style={styles.gripArea}>
            <View style={styles.grip} />
        </View>
    );
}

function Backing({ style }) {
    return <View style={[style, useStyles().backing]} />;
}

/** A bottom sheet, open for as long as it is rendered. Without `onClose` it cannot be dismissed. */
export function Sheet({ title, tall, onClose, children }) {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardHeight();
    const scroller = useRef(null);
    const [isShown, setShown] = useState(false);
    const dismiss = () => onClose?.();
    // On a small phone the keyboard leaves too little room, and a short sheet's field is at its foot.
    const showField = () => keyboardHeight > 0 && !tall && scroller.current?.scrollToEnd();
    return (
        <Modal
            aria-label={title}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            onRequestClose={dismiss}
            onShow={() => setShown(true)}
        >
            <GestureHandlerRootView style={styles.scrim}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    style={StyleSheet.absoluteFill}
                    onPress={(event) => isSecondTap(event) || dismiss()}
                />
                <BottomSheet
                    animationConfigs={OPENING}
                    containerStyle={CONTAINER}
                    accessible={false}
                    accessibilityRole={null}
                    accessibilityLabel={null}
                    enableDynamicSizing={!tall}
                    snapPoints={tall ? ['90%'] : undefined}
                    enablePanDownToClose={Boolean(onClose)}
                    enableContentPanningGesture={false}
                    topInset={insets.top + space.sm}
                    handleComponent={Grip}
                    backgroundComponent={Backing}
                    onClose={dismiss}
                >
                    <BottomSheetScrollView
                        ref={scroller}
                        keyboardShouldPersistTaps="handled"
                        onContentSizeChange={showField}
                    >
                        <Stack
                            style={[
                                styles.content,
                                { paddingBottom: space.xl + (keyboardHeight || insets.bottom) },
                            ]}
                        >
                            <Inline>
                                <Text role="heading" variant="heading" style={styles.title}>
                                    {title}
                                </Text>
                                <IconButton
                                    label="Close"
                                    icon={X}
                                    disabled={!onClose}
                                    onPress={dismiss}
                                />
                            </Inline>
                            <CanFocus value={isShown}>{children}</CanFocus>
                        </Stack>
                    </BottomSheetScrollView>
                </BottomSheet>
            </GestureHandlerRootView>
        </Modal>
    );
}

const useStyles = themedStyles((colors) => ({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    backing: {
        backgroundColor: colors.card,
        borderTopLeftRadius: radius.lg,
        borderTopRightRadius: radius.lg,
    },
    gripArea: { alignItems: 'center', paddingVertical: space.sm },
    grip: { width: 40, height: 4, borderRadius: radius.round, backgroundColor: colors.outline },
    content: { paddingHorizontal: space.xl },
    title: { flex: 1 },
}));
