import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { OrderStatusBadge } from '@/components/OrderStatusBadge';
import { SupplierLogo } from '@/components/SupplierLogo';
import { LAYOUT } from '@/config/layout';
import type { Order } from '@/domain/order';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenOrder } from '@/hooks/useOpenOrder';
import { joinDefined } from '@/utils/joinDefined';

interface OrderRowProps {
  order: Order;
  /** A list of one customer's orders is titled by date. */
  titleField?: 'customer' | 'date';
}

export function OrderRow({ order, titleField = 'customer' }: OrderRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const openOrder = useOpenOrder();
  return (
    <CardRow
      title={titleField === 'customer' ? order.customerName : formatDate(order.orderDate)}
      subtitle={joinDefined([t('orders.shortNumber', { number: order.number }), order.supplierName])}
      leading={<SupplierLogo name={order.supplierName} logoPath={order.supplierLogoPath} />}
      trailing={
        <View style={LAYOUT.trailing}>
          <AppText weight="bold">{formatMoney(order.totalCents, order.currency)}</AppText>
          <OrderStatusBadge status={order.status} />
        </View>
      }
      onPress={() => openOrder(order)}
    />
  );
}
