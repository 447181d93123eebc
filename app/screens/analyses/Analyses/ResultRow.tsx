import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { CardRow } from '@/components/CardRow';
import { Icon } from '@/components/Icon';
import { InitialsAvatar } from '@/components/InitialsAvatar';
import { type AnalysisResult, type AnalysisType, convertActivityToDate } from '@/domain/analysis';
import { parseCalendarDate } from '@/domain/calendarDate';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useToday';
import { joinDefined } from '@/utils/joinDefined';

interface ResultRowProps {
  result: AnalysisResult;
  type: AnalysisType;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress(): void;
}

export function ResultRow({ result, type, isSelected, onPress }: ResultRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatDistance } = useFormatter();
  const today = useToday();
  const { businessName, lastActivity, isFromDraft, distanceKm, pin } = result;
  const source = type === 'noOrders' || type === 'ordered' ? 'order' : 'event';

  function describeActivity(): string {
    if (!lastActivity) return t(`analyses.noActivity.${source}`);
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
          {isSelected !== undefined && (
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={24}
              color={isSelected ? 'primary' : 'secondaryText'}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
