import { readCoordinates, writeCoordinates } from '@goodcheck/client/weather/coordinates';
import { updateHub } from '@goodcheck/contracts/hubs';
import { Refusal } from '@goodcheck/contracts/refusals';
import type { Place } from '@goodcheck/contracts/weather';
import { radarRegionOf } from '@goodcheck/rules/weather';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  Banner,
  Button,
  InlineError,
  space,
  Text,
  TextField,
} from '../../design-system';
import type { RouteProps } from '../../navigation/routes';
import { useHub, usePlatform, useStation } from '../../shell/context';
import { DiscardGuard } from '../../shell/DiscardGuard';
import { Page } from '../../shell/Page';
import { useAction } from '../../shell/use-action';
import type { Viewpoint } from './canvas-props';
import { MAP_CREDIT, MapCard } from './MapCard';
import { marksOf, ringsAround } from './marks';
import { useSite } from './use-site';

const WHOLE_COUNTRY: Viewpoint = { centre: { lat: 38.5, lon: -96 }, zoom: 2 };
const METRES_PER_MILE = 1609;

const locateFailures = {
  denied:
    'Location is off for Goodcheck. Allow it in this device’s settings, or paste coordinates.',
  failed: 'This device can’t tell where it is. Paste coordinates, or tap the map.',
};

const closeTo = (centre: Place): Viewpoint => ({ centre, zoom: 8 });

function doubtAbout(place: Place): string | undefined {
  if (radarRegionOf(place)) return undefined;
  return radarRegionOf({ ...place, lon: -place.lon })
    ? 'This is outside the United States. Is the longitude’s minus sign missing?'
    : 'There is no radar here. Alerts cover only the United States and its territories.';
}

export function HubLocationScreen({ navigation }: RouteProps<'HubLocation'>) {
  const { id, name } = useHub();
  const { liveHub } = useStation();
  const { locate } = usePlatform();
  const site = useSite();
  const savedText = site ? writeCoordinates(site) : '';
  const [entry, setEntry] = useState<{ text: string; note?: string; error?: string }>({
    text: savedText,
  });
  const [viewpoint, setViewpoint] = useState(site ? closeTo(site) : WHOLE_COUNTRY);
  const { place: pin, error } = useMemo(() => readCoordinates(entry.text), [entry.text]);
  const marks = useMemo(() => marksOf(...(pin ? ringsAround(pin) : [])), [pin]);
  const note = entry.note ?? (pin && doubtAbout(pin));

  function enter(text: string, note?: string) {
    const { place } = readCoordinates(text);
    setEntry({ text, note });
    if (place) setViewpoint(closeTo(place));
  }

  const findDevice = useAction(async () => {
    const found = await locate();
    if (typeof found === 'string') throw new Refusal('invalid', locateFailures[found]);
    const miles = Math.round((found.accuracyM ?? 0) / METRES_PER_MILE);
    enter(
      writeCoordinates(found.place),
      miles > 0 ? `This may be ${miles} mi out. Drag the pin to the site.` : undefined,
    );
  });

  const save = useAction(async () => {
    setEntry({ ...entry, error });
    if (!pin) return;
    await liveHub.change(updateHub, { params: { id }, body: pin });
    navigation.goBack();
  });

  const footer = <ActionButton label="Save location" action={save} />;
  return (
    <Page title="Hub location" subtitle={name} footer={footer}>
      <Button
        look="plain"
        icon="navigate"
        label="Use my location"
        busy={findDevice.busy}
        onPress={findDevice.run}
      />
      <InlineError message={findDevice.error} />
      <TextField
        label="Coordinates or map link"
        placeholder="34.1808, -118.3090"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={entry.text}
        error={entry.error}
        onChangeText={enter}
        onSubmitEditing={save.run}
      />
      {note ? <Banner tone="warning" text={note} /> : null}
      <View style={styles.map}>
        <MapCard
          interactive
          label="Map of the hub’s location"
          viewpoint={viewpoint}
          marks={marks}
          placing={{ pin, onPlace: (place) => setEntry({ text: writeCoordinates(place) }) }}
        />
        <Text variant="tiny" colour="quiet" centred>
          Tap the map, or drag the pin.{'\n'}
          {MAP_CREDIT}
        </Text>
      </View>
      <DiscardGuard unsaved={entry.text !== savedText && !save.busy} />
    </Page>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 240, gap: space.sm },
});
