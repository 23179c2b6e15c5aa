import type { Row } from '@goodcheck/client/messages/rows';
import { MINUTE } from '@goodcheck/rules/clock';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, Text, useTheme } from '../../../design-system';
import { useStation } from '../../../shell/context';
import { useNow } from '../../../shell/use-now';
import { dayName } from '../../../shell/words';
import { Bubble } from './Bubble';
import { Byline } from './Byline';
import { Failure } from './Failure';
import type { Opened } from './MessageDialog';
import { ReactionChips } from './ReactionChips';

function DayDivider({ at }: { at: number }) {
  return (
    <Text variant="label" colour="quiet" centred style={styles.divider}>
      {dayName(at, useNow(MINUTE))}
    </Text>
  );
}

function UnreadDivider() {
  const rule = <View style={[styles.rule, { backgroundColor: useTheme().colours.action }]} />;
  return (
    <View style={[styles.divider, styles.ruled]}>
      {rule}
      <Text variant="label" colour="action">
        New
      </Text>
      {rule}
    </View>
  );
}

interface Props {
  row: Row;
  /** A search led here. */
  sought: boolean;
  onOpen: (opened: Opened) => void;
}

export const MessageRow = memo(function MessageRow({ row, sought, onOpen }: Props) {
  const own = row.senderId === useStation().userId;
  const open = (part: Opened['part']) => onOpen({ key: row.key, part });
  return (
    <View>
      {row.startsDay && <DayDivider at={row.at} />}
      {row.startsUnread && <UnreadDivider />}
      <View style={[styles.message, own && styles.own]}>
        {(row.startsRun || sought) && <Byline row={row} own={own} />}
        <Bubble row={row} own={own} sought={sought} onOpen={open} />
        {row.status === 'sent' && (
          <ReactionChips message={row.message} onMenu={() => open('menu')} />
        )}
        {row.status === 'failed' && <Failure message={row.unsent} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  divider: { paddingTop: space.md, paddingBottom: space.xs },
  ruled: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rule: { flex: 1, height: 1 },
  message: { alignItems: 'flex-start', paddingBottom: space.xs },
  own: { alignItems: 'flex-end' },
});
