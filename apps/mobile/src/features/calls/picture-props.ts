export interface PictureProps {
  stream: MediaStream;
  label: string;
  mirrored?: boolean;
  /** Cropped to fill its frame, and drawn over any other picture. */
  inset?: boolean;
}
