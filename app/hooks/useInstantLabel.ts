import { useAdapters } from '@/context/AdaptersContext';
import { convertToCalendarDate, type Instant } from '@/domain/calendarDate';
import { useFormatter } from './useFormatter';

/** Returns a function that formats an instant as "8 Jan, 10:30", with the year unless it is the current one. */
export function useInstantLabel(): (instant: Instant) => string {
  const { clock } = useAdapters();
  const { formatCompactDate, formatTime } = useFormatter();
  return function formatInstant(instant) {
    const today = convertToCalendarDate(clock.getCurrentTime());
    return `${formatCompactDate(convertToCalendarDate(new Date(instant)), today)}, ${formatTime(instant)}`;
  };
}
