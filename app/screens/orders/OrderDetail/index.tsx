import { useTranslation } from 'react-i18next';
import { OrderStatusBadge } from '@/components/OrderStatusBadge';
import { CardList } from '@/components/PagedList';
import { QueryScreen } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { TitleBar } from '@/components/TitleBar';
import type { ScreenProps } from '@/navigation/types';
import { useGetOrderQuery } from '@/store/orderApi';
import { joinDefined } from '@/utils/joinDefined';
import { OrderLineRow } from '../shared/OrderLineRow';
import { OrderMenu } from '../shared/OrderMenu';
import { TotalsCard } from '../shared/TotalsCard';
import { SignedDocument } from './SignedDocument';

/** A read-only order: its PDF or, for a draft that was cancelled, its lines. */
export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  return (
    <QueryScreen title={t('orders.order')} query={useGetOrderQuery(route.params.orderId)}>
      {(order) => (
        <Screen>
          <TitleBar
            title={t('orders.orderNumber', { number: order.number })}
            subtitle={joinDefined([order.customerName, order.supplierName])}
          >
            <OrderStatusBadge status={order.status} />
            <OrderMenu order={order} />
          </TitleBar>
          {order.signedAt ? (
            <SignedDocument order={order} />
          ) : (
            <CardList
              items={order.lines}
              renderItem={(line) => <OrderLineRow line={line} currency={order.currency} />}
              footer={<TotalsCard order={order} />}
            />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
