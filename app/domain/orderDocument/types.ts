import type { TFunction } from 'i18next';
import type { Customer } from '../customer';
import type { Formatter } from '../formatter';
import type { OrderWithLines } from '../order';
import type { Settings } from '../settings';
import type { Supplier } from '../supplier';

export interface OrderDocument {
  order: OrderWithLines & { signedAt: string };
  supplier: Supplier;
  customer: Customer;
  agent: Pick<Settings, 'agentName' | 'agentDetails'>;
  logoPngBase64: string | null;
  signaturePngBase64: string;
  t: TFunction;
  formatter: Formatter;
}

/** A fragment that is never split across pages. `height` is an upper estimate in CSS pixels. */
export interface Block {
  html: string;
  height: number;
  /** When this block starts a page, the previous one moves with it. */
  isKeptWithPrevious?: boolean;
  /** Wraps each run of consecutive blocks that share it on one page. */
  container?: { openingHtml: string; closingHtml: string; height: number };
}
