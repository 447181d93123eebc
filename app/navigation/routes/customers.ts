import { CustomerDetailScreen } from '@/screens/customers/CustomerDetail';
import { CustomerFormScreen } from '@/screens/customers/CustomerForm';
import { CustomerPinScreen } from '@/screens/customers/CustomerPin';
import type { ScreenRegistry } from '../types';

export type CustomerRoutes = {
  /** Edits `customerId`. Without it, creates a customer, whose id the caller can choose with `newCustomerId`. */
  CustomerForm: { customerId?: string; newCustomerId?: string };
  CustomerDetail: { customerId: string };
  /** The editor starts at the customer's pin, or at the town with `shouldLocate` or without a pin. */
  CustomerPin: { customerId: string; shouldLocate?: boolean };
};

export const CUSTOMER_SCREENS: ScreenRegistry<keyof CustomerRoutes> = {
  CustomerForm: CustomerFormScreen,
  CustomerDetail: CustomerDetailScreen,
  CustomerPin: CustomerPinScreen,
};
