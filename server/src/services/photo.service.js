import pLimit from 'p-limit';
import sharp from 'sharp';
import { InvalidFieldError } from '../errors.js';

const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MAX_OUTPUT_SIDE_PIXELS = 1600;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];

// sharp shares the libuv thread pool with password hashing and routing.
const limitConcurrency = pLimit(1);

async function encodeJpeg(upload) {
  const image = sharp(upload, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true });
  const { format } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw new Error(`Format is ${format}`);
  }
  return image
    .resize(MAX_OUTPUT_SIDE_PIXELS, MAX_OUTPUT_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 78 })
    .toBuffer();
}

/** Returns the `upload` buffer as an upright JPEG without metadata. Its type is read from its content. */
export async function reencodePhoto(upload) {
  try {
    return await limitConcurrency(encodeJpeg, upload);
  } catch (error) {
    throw new InvalidFieldError(
      'photo',
      'invalid_photo',
      `photo must be a JPEG, PNG or WebP image of at most ${MAX_INPUT_PIXEL_COUNT} pixels: ${error.message}`,
    );
  }
}
