import { StyleSheet, View } from 'react-native';
import { Disc, Icon, target } from '../../design-system';

/** The pin that can be dragged, with room around it for a thumb. */
export function Pin() {
  return (
    <View style={styles.grip}>
      <Disc fill="action" size={32}>
        <Icon name="move" colour="onAccent" size={20} />
      </Disc>
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: target.usual,
    height: target.usual,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
