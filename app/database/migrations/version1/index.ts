import { CUSTOMER_SCHEMA } from './customers';
import { EVENT_SCHEMA } from './events';
import { ORDER_SCHEMA } from './orders';
import { PRODUCT_SCHEMA } from './products';
import { ROUND_SCHEMA } from './rounds';
import { SETTINGS_SCHEMA } from './settings';
import { SUPPLIER_SCHEMA } from './suppliers';

export const VERSION_1 = [
  ...SETTINGS_SCHEMA,
  ...SUPPLIER_SCHEMA,
  ...PRODUCT_SCHEMA,
  ...CUSTOMER_SCHEMA,
  ...ORDER_SCHEMA,
  ...EVENT_SCHEMA,
  ...ROUND_SCHEMA,
];
