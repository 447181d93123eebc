import type { ComponentType } from 'react';
import type { Coordinates } from '@/domain/distance';
import type { MapRegion } from '@/domain/mapRegion';
import type { Town } from '@/domain/towns';

interface UrlOpener {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface PositionFix {
  coordinates: Coordinates;
  accuracyMeters: number;
}

export interface LocationProvider {
  /**
   * Never prompts for the permission, and rejects when there is no fix. `coarse` favours speed, for distances;
   * `precise` favours a new satellite fix, for pins.
   */
  getCurrentPosition(accuracy: 'coarse' | 'precise'): Promise<PositionFix>;
}

export interface GeocoderAddress {
  city: string;
  /** ISO 3166-1 alpha-2, in upper case. */
  countryCode: string;
}

/** The coordinates are those of the first town. */
export interface GeocoderMatch extends Coordinates {
  /** Every town of that name, by descending population. More than one means that the name is ambiguous. */
  towns: Town[];
}

export interface Geocoder {
  /** Resolves with the centre of the town, or null when no town matches. Rejects when lookup is unavailable. */
  lookup(address: GeocoderAddress): Promise<GeocoderMatch | null>;
}

export interface MapMarker extends Coordinates {
  id: string;
  /** Read by screen readers. */
  label: string;
  number?: number;
  color: string;
  numberColor: string;
}

/** The view fills its parent. */
export interface PinMapViewProps {
  markers: MapMarker[];
  /** The points of a dashed line; fewer than two draw nothing. */
  route: Coordinates[];
  routeColor: string;
  /** The map moves to this region whenever its values change. */
  region: MapRegion;
  /** Enables panning and zooming. */
  isInteractive: boolean;
  isDark: boolean;
  /** Called with the point that the user taps, or drags a marker to. */
  onPlacePin?(coordinates: Coordinates): void;
}

export interface LocationAdapters {
  urlOpener: UrlOpener;
  locationProvider: LocationProvider;
  geocoder: Geocoder;
  /** Null in a build without a Maps key, where mounting the map would crash the app. */
  PinMapView: ComponentType<PinMapViewProps> | null;
}
