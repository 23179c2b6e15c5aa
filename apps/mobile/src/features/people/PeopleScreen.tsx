import type { Member } from '@goodcheck/contracts/members';
import { isAdmin } from '@goodcheck/rules/access';
import { MINUTE } from '@goodcheck/rules/clock';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Banner, Button, Card, EmptyState, Section } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { TabPage } from '../../shell/TabPage';
import { useNow } from '../../shell/use-now';
import { NoCallsBanner } from '../calls/CallButton';
import { BusySwitch } from './BusySwitch';
import { byName } from './by-name';
import { PersonRow } from './PersonRow';

export function PeopleScreen() {
  const { presence, link } = useStation();
  const { members, role } = useHub();
  const navigation = useNavigation();
  const everyone = useStore(presence.state);
  const { busy } = useStore(presence.choice);
  const cloud = useStore(link.state).mode === 'cloud';
  const now = useNow(MINUTE / 2);

  const isHere = ({ userId }: Member) => (everyone[userId]?.state ?? 'offline') !== 'offline';
  const crew = byName(members);
  const groups = [
    { title: cloud ? 'On the radio' : 'In reach', people: crew.filter(isHere) },
    { title: cloud ? 'Offline' : 'Out of reach', people: crew.filter((one) => !isHere(one)) },
  ].filter(({ people }) => people.length > 0);

  return (
    <TabPage title="People" actions={<BusySwitch />}>
      <NoCallsBanner />
      {busy && cloud && (
        <Banner
          tone="warning"
          icon="remove-circle"
          text="Calls to you are declined. The radio plays on."
        />
      )}
      {groups.map(({ title, people }) => (
        <Section key={title} title={`${title} · ${people.length}`}>
          <Card rows role="list">
            {people.map((member) => (
              <PersonRow
                key={member.userId}
                member={member}
                presence={everyone[member.userId]}
                now={now}
              />
            ))}
          </Card>
        </Section>
      ))}
      {members.length === 1 && isAdmin(role) && (
        <EmptyState
          icon="people-outline"
          title="Only you so far"
          text="Your crew shows up here as they join."
        >
          <Button label="Invite crew" onPress={() => navigation.navigate('Invite')} />
        </EmptyState>
      )}
    </TabPage>
  );
}
