import { Pressable, StyleSheet } from 'react-native';
import { buzz } from '../../platform/haptics';
import { MIN_TOUCH, PRESSED } from '../../theme';
import { isSecondTap } from './secondTap';

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. One that `repeats` takes both taps of a double tap. */
export function Touchable({ onPress, disabled, repeats, style, ...props }) {
    function press(event) {
        if (isSecondTap(event) && !repeats) return;
        buzz('tap');
        onPress();
    }
    return (
        <Pressable
            role="button"
            disabled={Boolean(disabled)}
            onPress={press}
            style={({ pressed }) => [
                styles.target,
                style,
                pressed && PRESSED,
                disabled && styles.disabled,
            ]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    target: { minHeight: MIN_TOUCH, minWidth: MIN_TOUCH, justifyContent: 'center' },
    disabled: { opacity: 0.45 },
});
