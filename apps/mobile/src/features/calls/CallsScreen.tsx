import { listCalls, type Call } from '@goodcheck/contracts/calls';
import { MINUTE } from '@goodcheck/rules/clock';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button, Card, EmptyState, Section } from '../../design-system';
import { usePlatform, useStation } from '../../shell/context';
import { Loaded } from '../../shell/Loaded';
import { TabPage } from '../../shell/TabPage';
import { useEndpoint } from '../../shell/use-endpoint';
import { useNow } from '../../shell/use-now';
import { dayName } from '../../shell/words';
import { NotificationsBanner } from '../phone/NotificationsBanner';
import { NoCallsBanner } from './CallButton';
import { CallRow } from './CallRow';

function CallList({ calls }: { calls: Call[] }) {
  const { callLog } = useStation();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const now = useNow(MINUTE);
  const [newest] = calls;
  useEffect(() => {
    if (focused && newest) callLog.markSeen(newest);
  }, [callLog, focused, newest]);

  if (!newest) {
    return (
      <EmptyState
        icon="call-outline"
        title="No calls yet"
        text="Whisper is a private voice call. Live-Sight adds video."
      >
        <Button
          label="See who is free"
          onPress={() => navigation.navigate('Home', { screen: 'People' })}
        />
      </EmptyState>
    );
  }
  const dayOf = ({ startedAt }: Call) => dayName(Date.parse(startedAt), now);
  const days = calls.map(dayOf);
  return [...new Set(days)].map((day) => (
    <Section key={day} title={day}>
      <Card rows role="list">
        {calls
          .filter((_, at) => days[at] === day)
          .map((call) => (
            <CallRow key={call.id} call={call} />
          ))}
      </Card>
    </Section>
  ));
}

export function CallsScreen() {
  const { mode } = useStore(useStation().link.state);
  const { notificationPermission } = usePlatform();
  return (
    <TabPage title="Calls">
      <NoCallsBanner />
      {notificationPermission && <NotificationsBanner permission={notificationPermission} />}
      <Loaded query={useEndpoint(listCalls)} what="your calls" explained={mode !== 'cloud'}>
        {({ items }) => <CallList calls={items.filter(({ endedAt }) => endedAt)} />}
      </Loaded>
    </TabPage>
  );
}
