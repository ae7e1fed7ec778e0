import { useEffect, useState } from 'react';
import { Dimensions, Keyboard, Platform } from 'react-native';

const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** How much of the screen's foot the keyboard covers. The app draws edge to edge, so nothing resizes for it. */
export function useKeyboardHeight() {
    const [height, setHeight] = useState(0);
    useEffect(() => {
        const listeners = [
            Keyboard.addListener(`keyboard${WHEN}Show`, ({ endCoordinates }) =>
                setHeight(
                    Math.max(
                        Dimensions.get('screen').height - endCoordinates.screenY,
                        endCoordinates.height,
                    ),
                ),
            ),
            Keyboard.addListener(`keyboard${WHEN}Hide`, () => setHeight(0)),
        ];
        return () => listeners.forEach((listener) => listener.remove());
    }, []);
    return height;
}
