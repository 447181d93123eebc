import { upsertTradeTerms } from '@/database/tradeTermsRepository';
import { type TradeTerms, tradeTermsSchema, type TradingParties } from '@/domain/tradeTerms';
import type { Dependencies } from '../dependencies';

/** Applies to later orders only: each existing order has its own copy of the terms. */
export async function saveTradeTerms({ database }: Dependencies, request: TradingParties & TradeTerms): Promise<void> {
  const { customerId, supplierId, ...input } = request;
  await upsertTradeTerms(database, { customerId, supplierId }, tradeTermsSchema.validateSync(input));
}
