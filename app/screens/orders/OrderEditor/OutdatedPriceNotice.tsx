import { useTranslation } from 'react-i18next';
import { NoticeBanner } from '@/components/NoticeBanner';
import { extractOrderHeader, hasOutdatedPrice, type OrderWithLines } from '@/domain/order';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateDraftPricesMutation } from '@/store/draftApi';

export function OutdatedPriceNotice({ order }: { order: OrderWithLines }) {
  const { t } = useTranslation();
  const [updateDraftPrices] = useUpdateDraftPricesMutation();
  const [updatePrices] = useAsyncAction(() => updateDraftPrices({ header: extractOrderHeader(order) }).unwrap());
  const count = order.lines.filter(hasOutdatedPrice).length;
  if (count === 0) return null;
  return (
    <NoticeBanner
      icon="tag-outline"
      message={t('orders.outdatedPrices', { count })}
      action={{ label: t('orders.updatePrices'), onPress: updatePrices }}
    />
  );
}
