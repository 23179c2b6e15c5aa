import { z } from 'zod';
import { user } from './accounts';
import { endpoint } from './endpoint';
import { id } from './fields';

export const PHOTO_TYPE = 'image/jpeg';
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
/** The long side of a stored photo, in pixels. */
export const MAX_PHOTO_SIDE = 2048;

const photoSize = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSize>;

const jpeg = z.unknown().meta({ type: 'string', contentMediaType: PHOTO_TYPE });

export const uploadPhoto = endpoint({
  method: 'POST',
  path: '/media',
  summary: 'Upload a JPEG, to attach to a message or to use as a profile picture',
  body: jpeg,
  response: z.object({ imageKey: id }),
});

export const getPhoto = endpoint({
  method: 'GET',
  path: '/media/:key',
  summary: 'A photo, for its uploader and for those who can see where it is used',
  params: z.object({ key: id }),
  query: z.object({ size: photoSize.default('full') }),
  response: jpeg,
});

export const setAvatar = endpoint({
  method: 'PUT',
  path: '/me/avatar',
  summary: 'Use an upload as the profile picture, or null for none',
  body: z.object({ imageKey: id.nullable() }),
  response: user,
});
