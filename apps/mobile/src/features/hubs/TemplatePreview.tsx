import { getOwnPlan } from '@goodcheck/contracts/billing';
import { channelColour } from '@goodcheck/contracts/channels';
import { templates, type TemplateId } from '@goodcheck/contracts/templates';
import { planLimits } from '@goodcheck/rules/plans';
import { StyleSheet, View } from 'react-native';
import { radius, Section, space, Text, useTheme } from '../../design-system';
import { useEndpoint } from '../../shell/use-endpoint';
import { ChannelNumber } from './ChannelNumber';

/** The channels that a template gives on the user's plan, and those that the plan cuts. */
export function TemplatePreview({ id }: { id: TemplateId }) {
  const { colours } = useTheme();
  const limit = planLimits[useEndpoint(getOwnPlan).data?.plan ?? 'free'].channels;
  const { channels } = templates[id];
  const cut = channels.slice(limit).join(', ');
  return (
    <Section
      title="Starts with"
      note={cut ? `Pro adds ${cut}.` : 'You can change these at any time.'}
    >
      <View style={styles.chips}>
        {channelColour.options.slice(0, Math.min(limit, channels.length)).map((colour, at) => (
          <View key={colour} style={[styles.chip, { backgroundColor: colours.card }]}>
            <ChannelNumber order={at + 1} colour={colour} size={28} />
            <Text variant="smallStrong">{channels[at]}</Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingRight: space.md,
    borderRadius: radius.capsule,
  },
});
