import type { CallMedia } from '@goodcheck/client/calls/port';

type Kind = 'audio' | 'video';

/** A microphone and a camera that give nothing, and know whether they are open. */
export function createFakeCallMedia() {
  const open = new Set<{ kind: Kind }>();
  const denied = new Set<Kind>();

  const capture: CallMedia['capture'] = ({ video }) => {
    const kind: Kind = video ? 'video' : 'audio';
    if (denied.has(kind)) return Promise.reject(new Error('Permission denied'));
    const track = { kind, stop: (): boolean => open.delete(track) };
    open.add(track);
    const stream = { getTracks: () => [track], getVideoTracks: () => (video ? [track] : []) };
    return Promise.resolve(stream as unknown as MediaStream);
  };

  return {
    capture,
    openSpeaker: () => ({ play: () => undefined, close: () => undefined }),
    denied,
    inUse: () => [...open].map(({ kind }) => kind),
  };
}
