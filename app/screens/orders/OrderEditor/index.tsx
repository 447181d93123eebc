import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { QueryScreen } from '@/components/QueryView';
import { extractOrderHeader } from '@/domain/order';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/types';
import { useGetOrderQuery } from '@/store/orderApi';
import { DraftEditor } from './DraftEditor';
import { useOrderListRefresh } from './useOrderListRefresh';

export function OrderEditorScreen({ route }: ScreenProps<'OrderEditor'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [orderId] = useState(() => route.params.orderId ?? createUuid());
  // A skipped query keeps its last data, so the covered editor does not re-render for each tap in the picker.
  const orderQuery = useGetOrderQuery(orderId, { skip: !useIsFocused() });
  useOrderListRefresh();

  if (!route.params.orderId) {
    const initialHeader = {
      id: orderId,
      customerId: route.params.customerId,
      orderDate: today,
      deliveryDate: null,
      notes: null,
    };
    return <DraftEditor initialHeader={initialHeader} order={orderQuery.data ?? null} />;
  }
  return (
    <QueryScreen title={t('orders.order')} query={orderQuery}>
      {(order) => <DraftEditor initialHeader={extractOrderHeader(order)} order={order} />}
    </QueryScreen>
  );
}
