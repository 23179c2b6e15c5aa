import {
  getPhoto,
  MAX_PHOTO_BYTES,
  PHOTO_TYPE,
  setAvatar,
  uploadPhoto,
} from '@goodcheck/contracts/media';
import { Refusal, type RefusalCode } from '@goodcheck/contracts/refusals';
import { requirePerson } from '../lib/accounts/users';
import { changeAvatar } from '../lib/media/avatar';
import { readPhoto, storePhoto } from '../lib/media/photos';
import { sendRefusal } from '../plugins/refusals';
import type { Router } from '../plugins/router';

/** What Fastify turns away before it has read the body. */
const earlyRefusals: Record<string, [RefusalCode, string]> = {
  FST_ERR_CTP_BODY_TOO_LARGE: ['too_large', 'A photo can be at most 10 MB.'],
  FST_ERR_CTP_INVALID_MEDIA_TYPE: ['unsupported_type', `Send the photo as ${PHOTO_TYPE}.`],
};

export function mediaRoutes({ app, serve, ctx }: Router): void {
  app.addContentTypeParser(PHOTO_TYPE, { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  serve(uploadPhoto, ({ caller, body }) => storePhoto(ctx, caller.userId, body), {
    bodyLimit: MAX_PHOTO_BYTES,
    schema: { consumes: [PHOTO_TYPE] },
    errorHandler(error, request, reply) {
      const early = earlyRefusals[error.code];
      sendRefusal(early ? new Refusal(...early) : error, request, reply);
    },
  });
  serve(
    getPhoto,
    ({ caller, params, query }) => readPhoto(ctx, caller.userId, params.key, query.size),
    {
      schema: { produces: [PHOTO_TYPE] },
      onSend(_, reply, payload, done) {
        if (reply.statusCode === 200) void reply.type(PHOTO_TYPE);
        done(null, payload);
      },
    },
  );
  serve(setAvatar, ({ caller, body }) => changeAvatar(ctx, requirePerson(caller), body.imageKey));
}
