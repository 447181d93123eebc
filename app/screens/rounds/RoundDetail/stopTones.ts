import type { Tone } from '@/config/theme';
import type { StopStatus } from '@/domain/round';

/** Shared by a stop's number in the list, its badge and its pin. */
export const STOP_TONES: Record<StopStatus, Tone> = { planned: 'primary', visited: 'success', skipped: 'neutral' };
