import { MAX_PHOTO_SIDE } from '@goodcheck/contracts/media';

export const JPEG_QUALITY = 0.85;

interface Size {
  width: number;
  height: number;
}

/** The size at which a picture is sent. A small one is never enlarged. */
export function fit({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  const scaled = (side: number) => Math.max(1, Math.round(side * scale));
  return { width: scaled(width), height: scaled(height) };
}
