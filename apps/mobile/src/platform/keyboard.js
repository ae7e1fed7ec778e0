import { useKeyboardState } from 'react-native-keyboard-controller';

export {
    KeyboardAwareScrollView as FormScrollView,
    KeyboardProvider,
} from 'react-native-keyboard-controller';

/** How much of the screen's foot the keyboard covers. The app draws edge to edge, so nothing resizes for it. */
export const useKeyboardHeight = () =>
    useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
