/** A local photo as FormData takes it. */
export async function photoPart({ uri, format }) {
    return { uri, name: `photo.${format}`, type: `image/${format}` };
}
