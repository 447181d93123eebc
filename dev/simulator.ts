import type { PermissionName } from '@/platform/device';
import type { ShareOutcome } from '@/platform/documents';

/** The simulated phone. Change it through `window.simulator`, or set `window.initialSimulator` before the page loads. */
export interface Simulator {
  deniedPermissions: (PermissionName | 'library')[];
  /** Null simulates the lack of a position fix. */
  position: { lat: number; lon: number } | null;
  /** `towns` is the release's lookup; the others select the fake geocoder's behaviour. */
  geocoder: 'towns' | 'fixed' | 'noMatch' | 'offline';
  /** Read once, when the app starts. */
  hasMapsKey: boolean;
  isDiskFull: boolean;
  /** Every SQL statement that contains this text fails. */
  failingSql: string | null;
  shareOutcome: ShareOutcome;
  /** Added to the browser's clock. */
  clockOffsetMs: number;
  /** Every URL that the app asked the system to open. */
  openedUrls: string[];
  /** The number of SQL statements run so far. */
  statementCount: number;
}

declare global {
  interface Window {
    simulator: Simulator;
    initialSimulator?: Partial<Simulator>;
  }
}

export const simulator: Simulator = {
  deniedPermissions: [],
  position: { lat: 44.4938, lon: 11.3387 },
  geocoder: 'towns',
  hasMapsKey: true,
  isDiskFull: false,
  failingSql: null,
  shareOutcome: 'completed',
  clockOffsetMs: 0,
  openedUrls: [],
  statementCount: 0,
  ...window.initialSimulator,
};
