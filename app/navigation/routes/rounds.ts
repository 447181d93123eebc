import { RoundCustomerPickerScreen } from '@/screens/rounds/RoundCustomerPicker';
import { RoundDetailScreen } from '@/screens/rounds/RoundDetail';
import { RoundMapScreen } from '@/screens/rounds/RoundMap';
import type { ScreenRegistry } from '../types';

export type RoundRoutes = {
  RoundDetail: { roundId: string };
  RoundMap: { roundId: string };
  RoundCustomerPicker: { roundId: string };
};

export const ROUND_SCREENS: ScreenRegistry<keyof RoundRoutes> = {
  RoundDetail: RoundDetailScreen,
  RoundMap: RoundMapScreen,
  RoundCustomerPicker: RoundCustomerPickerScreen,
};
