export async function photoPart({ uri }) {
    return (await fetch(uri)).blob();
}
