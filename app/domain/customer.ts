import * as yup from 'yup';
import { joinDefined } from '@/utils/joinDefined';
import { addCalendarDays, type CalendarDate, type Instant } from './calendarDate';
import type { Coordinates } from './distance';
import { buildTownKey } from './towns';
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

export interface CustomerPin extends Coordinates {
  /** True when the pin is the centre of the town, or a coarse position fix, and not the address. */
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

export interface CustomerDetail extends CustomerListItem {
  orderCount: number;
  eventCount: number;
  stopCount: number;
}

type CustomerAddress = Pick<Customer, 'address' | 'postalCode' | 'city'>;

const RECENT_ORDER_DAY_COUNT = 60;

export function hasRecentOrder({ lastOrderDate }: CustomerListItem, today: CalendarDate): boolean {
  return lastOrderDate !== null && lastOrderDate >= addCalendarDays(today, -RECENT_ORDER_DAY_COUNT);
}

export function formatCustomerAddress(customer: CustomerAddress): string {
  return joinDefined([customer.address, joinDefined([customer.postalCode, customer.city], ' ')], ', ');
}

/** Ignores letter case, accents, punctuation and spacing. */
export function isSamePlaceName(left: string | null, right: string | null): boolean {
  return buildTownKey(left ?? '') === buildTownKey(right ?? '');
}

/** True when an edit changes the address and leaves the pin where it was. */
export function isPinOutdated(previous: Customer, edited: Customer): boolean {
  if (!previous.pin || !edited.pin) return false;
  const isPinUnchanged = previous.pin.lat === edited.pin.lat && previous.pin.lon === edited.pin.lon;
  return isPinUnchanged && !isSamePlaceName(formatCustomerAddress(previous), formatCustomerAddress(edited));
}
