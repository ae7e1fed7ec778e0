import { createContext, useContext } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { radius, space, themedStyles, type, useColors } from '../../theme';
import { forgetTap } from './secondTap';

// A PIN must never be filled from an SMS or offered to a password manager.
const NO_AUTOFILL = { autoComplete: 'off', textContentType: 'none', importantForAutofill: 'no' };

/** False while a sheet is opening: Android raises no keyboard for a field in a dialog that has not yet shown. */
export const CanFocus = createContext(true);

/** Boxes for a 6-digit code or, with `pin`, for a hidden 4-digit PIN. */
export function DigitsInput({ label, pin, ...props }) {
    const styles = useStyles();
    const canFocus = useContext(CanFocus);
    return (
        <OtpInput
            key={canFocus}
            autoFocus={canFocus}
            onTextChange={forgetTap}
            numberOfDigits={pin ? 4 : 6}
            type="numeric"
            hideStick
            secureTextEntry={pin}
            focusColor={useColors().mark}
            textInputProps={{ 'aria-label': label, ...(pin && NO_AUTOFILL) }}
            textProps={{ allowFontScaling: false }}
            theme={{
                containerStyle: styles.boxes,
                pinCodeContainerStyle: styles.box,
                focusedPinCodeContainerStyle: styles.focused,
                pinCodeTextStyle: styles.digit,
            }}
            {...props}
        />
    );
}

const useStyles = themedStyles((colors) => ({
    boxes: { justifyContent: 'center', gap: space.sm },
    box: {
        flex: 1,
        maxWidth: 56,
        height: 56,
        borderRadius: radius.sm,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
    focused: { borderWidth: 2 },
    digit: { ...type.title, color: colors.text },
}));
