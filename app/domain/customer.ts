import * as yup from 'yup';
import { joinDefined } from '@/utils/joinDefined';
import type { CalendarDate, Instant } from './calendarDate';
import { createEmailSchema, createOptionalTextSchema, createRequiredTextSchema } from './validation';

export const customerSchema = yup.object({
  businessName: createRequiredTextSchema(),
  contactName: createOptionalTextSchema(),
  address: createOptionalTextSchema(),
  postalCode: createOptionalTextSchema(),
  city: createOptionalTextSchema(),
  phone: createOptionalTextSchema(),
  email: createEmailSchema(),
  vatNumber: createOptionalTextSchema(),
  notes: createOptionalTextSchema(),
});

export type CustomerInput = yup.InferType<typeof customerSchema>;

export interface CustomerPin {
  lat: number;
  lon: number;
  /** True when the pin is the centre of the town and not the address. */
  isApproximate: boolean;
}

export interface Customer extends CustomerInput {
  id: string;
  pin: CustomerPin | null;
}

export interface CustomerListItem extends Customer {
  lastOrderDate: CalendarDate | null;
  lastEventAt: Instant | null;
}

export function formatCustomerAddress(customer: Pick<Customer, 'address' | 'postalCode' | 'city'>): string {
  return joinDefined([customer.address, joinDefined([customer.postalCode, customer.city], ' ')], ', ');
}
