import { useTranslation } from 'react-i18next';
import { StatusBadge } from '@/components/StatusBadge';
import type { Tone } from '@/config/theme';
import type { OrderStatus } from '@/domain/order';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  signed: 'success',
  sent: 'info',
  cancelled: 'error',
};

export function OrderStatusBadge({ status }: { status: OrderStatus }) {
  const { t } = useTranslation();
  return <StatusBadge label={t(`orders.status.${status}`)} tone={STATUS_TONES[status]} />;
}
