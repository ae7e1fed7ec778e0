import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

const LONGEST_SIDE = 1600;

async function shrink({ uri, width, height }) {
    const image = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > LONGEST_SIDE)
        image.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
    const saved = await (
        await image.renderAsync()
    ).saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
    return saved.uri;
}

/** Asks for permission and a photo. Gives the shrunken photo's address, or null if none was chosen. */
export async function choosePhoto() {
    if (!(await requestMediaLibraryPermissionsAsync()).granted) {
        throw new Error(
            'We may not open your photos. You can allow it in Settings, or send text alone.',
        );
    }
    try {
        const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
        return canceled ? null : await shrink(assets[0]);
    } catch {
        throw new Error('That file is not a photo that we can read. Choose another.');
    }
}
