import { analyses } from './analyses';
import { backup } from './backup';
import { catalog } from './catalog';
import { common } from './common';
import { customers } from './customers';
import { events } from './events';
import { imports } from './imports';
import { orders } from './orders';
import { productMedia } from './productMedia';
import { rounds } from './rounds';
import { sales } from './sales';
import { settings } from './settings';
import { suppliers } from './suppliers';

export const en = {
  ...analyses,
  ...backup,
  ...catalog,
  ...common,
  ...customers,
  ...events,
  ...imports,
  ...orders,
  ...productMedia,
  ...rounds,
  ...sales,
  ...settings,
  ...suppliers,
  errors: {
    ...analyses.errors,
    ...backup.errors,
    ...catalog.errors,
    ...common.errors,
    ...customers.errors,
    ...events.errors,
    ...imports.errors,
    ...orders.errors,
    ...productMedia.errors,
    ...rounds.errors,
    ...sales.errors,
    ...settings.errors,
    ...suppliers.errors,
  },
};
