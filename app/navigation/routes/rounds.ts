import type { ScreenRegistry } from '../types';

export type RoundRoutes = {
  RoundDetail: { roundId: string };
};

export const ROUND_SCREENS: ScreenRegistry<keyof RoundRoutes> = {};
