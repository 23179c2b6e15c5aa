import { MAX_PHOTO_SIDE } from '@goodcheck/contracts/media';
import { Refusal } from '@goodcheck/contracts/refusals';
import sharp from 'sharp';

/** Above a phone's largest full-resolution picture that fits in the size limit. */
const MAX_MEGAPIXELS = 120;
const THUMBNAIL_SIDE = 640;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

function damaged(): never {
  throw new Refusal('invalid', 'That photo is damaged and can’t be read.');
}

const fitted = (jpeg: Buffer, side: number, quality: number) =>
  // Cameras write small faults that every viewer passes over.
  sharp(jpeg, { autoOrient: true, failOn: 'truncated' })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);

/** Makes new JPEGs from an upload's pixels alone: upright, in sRGB, and with no metadata. */
export async function recode(upload: unknown) {
  // Checked here, so that no decoder of another format ever reads an upload.
  if (!Buffer.isBuffer(upload) || !JPEG_START.equals(upload.subarray(0, JPEG_START.length))) {
    throw new Refusal('unsupported_type', 'Send the photo as a JPEG.');
  }
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(damaged);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal('too_large', `A photo can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const { data: full, info } = await fitted(upload, MAX_PHOTO_SIDE, 85);
  const { data: thumbnail } = await fitted(full, THUMBNAIL_SIDE, 75);
  return { full, thumbnail, width: info.width, height: info.height };
}
