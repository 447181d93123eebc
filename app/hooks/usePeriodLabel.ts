import { useTranslation } from 'react-i18next';
import type { Period } from '@/domain/period';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

export function usePeriodLabel(): (period: Period) => string {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormatter();
  const today = useToday();
  return (period) =>
    typeof period === 'string'
      ? t(`periods.${period}`)
      : `${formatCompactDate(period.startDate, today)} – ${formatCompactDate(period.endDate, today)}`;
}
