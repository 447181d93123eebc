import type { Attachment, EventDraft } from '@/domain/event';
import { AttachmentViewerScreen } from '@/screens/events/AttachmentViewer';
import { EventFormScreen } from '@/screens/events/EventForm';
import { EventKindsScreen } from '@/screens/events/EventKinds';
import { RemindersScreen } from '@/screens/events/Reminders';
import type { ScreenRegistry } from '../types';

export type EventRoutes = {
  /** Open a saved event through `useOpenEvent`. */
  EventForm: { customerId?: string; eventId?: string; restoredDraft?: EventDraft };
  EventKinds: undefined;
  Reminders: undefined;
  AttachmentViewer: { attachments: Attachment[]; initialIndex: number };
};

export const EVENT_SCREENS: ScreenRegistry<keyof EventRoutes> = {
  EventForm: EventFormScreen,
  EventKinds: EventKindsScreen,
  Reminders: RemindersScreen,
  AttachmentViewer: AttachmentViewerScreen,
};
