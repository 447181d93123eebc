import type { ScreenRegistry } from '../types';

export type EventRoutes = {
  EventForm: { customerId?: string; eventId?: string };
  EventKinds: undefined;
  Reminders: undefined;
};

export const EVENT_SCREENS: ScreenRegistry<keyof EventRoutes> = {};
