import { StyleSheet, View } from 'react-native';
import { Banner, Spinner, target, Text } from '../../../design-system';

interface Props {
  more: boolean;
  error: string | null;
  onLoad: () => void;
}

function Content({ more, error, onLoad }: Props) {
  if (!more) {
    return (
      <Text variant="small" colour="quiet" centred>
        The thread starts here.
      </Text>
    );
  }
  if (!error) {
    return (
      <View accessible role="progressbar" aria-label="Loading more messages">
        <Spinner />
      </View>
    );
  }
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      text="Can’t load more."
      action={{ label: 'Load', onPress: onLoad }}
    />
  );
}

/** Where the loaded messages stop. It keeps one height, so that they stay put when it changes. */
export function ThreadEnd(props: Props) {
  return (
    <View style={styles.end}>
      <Content {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  end: { minHeight: target.main, justifyContent: 'center' },
});
