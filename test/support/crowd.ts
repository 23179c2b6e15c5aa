import { addCrew, type Crew } from './crew';
import type { TestServer } from './server';
import { openSocket, type TestSocket } from './socket';

export const LISTENERS_PER_HUB = 19;

/** A full hub, all on channel 1. */
export interface Gathering {
  channelId: string;
  talker: TestSocket;
  listeners: TestSocket[];
}

export async function addFullHubs(server: TestServer, count: number): Promise<Crew[]> {
  const names = Array.from({ length: LISTENERS_PER_HUB }, (_, index) => `Steward ${index + 1}`);
  const crews: Crew[] = [];
  while (crews.length < count) crews.push(await addCrew(server, names, { pro: true }));
  return crews;
}

/** Connects a crew all at once, dealt out over the servers. The owner is on the first. */
export async function gather(
  { hub, owner, members }: Crew,
  ...servers: { url: string }[]
): Promise<Gathering> {
  const channelId = hub.channels[0]?.id ?? '';
  const joining = servers.flatMap((server, turn) =>
    [owner, ...members]
      .filter((_, index) => index % servers.length === turn)
      .map(async (person) => {
        const socket = await openSocket(server, person, hub.id);
        await socket.tune(channelId);
        return socket;
      }),
  );
  const [talker, ...listeners] = await Promise.all(joining);
  if (!talker) throw new Error('Give at least one server.');
  return { channelId, talker, listeners };
}
