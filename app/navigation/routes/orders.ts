import type { OrderHeader } from '@/domain/order';
import type { TradeTerms, TradingParties } from '@/domain/tradeTerms';
import { OrderDetailScreen } from '@/screens/orders/OrderDetail';
import { OrderEditorScreen } from '@/screens/orders/OrderEditor';
import { OrderSignatureScreen } from '@/screens/orders/OrderSignature';
import { OrderTermsScreen } from '@/screens/orders/OrderTerms';
import { ProductPickerScreen } from '@/screens/orders/ProductPicker';
import { TradeTermsScreen } from '@/screens/orders/TradeTerms';
import { TradeTermsFormScreen } from '@/screens/orders/TradeTermsForm';
import type { ScreenRegistry } from '../types';

export type OrderRoutes = {
  /** Without `orderId` it starts a new order. */
  OrderEditor: { orderId?: string; customerId?: string };
  ProductPicker: { header: OrderHeader };
  OrderSignature: { orderId: string };
  OrderDetail: { orderId: string };
  OrderTerms: { header: OrderHeader; terms: TradeTerms };
  TradeTerms: { customerId: string };
  TradeTermsForm: { parties: TradingParties; terms: TradeTerms };
};

export const ORDER_SCREENS: ScreenRegistry<keyof OrderRoutes> = {
  OrderEditor: OrderEditorScreen,
  ProductPicker: ProductPickerScreen,
  OrderSignature: OrderSignatureScreen,
  OrderDetail: OrderDetailScreen,
  OrderTerms: OrderTermsScreen,
  TradeTerms: TradeTermsScreen,
  TradeTermsForm: TradeTermsFormScreen,
};
