import * as yup from 'yup';
import { createRequiredTextSchema } from './validation';

export type BuiltInKindKey = 'directVisit' | 'phoneCall' | 'mailing' | 'tradeFairContact' | 'homeVisit';

export const DIRECT_VISIT_KIND_ID = '00000000-0000-4000-8000-000000000001';

export const eventKindSchema = yup.object({ name: createRequiredTextSchema() });

export interface EventKind {
  id: string;
  /** Not for display, since built-in kinds are translated: use `translateEventKind`. */
  name: string;
  builtInKey: BuiltInKindKey | null;
  isRenamed: boolean;
}
