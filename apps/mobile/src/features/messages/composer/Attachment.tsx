import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Card, IconButton, Row, space, target } from '../../../design-system';

export function Attachment({ uri, onRemove }: { uri: string; onRemove: () => void }) {
  return (
    <Card rows>
      <Row
        leading={<Image accessibilityLabel="" source={uri} style={styles.preview} />}
        title="Photo attached"
        trailing={<IconButton look="raised" icon="close" label="Remove photo" onPress={onRemove} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: target.main, height: target.main, borderRadius: space.md },
});
