export async function jpegPart(uri) {
    return (await fetch(uri)).blob();
}
