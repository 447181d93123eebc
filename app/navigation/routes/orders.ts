import type { OrderHeader } from '@/domain/order';
import { OrderDetailScreen } from '@/screens/orders/OrderDetail';
import { OrderEditorScreen } from '@/screens/orders/OrderEditor';
import { OrderSignatureScreen } from '@/screens/orders/OrderSignature';
import { ProductPickerScreen } from '@/screens/orders/ProductPicker';
import type { ScreenRegistry } from '../types';

export type OrderRoutes = {
  /** Without `orderId` it starts a new order. */
  OrderEditor: { orderId?: string; customerId?: string };
  ProductPicker: { header: OrderHeader };
  OrderSignature: { orderId: string };
  OrderDetail: { orderId: string };
  TradeTerms: { customerId: string };
};

export const ORDER_SCREENS: ScreenRegistry<keyof OrderRoutes> = {
  OrderEditor: OrderEditorScreen,
  ProductPicker: ProductPickerScreen,
  OrderSignature: OrderSignatureScreen,
  OrderDetail: OrderDetailScreen,
};
