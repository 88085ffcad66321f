import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '../i18n';

const STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  shortDay: { day: 'numeric', month: 'short' },
  dayWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: Date, style: keyof typeof STYLES): string {
  // A formatter keeps the zone that it was made in, and travellers change theirs.
  const key = style + new Date().getTimezoneOffset();
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(undefined, STYLES[style]);
  formatters.set(key, formatter);
  return formatter.format(date);
}

/** The `YYYY-MM-DD` on which a moment falls, on this device. */
export function dayOf(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function today(): string {
  return dayOf(new Date());
}

/** A day's start on this device. `new Date(day)` would be UTC, and so the day before in America. */
export function dateOf(day: string): Date {
  return parseISO(day);
}

const NEAR_DAYS = ['yesterday', 'today', 'tomorrow'] as const;

export function formatDay(day: string): string {
  const date = dateOf(day);
  const now = new Date();
  const near = NEAR_DAYS[differenceInCalendarDays(date, now) + 1];
  if (near) return i18n.t(`dates.${near}`);
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'day' : 'dayWithYear');
}

/** Takes a day or a `YYYY-MM`. */
export function formatMonth(dayOrMonth: string): string {
  return formatDate(dateOf(dayOrMonth), 'month');
}

export function formatInstant(instant: string): string {
  const date = new Date(instant);
  return i18n.t('dates.dayAndTime', {
    day: formatDay(dayOf(date)),
    time: formatDate(date, 'time'),
  });
}
