import { PHOTO_TYPE, uploadPhoto } from '@goodcheck/contracts/media';
import sharp from 'sharp';
import type { Person } from './crew';

export async function upload({ api }: Person, jpeg: Buffer, type = PHOTO_TYPE): Promise<string> {
  const { data } = await api.http.post<{ imageKey: string }>(uploadPhoto.path, jpeg, {
    headers: { 'Content-Type': type },
  });
  return data.imageKey;
}

export const download = async ({ api }: Person, key: string): Promise<Buffer> =>
  (await api.http.get<Buffer>(`/media/${key}`, { responseType: 'arraybuffer' })).data;

/** For each EXIF orientation, the stored corner that is the top left once the photo is upright. */
const topLeftOf = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

/** As a camera stores it, with a place in its tags. Upright, its top left quarter is the white one. */
export function cameraPhoto(width: number, height: number, orientation = 1): Promise<Buffer> {
  const [across, down] = orientation > 4 ? [height, width] : [width, height];
  const area = (share: number, background: string) => ({
    create: { width: across * share, height: down * share, channels: 3 as const, background },
  });
  return sharp(area(1, 'black'))
    .composite([{ input: area(1 / 2, 'white'), gravity: topLeftOf[orientation - 1] }])
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '34/1 3/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** What tests ask of a {@link cameraPhoto} that has come through. */
export async function describePhoto(jpeg: Buffer) {
  const { width, height, exif, xmp } = await sharp(jpeg).metadata();
  const quarters = await sharp(jpeg).resize(2, 2, { fit: 'fill' }).greyscale().raw().toBuffer();
  const upright = [...quarters].every((light, at) => light > 127 === (at === 0));
  return { width, height, upright, tagged: Boolean(exif ?? xmp) };
}
