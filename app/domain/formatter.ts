import { type CalendarDate, type Instant, parseCalendarDate } from './calendarDate';

export type Formatter = ReturnType<typeof createFormatter>;

const DATE_STYLES = {
  /** 8 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 8 Jan 2027 */
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 8 January 2027 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Friday 8 January */
  weekday: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Fri */
  shortWeekday: { weekday: 'short' },
  /** Jan */
  month: { month: 'short' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Intl constructors are slow on Hermes, so each format is created once, on first use. */
function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? createValue(key);
    cache.set(key, value);
    return value;
  };
}

function createFormatter(locale: string) {
  const getMoneyFormat = memoizeByKey(
    (currency: string) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 })
  );
  const getNumberFormat = memoizeByKey(
    (maximumFractionDigits: number) => new Intl.NumberFormat(locale, { maximumFractionDigits })
  );
  const getDateFormat = memoizeByKey(
    (style: keyof typeof DATE_STYLES) => new Intl.DateTimeFormat(locale, DATE_STYLES[style])
  );
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });
  const formatNumber = (value: number, maxDecimals = 3) => getNumberFormat(maxDecimals).format(value);
  const decimalSeparator = formatNumber(1.5).charAt(1);

  return {
    locale,
    formatNumber,
    /** Formats units and cents separately, because `cents / 100` is inexact for the largest totals. */
    formatMoney(cents: number, currency: string): string {
      const fraction = String(Math.abs(cents) % 100).padStart(2, '0');
      const units = Math.trunc(cents / 100);
      return getMoneyFormat(currency)
        .format(units)
        .replace(/00(?=\D*$)/, fraction);
    },
    formatPercent: (percent: number) => `${formatNumber(percent)}%`,
    /** Formats the initial text of a number field, without digit grouping. */
    formatDecimalInput: (value: number) => String(value).replace('.', decimalSeparator),
    formatMoneyInput: (cents: number) => (cents / 100).toFixed(2).replace('.', decimalSeparator),
    formatDistance: (distanceKm: number) => `${formatNumber(distanceKm, distanceKm < 10 ? 1 : 0)} km`,
    formatFileSize(sizeBytes: number): string {
      if (sizeBytes < 2 ** 20) return `${formatNumber(Math.ceil(sizeBytes / 2 ** 10))} kB`;
      if (sizeBytes < 2 ** 30) return `${formatNumber(sizeBytes / 2 ** 20, 1)} MB`;
      return `${formatNumber(sizeBytes / 2 ** 30, 1)} GB`;
    },
    formatDate: (date: CalendarDate, style: keyof typeof DATE_STYLES = 'medium') =>
      getDateFormat(style).format(parseCalendarDate(date)),
    /** Omits the year when it is the year of `today`. */
    formatCompactDate: (date: CalendarDate, today: CalendarDate) =>
      getDateFormat(date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium').format(parseCalendarDate(date)),
    formatTime: (time: Instant | Date) => timeFormat.format(new Date(time)),
  };
}

export const getFormatter = memoizeByKey(createFormatter);
