import { millisecondsInDay } from "date-fns/constants";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { parseISO } from "date-fns/parseISO";

/** A date without a time of day, as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

// Constructing an Intl.DateTimeFormat costs far more than using one, and lists convert a date per row.
const formatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formatsByTimeZone.set(timeZone, format);
  return format;
}

export function toCalendarDate(instant: Date | string, timeZone: string): CalendarDate {
  const [month, day, year] = getDateFormat(timeZone).format(new Date(instant)).split("/");
  return `${year}-${month}-${day}`;
}

/** Negative when `to` is before `from`. */
export function getDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Fractional 24-hour days between two instants. */
export function getElapsedDays(from: Date | string, to: Date | string): number {
  return differenceInMilliseconds(to, from) / millisecondsInDay;
}
