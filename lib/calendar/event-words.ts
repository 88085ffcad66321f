import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { CalendarEvent } from '@/shared/records/kinds/events';

import { dateOf, formatDate, formatDay, formatInstant } from '../format/dates';
import { i18n } from '../i18n';
import { daysOf } from './schedule';

const t = i18n.getFixedT(null, 'calendar');

function timeOf(instant: string): string {
  return formatDate(new Date(instant), 'time');
}

function range(from: string, to: string): string {
  return from === to ? from : t('range', { from, to });
}

/** When an event is, days included. */
export function describeWhen(event: CalendarEvent): string {
  const { first, last } = daysOf(event);
  if (event.allDay) return t('wholeDays', { days: range(formatDay(first), formatDay(last)) });
  if (first !== last) return range(formatInstant(event.start), formatInstant(event.end));
  return i18n.t('dates.dayAndTime', { day: formatDay(first), time: describeHours(event, first) });
}

/** The part of an event that falls on one of its days. */
export function describeHours(event: CalendarEvent, day: string): string {
  const { start, end, allDay } = event;
  const { first, last } = daysOf(event);
  if (first === last) return allDay ? t('allDay') : range(timeOf(start), timeOf(end));

  let hours = t('allDay');
  if (!allDay && day === first) hours = t('from', { time: timeOf(start) });
  if (!allDay && day === last) hours = t('until', { time: timeOf(end) });
  const numberOf = (one: string): number =>
    differenceInCalendarDays(dateOf(one), dateOf(first)) + 1;
  return t('partOfEvent', { hours, number: numberOf(day), total: numberOf(last) });
}
