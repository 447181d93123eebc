import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { SelectionMark } from '@/components/SelectionMark';
import { type AnalysisResult, type AnalysisType, convertActivityToDate } from '@/domain/analysis';
import { type CalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDefined } from '@/utils/joinDefined';

export interface ResultContext {
  type: AnalysisType;
  today: CalendarDate;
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
  const { formatDate, formatDistance } = useFormatter();
  const { type, today, hasSupplier } = context;
  const { businessName, lastActivity, isFromDraft, distanceKm, pin } = result;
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
      leading={<InitialsAvatar name={businessName} />}
      isHighlighted={isSelected}
      isChecked={isSelected}
      trailing={
        <>
          {distanceKm !== null && (
            <AppText variant="label" weight="medium">
              {joinDefined([pin?.isApproximate && '≈', formatDistance(distanceKm)], ' ')}
            </AppText>
          )}
          {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
        </>
      }
      onPress={onPress}
    />
  );
}
