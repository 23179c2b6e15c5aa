import {
  Map,
  Marker,
  setWorkerUrl,
  type GeoJSONSource,
  type ImageSource,
  type LngLat,
} from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { target, useTheme, type Palette } from '../../design-system';
import type { CanvasProps } from './canvas-props';
import { ABOVE_RADAR, baseStyle, markLayers, radarLayer, zoomLimits } from './map-style';
import { cornersOf, lonLat, marksOf } from './marks';

setWorkerUrl('/generated/maplibre-gl-worker.mjs');

/** The pin that can be dragged, with room around it for a thumb. */
function createMarker({ action, onAccent }: Palette) {
  const element = document.createElement('div');
  element.style.cssText = `position: absolute; top: 0; left: 0; cursor: grab;
    width: ${target.usual}px; height: ${target.usual}px;
    background: radial-gradient(${onAccent} 5px, ${action} 6px 15px, transparent 16px)`;
  element.role = 'img';
  element.ariaLabel = 'Hub pin';
  return new Marker({ element, draggable: true });
}

export default function BrowserCanvas({
  label,
  viewpoint,
  marks,
  frame,
  interactive = false,
  placing,
  onLoaded,
}: CanvasProps) {
  const { colours } = useTheme();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();
  const [marker] = useState(() => createMarker(colours));
  const pin = placing?.pin;

  const place = useEffectEvent(({ lat, lng }: LngLat) => placing?.onPlace({ lat, lon: lng }));
  const loaded = useEffectEvent(onLoaded);
  const open = useEffectEvent(
    (element: HTMLElement) =>
      new Map({
        ...zoomLimits,
        container: element,
        style: baseStyle(`${location.origin}/generated/map`, colours),
        center: lonLat(viewpoint.centre),
        zoom: viewpoint.zoom,
        interactive,
        dragRotate: false,
        maxPitch: 0,
        attributionControl: false,
        locale: { 'Map.Title': label },
      }),
  );

  useEffect(() => {
    if (!container.current) return;
    const opened = open(container.current);
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    opened.on('click', ({ lngLat }) => place(lngLat.wrap()));
    opened.on('load', () => loaded());
    opened.on('style.load', () => {
      opened.addSource('marks', { type: 'geojson', data: marksOf() });
      for (const layer of markLayers(colours)) opened.addLayer(layer);
      setMap(opened);
    });
    const drags = marker.on('dragend', () => place(marker.getLngLat().wrap()));
    return () => {
      drags.unsubscribe();
      opened.remove();
    };
  }, [colours, marker]);

  useEffect(() => {
    map?.jumpTo({ center: lonLat(viewpoint.centre), zoom: viewpoint.zoom });
  }, [map, viewpoint]);

  useEffect(() => void map?.getSource<GeoJSONSource>('marks')?.setData(marks), [map, marks]);

  useEffect(() => {
    if (map && pin) marker.setLngLat(lonLat(pin)).addTo(map);
    return () => void marker.remove();
  }, [map, marker, pin]);

  useEffect(() => {
    const source = map?.getSource<ImageSource>(radarLayer.source);
    if (!frame) {
      if (source) map?.removeLayer(radarLayer.id).removeSource(radarLayer.source);
      return;
    }
    const url = URL.createObjectURL(new Blob([frame.png]));
    const picture = { url, coordinates: cornersOf(frame.bounds) };
    if (source) source.updateImage(picture);
    else
      map
        ?.addSource(radarLayer.source, { type: 'image', ...picture })
        .addLayer(radarLayer, ABOVE_RADAR);
    return () => URL.revokeObjectURL(url);
  }, [map, frame]);

  return (
    <div
      ref={container}
      style={{ position: 'absolute', inset: 0, touchAction: interactive ? 'none' : undefined }}
    />
  );
}
