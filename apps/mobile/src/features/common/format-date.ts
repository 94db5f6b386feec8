import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

import { type CalendarDate, getDaysBetween, toCalendarDate } from "@/domain/calendar-date";

import { formatCount } from "./format-number";
import type { Calendar } from "./use-calendar";

const MAX_DAYS_WITHOUT_YEAR = 300;

/** "Jan 8", or "Jan 8, 2025" when the year is not obvious. */
export function formatDate(date: CalendarDate, { today }: Calendar): string {
  const isDistant = Math.abs(getDaysBetween(today, date)) > MAX_DAYS_WITHOUT_YEAR;
  return format(parseISO(date), isDistant ? "MMM d, yyyy" : "MMM d");
}

/** "today", "tomorrow", "in 3 days", "yesterday" or "4 days ago". */
export function formatRelativeDate(date: CalendarDate, { today }: Calendar): string {
  const dayCount = getDaysBetween(today, date);
  if (dayCount === 0) return "today";
  if (dayCount === 1) return "tomorrow";
  if (dayCount === -1) return "yesterday";
  const duration = formatCount(Math.abs(dayCount), "day");
  return dayCount > 0 ? `in ${duration}` : `${duration} ago`;
}

/** The date of `timestamp` in the account's time zone, as "Jan 8". */
export function formatDay(timestamp: string, calendar: Calendar): string {
  return formatDate(toCalendarDate(timestamp, calendar.timeZone), calendar);
}

/** "9:12 AM" in the account's time zone. */
export function formatTime(timestamp: string, { timeZone }: Calendar): string {
  return new Date(timestamp).toLocaleTimeString("en-US", {
    timeZone,
    hour: "numeric",
    minute: "2-digit",
  });
}

function isToday(timestamp: string, { today, timeZone }: Calendar): boolean {
  return toCalendarDate(timestamp, timeZone) === today;
}

/** "Today" or "Jan 8". */
export function formatDayOrToday(timestamp: string, calendar: Calendar): string {
  return isToday(timestamp, calendar) ? "Today" : formatDay(timestamp, calendar);
}

/** "9:12 AM" for today, and "Jan 8" for any other day. */
export function formatTimeOrDay(timestamp: string, calendar: Calendar): string {
  return isToday(timestamp, calendar)
    ? formatTime(timestamp, calendar)
    : formatDay(timestamp, calendar);
}

/** "Today, 9:12 AM" or "Jan 8, 9:12 AM". */
export function formatDayAndTime(timestamp: string, calendar: Calendar): string {
  return `${formatDayOrToday(timestamp, calendar)}, ${formatTime(timestamp, calendar)}`;
}
