import { SalesSummaryScreen } from '@/screens/sales/SalesSummary';
import type { ScreenRegistry } from '../types';

export type SalesRoutes = {
  SalesSummary: undefined;
};

export const SALES_SCREENS: ScreenRegistry<keyof SalesRoutes> = { SalesSummary: SalesSummaryScreen };
