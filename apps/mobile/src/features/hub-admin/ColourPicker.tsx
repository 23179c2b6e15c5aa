import { channelColour, type ChannelColour } from '@goodcheck/contracts/channels';
import { StyleSheet, View } from 'react-native';
import { Disc, Icon, space, Tap, target } from '../../design-system';

interface Props {
  value: ChannelColour;
  onChange: (colour: ChannelColour) => void;
}

export function ColourPicker({ value, onChange }: Props) {
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.grid}>
      {channelColour.options.map((colour) => (
        <Tap
          key={colour}
          role="radio"
          aria-label={colour}
          aria-checked={colour === value}
          onPress={() => onChange(colour)}
          style={styles.swatch}
        >
          <Disc fill={colour} size={target.usual}>
            {colour === value && <Icon name="checkmark" colour="onAccent" size={28} />}
          </Disc>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
  swatch: { width: '20%', alignItems: 'center' },
});
