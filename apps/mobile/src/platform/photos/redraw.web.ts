import { PHOTO_TYPE } from '@goodcheck/contracts/media';
import { fit, JPEG_QUALITY } from './fit';
import type { PickedPhoto } from './port';

/** The browser decodes the picture and turns it upright. A canvas keeps only its pixels. */
export async function redraw(source: string): Promise<PickedPhoto> {
  const upright = await createImageBitmap(await (await fetch(source)).blob());
  const { width, height } = fit(upright);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The canvas has no 2D context');
  // JPEG has no transparency, which would otherwise come out black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, width, height);
  upright.close();
  const blob = await canvas.convertToBlob({ type: PHOTO_TYPE, quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(blob), width, height, jpeg: await blob.arrayBuffer() };
}
