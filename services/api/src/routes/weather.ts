import { getRadar, getRadarTile, RADAR_TYPE } from '@goodcheck/contracts/radar';
import {
  acknowledgeAlert,
  listAcks,
  listAlerts,
  listOwnAlerts,
} from '@goodcheck/contracts/weather';
import { createRadar } from '../lib/radar/radar';
import { acknowledge, readAcks } from '../lib/weather/acks';
import { readHubAlerts, readOwnAlerts } from '../lib/weather/alerts';
import type { Router } from '../plugins/router';

export function weatherRoutes({ serve, ctx }: Router): void {
  serve(listAlerts, ({ caller, params }) => readHubAlerts(ctx, caller, params.id));
  serve(listOwnAlerts, ({ caller }) => readOwnAlerts(ctx, caller));
  serve(acknowledgeAlert, ({ caller, params, body }) =>
    acknowledge(ctx, caller, params.id, body?.severity),
  );
  serve(listAcks, ({ caller, params }) => readAcks(ctx, caller, params.eventId));
}

export function radarRoutes({ app, serve, ctx }: Router): void {
  const radar = createRadar(ctx);
  app.addHook('preClose', (done) => {
    radar.close();
    done();
  });

  serve(getRadar, ({ caller, params }) => radar.readLoop(caller, params.id));
  serve(getRadarTile, ({ caller, params }) => radar.readTile(caller, params.id, params.time), {
    schema: { produces: [RADAR_TYPE] },
    onSend(_, reply, payload, done) {
      if (reply.statusCode === 200) void reply.type(RADAR_TYPE);
      done(null, payload);
    },
  });
}
