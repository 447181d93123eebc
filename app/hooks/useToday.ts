import { useState } from 'react';
import { useAdapters } from '@/context/AdaptersContext';
import { type CalendarDate, convertToCalendarDate } from '@/domain/calendarDate';
import { useForegroundEffect } from './useForegroundEffect';

/** Returns the local date, refreshed when the app returns to the foreground. */
export function useToday(): CalendarDate {
  const { clock } = useAdapters();
  const getToday = () => convertToCalendarDate(clock.getCurrentTime());
  const [today, setToday] = useState(getToday);
  useForegroundEffect(() => setToday(getToday()));
  return today;
}
