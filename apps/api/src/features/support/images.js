import { findRow } from '@crypto-naira/service/db/findRow';
import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { MAX_IMAGE_BYTES } from '@crypto-naira/shared/schemas/support';
import multer from 'multer';
import { found } from '../../refusals.js';

const MAX_PIXELS = 64_000_000;
const LONGEST_SIDE = 2000;
const READERS = ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`);

const upload = multer({
    limits: { fileSize: MAX_IMAGE_BYTES + 1, files: 1, fields: 4, fieldSize: 64 * 1024 },
}).single('image');

/** Middleware: reads a multipart body into `req.body` and its `image` into `req.file`. */
export function readUpload(req, res, next) {
    upload(req, res, (error) => {
        if (error?.code === 'LIMIT_FILE_SIZE' || req.file?.size > MAX_IMAGE_BYTES) {
            const message = 'That image is larger than 10 MB.';
            return next(new Refusal('TOO_LARGE', message, { fields: { image: message } }));
        }
        next(error && invalidField('image', 'Attach one image, in a part named image.'));
    });
}

// Loaded on first use: most processes never see an image, and it is slow to load.
let loading;
async function loadSharp() {
    const { default: sharp } = await import('sharp');
    sharp.cache(false);
    sharp.block({ operation: ['VipsForeignLoad'] });
    sharp.unblock({ operation: READERS });
    return sharp;
}

/** An upright JPEG with none of the upload's metadata, and so no location. */
export async function cleanImage(bytes) {
    const sharp = await (loading ??= loadSharp());
    try {
        return await sharp(bytes, { limitInputPixels: MAX_PIXELS })
            .autoOrient()
            .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
            .flatten({ background: 'white' })
            .jpeg({ quality: 82 })
            .toBuffer();
    } catch {
        throw invalidField(
            'image',
            'Attach a whole JPEG, PNG or WebP picture of up to 64 megapixels.',
        );
    }
}

export async function sendImage(db, res, where) {
    const image = await findRow(db, 'images', where);
    const { jpeg } = found(image, 'image');
    res.type('jpeg').send(jpeg);
}
