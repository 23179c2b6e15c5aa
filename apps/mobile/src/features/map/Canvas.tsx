import type { RadarFrame } from '@goodcheck/client/weather/radar';
import {
  Camera,
  GeoJSONSource,
  ImageSource,
  Layer,
  Map,
  ViewAnnotation,
  type CameraRef,
  type LngLat,
} from '@maplibre/maplibre-react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { Disc, useTheme } from '../../design-system';
import type { CanvasProps } from './canvas-props';
import { ABOVE_RADAR, baseStyle, markLayers, radarLayer, zoomLimits } from './map-style';
import { cornersOf, lonLat } from './marks';

let radarFolder: Directory | undefined;

/** The native map takes a picture only by its address. The last run's pictures go with the first use. */
function addressOf({ time, bounds, png }: RadarFrame): string {
  if (!radarFolder) {
    radarFolder = new Directory(Paths.cache, 'radar');
    if (radarFolder.exists) radarFolder.delete();
  }
  radarFolder.create({ idempotent: true });
  const file = new File(radarFolder, `${Date.parse(time)}_${bounds.west}_${bounds.south}.png`);
  if (!file.exists) file.write(new Uint8Array(png));
  return file.uri;
}

export function Canvas(props: CanvasProps) {
  const { label, viewpoint, marks, frame, interactive = false, placing, onLoaded } = props;
  const { colours } = useTheme();
  const camera = useRef<CameraRef>(null);
  const [first] = useState(viewpoint);
  const style = useMemo(() => baseStyle('asset://map.bundle', colours), [colours]);
  const picture = useMemo(() => frame && addressOf(frame), [frame]);

  useEffect(() => {
    if (viewpoint !== first)
      camera.current?.jumpTo({ center: lonLat(viewpoint.centre), zoom: viewpoint.zoom });
  }, [first, viewpoint]);

  function place({ nativeEvent }: { nativeEvent: { lngLat: LngLat } }) {
    const [lon, lat] = nativeEvent.lngLat;
    placing?.onPlace({ lat, lon });
  }

  return (
    // On Android the map's own view ignores `pointerEvents`, and would take a scroll for a pan.
    <View style={{ flex: 1, pointerEvents: interactive ? 'auto' : 'none' }}>
      <Map
        aria-label={label}
        mapStyle={style}
        // A surface view would ignore the card's round corners.
        androidView="texture"
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        logo={false}
        onPress={place}
        onDidFinishLoadingMap={onLoaded}
        onDidFailLoadingMap={onLoaded}
      >
        <Camera
          ref={camera}
          {...zoomLimits}
          initialViewState={{ center: lonLat(first.centre), zoom: first.zoom }}
        />
        {frame && picture ? (
          <ImageSource id={radarLayer.source} url={picture} coordinates={cornersOf(frame.bounds)}>
            <Layer {...radarLayer} beforeId={ABOVE_RADAR} />
          </ImageSource>
        ) : null}
        <GeoJSONSource id="marks" data={marks}>
          {markLayers(colours).map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
        {placing?.pin && (
          <ViewAnnotation draggable lngLat={lonLat(placing.pin)} onDragEnd={place}>
            <Disc fill="action" size={32}>
              <Disc fill="onAccent" size={10} />
            </Disc>
          </ViewAnnotation>
        )}
      </Map>
    </View>
  );
}
