import { findRow } from '@crypto-naira/service/db/findRow';
import { found, invalidField } from '@crypto-naira/shared/refusal';
import { readableSize } from '@crypto-naira/shared/schemas/support';
import { Mutex } from 'async-mutex';

const MAX_PIXELS = 64_000_000;
const MAX_DECODED_BYTES = 4 * MAX_PIXELS;
const READERS = ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`);

// One at a time bounds the memory, and leaves Node's other threads free to check passwords.
const turn = new Mutex();

// Loaded on first use: most processes never see an image, and it is slow to load.
let loading;
async function loadSharp() {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    sharp.concurrency(1);
    sharp.block({ operation: ['VipsForeignLoad'] });
    sharp.unblock({ operation: READERS });
    return sharp;
}

function unreadable() {
    throw invalidField('image', 'Attach a whole JPEG, PNG or WebP picture of up to 64 megapixels.');
}

/** An upright JPEG with none of the upload's metadata, and so no location. */
export async function cleanImage(bytes) {
    const sharp = await (loading ??= loadSharp());
    if (bytes.length === 0) unreadable();
    const image = sharp(bytes, { limitInputPixels: MAX_PIXELS });
    const { autoOrient: size, channels, depth } = await image.metadata().catch(unreadable);
    if (size.width * size.height * channels * (depth === 'uchar' ? 1 : 2) > MAX_DECODED_BYTES)
        throw invalidField(
            'image',
            'That picture would take over 256 MB to open. Attach a smaller one.',
        );
    const jpeg = image
        .autoOrient()
        .resize(readableSize(size))
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .timeout({ seconds: 5 });
    return turn.runExclusive(() => jpeg.toBuffer()).catch(unreadable);
}

export async function sendImage(db, res, where, table = 'images') {
    const image = await findRow(db, table, where);
    const { jpeg } = found(image, 'image');
    res.setHeader('Content-Type', 'image/jpeg').end(jpeg);
}
