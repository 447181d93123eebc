import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { SelectionMark } from '@/components/SelectionMark';
import { type AnalysisResult, type AnalysisType, convertActivityToDate } from '@/domain/analysis';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import type { Coordinates } from '@/domain/distance';
import { useDistanceLabel } from '@/hooks/useDistanceLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

export interface ResultContext {
  type: AnalysisType;
  today: CalendarDate;
  position: Coordinates | null;
  /** The analysis covers the orders of one supplier only. */
  hasSupplier: boolean;
}

interface ResultRowProps {
  result: AnalysisResult;
  context: ResultContext;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress(): void;
}

export function ResultRow({ result, context, isSelected, onPress }: ResultRowProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { type, today, position, hasSupplier } = context;
  const { businessName, lastActivity, isFromDraft, pin } = result;
  const distanceLabel = useDistanceLabel(position, pin);
  const source = type === 'noOrders' || type === 'ordered' ? 'order' : 'event';

  function describeActivity(): string {
    if (!lastActivity) return t(`analyses.noActivity.${source === 'order' && hasSupplier ? 'supplierOrder' : source}`);
    const date = convertActivityToDate(lastActivity);
    const count = differenceInCalendarDays(parseCalendarDate(today), parseCalendarDate(date));
    return joinDefined([
      t(`analyses.lastActivity.${isFromDraft ? 'draft' : source}`, { date: formatDate(date) }),
      count > 0 && t('analyses.dayCount', { count }),
    ]);
  }

  return (
    <CardRow
      title={businessName}
      subtitle={describeActivity()}
      leading={
        isSelected === undefined ? <InitialsAvatar name={businessName} /> : <SelectionMark isSelected={isSelected} />
      }
      isHighlighted={isSelected}
      isChecked={isSelected}
      trailing={
        distanceLabel && (
          <AppText variant="label" weight="medium">
            {distanceLabel}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}
