import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppText } from '@/components/AppText';
import { useFormatter } from '@/hooks/useFormatter';
import { useGetOrderQuery } from '@/store/orderApi';

export function TotalFooter({ orderId, currency, onReview }: { orderId: string; currency: string; onReview(): void }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { data: order } = useGetOrderQuery(orderId);
  return (
    <ActionFooter primary={{ label: t('orders.review'), onPress: onReview }}>
      <View>
        <AppText variant="caption" color="secondaryText">
          {t('orders.lineCountWithVat', { count: order?.lines.length ?? 0 })}
        </AppText>
        <AppText variant="largeAmount">{formatMoney(order?.totalCents ?? 0, currency)}</AppText>
      </View>
    </ActionFooter>
  );
}
