import { randomUUID } from 'node:crypto';
import type { Context } from '@goodcheck/api/context';
import { readRoster } from '@goodcheck/api/lib/hubs/roster';
import { storePhoto } from '@goodcheck/api/lib/media/photos';
import { postMessage } from '@goodcheck/api/lib/messages/post';
import { setReaction } from '@goodcheck/api/lib/messages/reactions';
import { findMentions } from '@goodcheck/client/messages/mentions';
import sharp from 'sharp';

interface Line {
  from: string;
  /** A channel or a person. */
  to: string;
  text: string;
  drawing?: string;
  likedBy?: string[];
}

const floorPlan = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" fill="none" stroke-width="8">
  <rect width="1200" height="800" fill="#F5F0E6"/>
  <path d="M0 170Q300 110 600 170T1200 170V0H0Z" fill="#8CC4FF"/>
  <path d="M520 140V380H680V140" fill="#DCCDB0" stroke="#171D25"/>
  <path d="M180 620H1020M180 680H1020" stroke="#171D25"/>
  <path d="M200 650H1020" stroke="#171D25" stroke-width="90" stroke-dasharray="8 72"/>
  <path d="M420 620L520 250M420 620L760 380" stroke="#852B06" stroke-dasharray="20 16"/>
  <rect x="350" y="600" width="140" height="100" rx="20" fill="#FFA26B" stroke="#171D25"/>
  <path d="M570 270L630 330M630 270L570 330" stroke="#91130F" stroke-width="14"/>
</svg>`;

const script: Line[] = [
  {
    from: 'First AD',
    to: 'Production',
    text: 'Morning, all. We start on the pier with sc.24B. Sides: https://example.com/sides',
    likedBy: ['Key Grip', 'First AC', 'Set Medic'],
  },
  {
    from: 'Set Medic',
    to: 'Production',
    text: 'I’m at gate 4 with water and sunscreen. The planks are slick, so walk.',
    likedBy: ['First AD'],
  },
  { from: 'Key Grip', to: 'Grip', text: 'Two more C-stands and six sandbags to the pier, please.' },
  {
    from: 'First AC',
    to: 'Camera',
    text: 'B cam is on the 50. Card swap after this take.',
    likedBy: ['First AD', 'Key Grip'],
  },
  {
    from: 'Key Grip',
    to: 'Camera',
    text: '@First AC track is down for 24B. Need marks before we lose the light.',
    drawing: floorPlan,
  },
  {
    from: 'First AC',
    to: 'Camera',
    text: 'Copy. Flying in with fresh batteries. @First AD five minutes.',
  },
  {
    from: 'Set Medic',
    to: 'First AD',
    text: 'Got a minute at lunch? It’s about tomorrow’s water work.',
  },
];

export async function seedConversations(ctx: Context, hubId: string): Promise<void> {
  const { members, channels } = await readRoster(ctx.db, hubId);
  const idOf = (role: string) =>
    members.find(({ displayName }) => displayName === role)?.userId ?? '';
  for (const { from, to, text, drawing, likedBy = [] } of script) {
    const channel = channels.find(({ name }) => name === to);
    const jpeg = drawing ? await sharp(Buffer.from(drawing)).jpeg().toBuffer() : undefined;
    const { message } = await postMessage(ctx, idOf(from), hubId, {
      ...(channel ? { channelId: channel.id } : { toUserId: idOf(to) }),
      ...(jpeg && (await storePhoto(ctx, idOf(from), jpeg))),
      clientId: randomUUID(),
      text,
      mentions: findMentions(text, members).map(({ userId }) => userId),
    });
    for (const role of likedBy)
      await setReaction(ctx, idOf(role), { id: message.id, emoji: '👍' }, true);
  }
}
