import { finished } from 'node:stream';
import { SECOND } from '@crypto-naira/service/time';
import { Refusal, invalidField } from '@crypto-naira/shared/refusal';
import { MAX_IMAGE_BYTES } from '@crypto-naira/shared/schemas/support';
import express from 'express';
import multer from 'multer';
import { tooMany } from '../../db/throttles.js';

/** Each upload is held in memory until its turn to be decoded. */
const UPLOADS_AT_ONCE = 24;
const UPLOADS_PER_USER = 4;

const readJson = express.json({ limit: '64kb' });

// A field named a[4294967294] would otherwise make an array that long.
const readForm = multer({
    limits: {
        fileSize: MAX_IMAGE_BYTES + 1,
        files: 1,
        fields: 4,
        parts: 6,
        fieldSize: 64 * 1024,
        fieldNameSize: 64,
        fieldNestingDepth: 0,
        fieldArrayIndexLimit: 0,
    },
}).single('image');

const uploaders = [];

function takeSlot({ auth: { userId } }, res) {
    const own = uploaders.filter((id) => id === userId).length;
    if (own >= UPLOADS_PER_USER || uploaders.length >= UPLOADS_AT_ONCE) return false;
    uploaders.push(userId);
    finished(res, () => uploaders.splice(uploaders.indexOf(userId), 1));
    return true;
}

/** Middleware: reads a JSON or multipart body into `req.body`, and its `image` into `req.file`. */
export function readUpload(req, res, next) {
    if (!/^multipart\//i.test(req.headers['content-type'])) return readJson(req, res, next);
    if (!takeSlot(req, res))
        return next(
            tooMany('Too many pictures are being sent at once. Try again in a moment.', {
                msBeforeNext: 5 * SECOND,
            }),
        );
    readForm(req, res, (error) => {
        if (error?.code === 'LIMIT_FILE_SIZE' || req.file?.size > MAX_IMAGE_BYTES) {
            const message = 'That image is larger than 10 MB.';
            return next(new Refusal('TOO_LARGE', message, { fields: { image: message } }));
        }
        next(
            error &&
                invalidField(
                    'image',
                    'Send up to 4 plain fields, and one image in a part named image.',
                ),
        );
    });
}
