import { StyleSheet, useColorScheme } from 'react-native';
import { dark, light } from './colors';

export { MAX_FONT_SCALE, MIN_TOUCH, PRESSED, RAISED, radius, space } from './tokens';
export { FONT_FILES, type } from './type';

export function useColors() {
    return useColorScheme() === 'dark' ? dark : light;
}

/** Turns `(colors) => styles` into a hook that follows light and dark mode. */
export function themedStyles(build) {
    const sheets = new Map(
        [light, dark].map((colors) => [colors, StyleSheet.create(build(colors))]),
    );
    return function useStyles() {
        return sheets.get(useColors());
    };
}
