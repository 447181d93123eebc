import type { MapPin } from '@/components/PinMap';
import type { Tone } from '@/config/theme';
import type { RoundStop, StopStatus } from '@/domain/round';

/** Shared by a stop's number in the list, its badge and its pin. */
export const STOP_TONES: Record<StopStatus, Tone> = { planned: 'primary', visited: 'success', skipped: 'neutral' };

/** A pin's number is its stop's position in the list, so an unlocated stop leaves a gap. */
export function buildStopPins(stops: RoundStop[]): MapPin[] {
  return stops.flatMap(({ id, status, customer: { pin, businessName } }, index) =>
    pin ? { id, lat: pin.lat, lon: pin.lon, label: businessName, number: index + 1, tone: STOP_TONES[status] } : []
  );
}
