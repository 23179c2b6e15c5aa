import { listAcks } from '@goodcheck/contracts/weather';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, space, Text, useTheme } from '../../design-system';
import { useHub, useStation } from '../../shell/context';
import { Loaded } from '../../shell/Loaded';
import { useEndpoint } from '../../shell/use-endpoint';
import { Avatar } from '../people/Avatar';
import { useLocalTime } from './use-local-time';

function Roll({ acks }: { acks: { userId: string; ackedAt: string }[] }) {
  const { colours, crowded } = useTheme();
  const localTime = useLocalTime();
  const { mode } = useStore(useStation().link.state);
  const roll = useHub()
    .members.map((member) => ({
      member,
      at: acks.find(({ userId }) => userId === member.userId)?.ackedAt ?? '',
    }))
    .sort((a, b) => a.at.localeCompare(b.at));
  return (
    <View style={[styles.roll, { borderColor: colours.divider }]}>
      <Text role="status" variant="label" colour={acks.length < roll.length ? 'warning' : 'good'}>
        {acks.length} of {roll.length} acknowledged
      </Text>
      {mode !== 'cloud' && acks.length < roll.length && (
        <Text variant="small" colour="quiet">
          More may have answered. They show once you are back online.
        </Text>
      )}
      <View role="list" aria-label="Acknowledgments" style={styles.list}>
        {roll.map(({ member, at }) => (
          <View key={member.userId} role="listitem" style={styles.line}>
            <Avatar person={member} size={36} />
            <View style={[styles.fill, !crowded && styles.line]}>
              <Text variant="strong" numberOfLines={2} style={!crowded && styles.fill}>
                {member.displayName}
              </Text>
              <Text variant="small" colour={at ? 'quiet' : 'warning'}>
                {at ? localTime(at) : 'Not yet'}
              </Text>
            </View>
            <Icon
              name={at ? 'checkmark-circle' : 'time-outline'}
              colour={at ? 'good' : 'warning'}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

/** For admins: the whole crew, with those who have not answered first. */
export function Acknowledgments({ eventId }: { eventId: string }) {
  const acks = useEndpoint(listAcks, { params: { eventId } });
  return (
    <Loaded query={acks} what="acknowledgments">
      {({ items }) => <Roll acks={items} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  roll: { gap: space.sm + space.xs, paddingTop: space.md, borderTopWidth: 1 },
  list: { gap: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
});
