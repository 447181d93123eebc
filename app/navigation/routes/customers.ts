import { CustomerFormScreen } from '@/screens/customers/CustomerForm';
import type { ScreenRegistry } from '../types';

export type CustomerRoutes = {
  CustomerForm: { customerId?: string };
  CustomerDetail: { customerId: string };
  CustomerPin: { customerId: string };
};

export const CUSTOMER_SCREENS: ScreenRegistry<keyof CustomerRoutes> = { CustomerForm: CustomerFormScreen };
