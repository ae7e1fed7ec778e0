import { Platform } from 'react-native';
import Inter_400Regular from '../../assets/fonts/Inter_400Regular.ttf';
import Inter_500Medium from '../../assets/fonts/Inter_500Medium.ttf';
import Inter_600SemiBold from '../../assets/fonts/Inter_600SemiBold.ttf';
import Inter_700Bold from '../../assets/fonts/Inter_700Bold.ttf';

export const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

// A browser shows text in the system's face while Inter is on its way.
const FALLBACK = Platform.select({ web: ', system-ui, sans-serif', default: '' });

function face(family, size, lineHeight, letterSpacing = 0) {
    return { fontFamily: family + FALLBACK, fontSize: size, lineHeight, letterSpacing };
}

export const type = {
    hero: face('Inter_700Bold', 34, 42, -1),
    display: face('Inter_700Bold', 28, 34, -0.7),
    title: face('Inter_700Bold', 22, 28, -0.4),
    heading: face('Inter_600SemiBold', 17, 24, -0.2),
    strong: face('Inter_600SemiBold', 15, 22, -0.1),
    body: face('Inter_400Regular', 15, 22),
    label: face('Inter_500Medium', 13, 18),
    small: face('Inter_400Regular', 13, 18),
    tiny: face('Inter_500Medium', 11, 16),
    // Inter would draw the x of an address such as 0x12 as a multiplication sign.
    code: {
        fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
        fontSize: 14,
        lineHeight: 22,
    },
};
