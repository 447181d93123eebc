import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { SupplierLogo } from '@/components/SupplierLogo';
import { LAYOUT } from '@/config/layout';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { useDuplicateOrderMutation, useListLastOrdersQuery } from '@/store/orderApi';
import { joinDefined } from '@/utils/joinDefined';

/** A row per supplier that the customer has signed an order with. A press opens a copy of the latest as a draft. */
export function RepeatOrderRows({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCompactDate, formatMoney } = useFormatter();
  const today = useToday();
  const { data: orders = [] } = useListLastOrdersQuery(customerId);
  const [duplicateOrder] = useDuplicateOrderMutation();
  const [repeatOrder] = useAsyncAction(async (orderId: string) => {
    navigation.navigate('OrderEditor', { orderId: await duplicateOrder(orderId).unwrap() });
  });
  if (orders.length === 0) return null;
  return (
    <View style={LAYOUT.stack}>
      {orders.map((order) => (
        <CardRow
          key={order.id}
          title={t('orders.repeat')}
          subtitle={joinDefined([order.supplierName, formatCompactDate(order.orderDate, today)])}
          leading={<SupplierLogo name={order.supplierName} logoPath={order.supplierLogoPath} size={36} />}
          trailing={
            <View style={LAYOUT.row}>
              <AppText variant="label" weight="medium">
                {formatMoney(order.totalCents, order.currency)}
              </AppText>
              <Icon name="repeat" color="primary" />
            </View>
          }
          onPress={() => repeatOrder(order.id)}
        />
      ))}
    </View>
  );
}
