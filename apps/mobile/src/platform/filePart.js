/** A local JPEG as FormData takes it. */
export async function jpegPart(uri) {
    return { uri, name: 'photo.jpg', type: 'image/jpeg' };
}
