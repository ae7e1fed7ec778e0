// Writes the app's copies of Inter, cut to the letters that it needs. A phone draws any other in its own face.
import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './expo.js';

const SOURCE = join(ROOT, 'node_modules/@expo-google-fonts/inter');
const TARGET = join(ROOT, 'apps/mobile/assets/fonts');

const range = (first, last) =>
    String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, place) => first + place));

const LATIN = range(0x20, 0x7e) + range(0xa0, 0xff);
const NIGERIAN = 'ẹọṣịụṅńǹḿāēīōūǎěǐǒǔɓɗƙƴʼ\u0300\u0301\u0302\u0303\u0304\u0307\u030c\u0323';
const SIGNS = '₦€‐–—−‘’“”•…↑↓';

mkdirSync(TARGET, { recursive: true });
copyFileSync(join(SOURCE, 'LICENSE_FONT'), join(TARGET, 'LICENSE'));
for (const weight of ['400Regular', '500Medium', '600SemiBold', '700Bold']) {
    const name = `Inter_${weight}.ttf`;
    const letters = LATIN + NIGERIAN + NIGERIAN.toUpperCase() + SIGNS;
    writeFileSync(
        join(TARGET, name),
        await subsetFont(readFileSync(join(SOURCE, weight, name)), letters),
    );
}
