import type { RadarFrame } from '@goodcheck/client/weather/radar';
import type { Place } from '@goodcheck/contracts/weather';
import type { FeatureCollection } from 'geojson';

export interface Viewpoint {
  centre: Place;
  zoom: number;
}

export interface CanvasProps {
  /** For screen readers. */
  label: string;
  /** The map goes here whenever it is given a new object. */
  viewpoint: Viewpoint;
  /** From `marksOf`. */
  marks: FeatureCollection;
  frame?: RadarFrame;
  interactive?: boolean;
  /** A pin that a drag or a tap moves. */
  placing?: { pin?: Place; onPlace: (place: Place) => void };
  /** The land has been drawn, or never will be. */
  onLoaded: () => void;
}
