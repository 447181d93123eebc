import type { CustomerPin } from './customer';
import { calculateDistanceKm } from './distance';
import type { RoundStop, StopStatus } from './round';
import { optimizeStopSequence } from './routeOptimization';
import { assignTimes } from './stopSchedule';

export interface RouteMeasurement {
  distanceKm: number;
  /** The number of stops that the distance covers. */
  pointCount: number;
  isApproximate: boolean;
}

/** Measures the straight-line path through the located stops that have `status`. */
export function measureRoute(stops: RoundStop[], status: StopStatus): RouteMeasurement {
  const pins = stops.flatMap((stop) => (stop.status === status && stop.customer.pin) || []);
  return {
    distanceKm: pins.slice(1).reduce((sum, pin, index) => sum + calculateDistanceKm(pins[index], pin), 0),
    pointCount: pins.length,
    isApproximate: pins.some((pin) => pin.isApproximate),
  };
}

/** Returns the located `items` as a short path from the first of them. Items without a pin are omitted. */
export function sortByRoute<Item>(items: Item[], getPin: (item: Item) => CustomerPin | null): Item[] {
  const locatedItems = items.filter(getPin);
  return optimizeStopSequence(items.flatMap((item) => getPin(item) ?? [])).map((index) => locatedItems[index]);
}

/** Resequences the planned, located stops among their own times. Every other stop keeps its index and time. */
export function shortenRoute(stops: RoundStop[]): RoundStop[] {
  const getMovablePin = (stop: RoundStop) => (stop.status === 'planned' ? stop.customer.pin : null);
  const movableStops = sortByRoute(stops, getMovablePin);
  let movableIndex = 0;
  return assignTimes(
    stops.map((stop) => (getMovablePin(stop) ? movableStops[movableIndex++] : stop)),
    stops.map((stop) => stop.plannedTime)
  );
}
