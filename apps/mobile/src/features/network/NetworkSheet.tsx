import type { Member } from '@goodcheck/contracts/members';
import { useStore } from 'zustand';
import { Banner, Card, Icon, Row, Section, Sheet } from '../../design-system';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { Avatar } from '../people/Avatar';
import { modeLooks } from './looks';
import { useNetwork } from './use-network';

const meanings = {
  cloud: 'Connected to the server.',
  local: 'Talk and messages cross this Wi-Fi. Calls and weather wait.',
  offline: 'Trying to reconnect. Messages are kept until then.',
};

const advice = {
  noPass: 'Local mode needs this device to have been online, on this hub, in the past week.',
  browser:
    'A browser needs the server to find the crew. It keeps them for as long as this page stays open.',
  noWifi: 'Join the crew’s Wi-Fi or hotspot to talk with no internet.',
  alone:
    'Nobody is in reach. Check that the crew is on this Wi-Fi. If it keeps devices apart, use one phone as a hotspot.',
};

function useAdvice(): string | undefined {
  const { mode, alone } = useNetwork();
  const { lan } = usePlatform();
  const hasPass = useStore(useStation().peers.state, ({ roster }) => roster !== undefined);
  if (mode !== 'offline') return alone ? advice.alone : undefined;
  if (!hasPass) return advice.noPass;
  return lan ? advice.noWifi : advice.browser;
}

const routes = {
  local: 'On this Wi-Fi',
  cloud: 'Through the server',
};

/** Who would hear this device, and by which way. */
export function NetworkSheet({ onClose }: { onClose: () => void }) {
  const { peers, presence, userId } = useStation();
  const hub = useHub();
  const { mode, inReach } = useNetwork();
  const hint = useAdvice();
  const present = useStore(presence.state);
  // Peers may have brought a newer list than the server last gave.
  const { members } = useStore(peers.state, ({ roster }) => roster) ?? hub;

  function routeTo(member: Member): keyof typeof routes | undefined {
    if (inReach.includes(member.userId)) return 'local';
    return (present[member.userId]?.state ?? 'offline') === 'offline' ? undefined : 'cloud';
  }

  function list(title: string, reached: boolean) {
    const listed = members.filter(
      (member) => member.userId !== userId && Boolean(routeTo(member)) === reached,
    );
    if (listed.length === 0) return null;
    return (
      <Section title={`${title} · ${listed.length}`}>
        <Card rows tabIndex={0}>
          {listed.map((member) => {
            const route = routeTo(member);
            const look = route && modeLooks[route];
            return (
              <Row
                key={member.userId}
                leading={<Avatar person={member} />}
                title={member.displayName}
                colour={route ? undefined : 'quiet'}
                detail={route && routes[route]}
                trailing={look && <Icon name={look.icon} colour={look.colour} size={20} />}
              />
            );
          })}
        </Card>
      </Section>
    );
  }

  const { label, icon, colour } = modeLooks[mode];
  return (
    <Sheet title="Network" onClose={onClose}>
      <Card rows>
        <Row icon={icon} colour={colour} title={label} detail={meanings[mode]} />
      </Card>
      {hint && <Banner tone="warning" text={hint} />}
      {list('In reach', true)}
      {list('Out of reach', false)}
    </Sheet>
  );
}
