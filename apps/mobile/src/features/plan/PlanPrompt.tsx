import { planPromptFor } from '@goodcheck/client/hubs/plan-prompt';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Banner, IconButton, space } from '../../design-system';
import { navigationRef } from '../../navigation/routes';
import { useHub, useStation } from '../../shell/context';

/** One line for admins about the hub's plan, if there is one that they have not dismissed. */
export function PlanPrompt() {
  const { planPrompts } = useStation();
  const { dismissed } = useStore(planPrompts);
  const prompt = planPromptFor(useHub());
  if (!prompt || dismissed.includes(prompt.key)) return null;
  return (
    <View style={styles.line}>
      <View style={styles.banner}>
        <Banner
          tone={prompt.tone}
          text={prompt.text}
          action={{ label: 'Upgrade', onPress: () => navigationRef.navigate('Plan') }}
        />
      </View>
      <IconButton
        icon="close"
        label="Dismiss"
        onPress={() => planPrompts.setState({ dismissed: [...dismissed, prompt.key] })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  banner: { flex: 1 },
});
