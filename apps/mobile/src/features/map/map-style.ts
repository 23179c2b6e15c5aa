import type {
  FilterSpecification,
  LayerSpecification,
  RasterLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type { Palette } from '../../design-system';
import type { MarkKind } from './marks';

// The phone's and the browser's libraries each have their own style types. Inferred ones fit both.

/** The base map has nothing more to show from closer. */
export const zoomLimits = { minZoom: 2, maxZoom: 11 };

const lettering = { 'text-font': ['noto-sans'], 'text-size': 12 };

const only = (kind: MarkKind | 'land' | 'lake' | 'county' | 'state', source: string) => ({
  id: kind,
  source,
  filter: ['==', ['get', 'kind'], kind] satisfies FilterSpecification,
});

/** `folder` is where scripts/build-base-map.mts has put its files. */
export const baseStyle = (folder: string, colours: Palette) =>
  ({
    version: 8,
    glyphs: `${folder}/{fontstack}/{range}.pbf`,
    sources: {
      ground: { type: 'geojson', data: `${folder}/ground.geojson` },
      towns: { type: 'geojson', data: `${folder}/towns.geojson` },
    },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colours.water } },
      {
        ...only('land', 'ground'),
        type: 'fill',
        paint: { 'fill-color': colours.card, 'fill-outline-color': colours.divider },
      },
      {
        ...only('county', 'ground'),
        type: 'line',
        minzoom: 5,
        paint: { 'line-color': colours.divider },
      },
      { ...only('lake', 'ground'), type: 'fill', paint: { 'fill-color': colours.water } },
      {
        ...only('state', 'ground'),
        type: 'line',
        paint: { 'line-color': colours.quiet, 'line-opacity': 0.5 },
      },
      {
        id: 'towns',
        source: 'towns',
        type: 'symbol',
        filter: ['>', ['get', 'population'], ['step', ['zoom'], 500_000, 5, 50_000, 6, 5000, 7, 0]],
        layout: {
          ...lettering,
          'text-field': ['get', 'name'],
          'text-padding': 8,
          'symbol-sort-key': ['-', 0, ['get', 'population']],
        },
        paint: {
          'text-color': colours.quiet,
          'text-halo-color': colours.card,
          'text-halo-width': 1.5,
        },
      },
    ],
  }) satisfies StyleSpecification;

/** Radar is drawn below this layer. */
export const ABOVE_RADAR = 'towns';

export const radarLayer = {
  id: 'radar',
  source: 'radar',
  type: 'raster',
  paint: { 'raster-opacity': 0.75, 'raster-fade-duration': 0 },
} satisfies RasterLayerSpecification;

export const markLayers = ({ text, quiet, card, danger, warning }: Palette) =>
  [
    {
      ...only('unseen', 'marks'),
      type: 'fill',
      paint: { 'fill-color': quiet, 'fill-opacity': 0.3 },
    },
    {
      ...only('ring', 'marks'),
      type: 'line',
      paint: { 'line-color': text, 'line-opacity': 0.6, 'line-dasharray': [4, 4] },
    },
    {
      ...only('warning', 'marks'),
      type: 'line',
      paint: { 'line-color': ['case', ['get', 'requiresAck'], danger, warning], 'line-width': 2.5 },
    },
    {
      ...only('caption', 'marks'),
      type: 'symbol',
      minzoom: 6,
      layout: {
        ...lettering,
        'text-field': ['get', 'words'],
        'text-anchor': 'left',
        'text-offset': [0.4, 0],
      },
      paint: { 'text-color': text, 'text-halo-color': card, 'text-halo-width': 2 },
    },
    {
      ...only('pin', 'marks'),
      type: 'circle',
      paint: {
        'circle-color': text,
        'circle-radius': 8,
        'circle-stroke-color': card,
        'circle-stroke-width': 3,
      },
    },
  ] satisfies LayerSpecification[];
