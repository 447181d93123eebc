import type { RoundTiming, StopTime } from './round';
import { addMinutesToTime, convertToMinutes, LAST_MINUTE_OF_DAY, type TimeOfDay } from './timeOfDay';

/** Returns `intervalMinutes`, reduced as far as needed for the last of `stopCount` stops to be before midnight. */
export function fitInterval({ startTime, intervalMinutes }: RoundTiming, stopCount: number): number {
  if (stopCount < 2) return intervalMinutes;
  const availableMinutes = LAST_MINUTE_OF_DAY - convertToMinutes(startTime);
  return Math.min(intervalMinutes, Math.floor(availableMinutes / (stopCount - 1)));
}

export function generateStopTimes(timing: RoundTiming, stopCount: number): TimeOfDay[] {
  const intervalMinutes = fitInterval(timing, stopCount);
  return Array.from({ length: stopCount }, (_, index) => addMinutesToTime(timing.startTime, index * intervalMinutes));
}

/** Returns the times of `addedCount` stops that follow the existing `stops`. */
export function generateAppendedTimes(timing: RoundTiming, stops: StopTime[], addedCount: number): TimeOfDay[] {
  const lastStop = stops.at(-1);
  if (!lastStop) return generateStopTimes(timing, addedCount);
  return generateStopTimes({ ...timing, startTime: lastStop.plannedTime }, addedCount + 1).slice(1);
}

/** Gives the stop at each index the time at that index. */
export function assignTimes<Stop extends StopTime>(stops: Stop[], times: TimeOfDay[]): Stop[] {
  return stops.map((stop, index) => ({ ...stop, plannedTime: times[index] }));
}

/** Keeps the set of times and reassigns them in the new sequence. */
export function moveStop<Stop extends StopTime>(stops: Stop[], fromIndex: number, toIndex: number): Stop[] {
  const times = stops.map((stop) => stop.plannedTime);
  return assignTimes(stops.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, stops[fromIndex]), times);
}

/** Moves the stop to the index of `plannedTime`, after the stops that already have that time. */
export function changeStopTime<Stop extends StopTime>(stops: Stop[], index: number, plannedTime: TimeOfDay): Stop[] {
  if (stops[index].plannedTime === plannedTime) return stops;
  const otherStops = stops.toSpliced(index, 1);
  const targetIndex = otherStops.filter((stop) => stop.plannedTime <= plannedTime).length;
  return otherStops.toSpliced(targetIndex, 0, { ...stops[index], plannedTime });
}
