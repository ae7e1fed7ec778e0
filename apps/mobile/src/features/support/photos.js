import { readableSize } from '@crypto-naira/shared/schemas/support';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { api } from '../../api/client';
import { photoPart } from '../../platform/filePart';

async function shrink({ uri, width, height, mimeType }) {
    const image = ImageManipulator.manipulate(uri);
    image.resize({ width: readableSize({ width, height }).width });
    // As a JPEG, what is transparent would turn black.
    const format = /png|webp|gif/.test(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;
    const saved = await (await image.renderAsync()).saveAsync({ format, compress: 0.8 });
    return { uri: saved.uri, format };
}

/** Gives a shrunken `{uri, format}`, or null if none was chosen. The system's picker needs no permission. */
export async function choosePhoto() {
    try {
        const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
        return canceled ? null : await shrink(assets[0]);
    } catch {
        throw new Error('We could not open that photo. Choose another.');
    }
}

export async function postWithPhoto(path, { photo, ...fields }, headers) {
    if (!photo) return api.post(path, fields, { headers });
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value ?? '');
    form.append('image', await photoPart(photo));
    return api.post(path, form, {
        timeout: 60_000,
        headers: { ...headers, 'Content-Type': 'multipart/form-data' },
    });
}
