import { templateId, templates, type TemplateId } from '@goodcheck/contracts/templates';
import { StyleSheet, View } from 'react-native';
import { Icon, radius, space, Tap, Text, useTheme } from '../../design-system';
import { templateIcon } from './template-icons';

interface Props {
  value: TemplateId;
  onChange: (id: TemplateId) => void;
}

export function TemplatePicker({ value, onChange }: Props) {
  const { colours, crowded } = useTheme();
  return (
    <View role="radiogroup" aria-label="Template" style={styles.grid}>
      {templateId.options.map((id) => {
        const chosen = id === value;
        return (
          <Tap
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(id)}
            style={[
              styles.tile,
              crowded && styles.half,
              { backgroundColor: chosen ? colours.text : colours.card },
            ]}
          >
            <Icon name={templateIcon(id)} colour={chosen ? 'page' : 'action'} size={24} />
            <Text
              variant="smallStrong"
              colour={chosen ? 'page' : 'text'}
              centred
              maxFontSizeMultiplier={crowded ? 1.5 : 1.15}
            >
              {templates[id].name}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 72,
    borderRadius: radius.field,
  },
  half: { flexBasis: '45%' },
});
