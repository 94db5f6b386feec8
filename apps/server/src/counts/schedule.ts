interface Schedule {
  lastCountedAt: Date;
  nextDueDate: string;
}

interface ScheduledCloset {
  lastCountedAt: Date | null;
  nextDueDate: string;
  countFrequencyDays: number;
  timeZone: string;
}

/** Constructing a formatter costs far more than using one. */
const dateFormatByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Returns the YYYY-MM-DD date of `instant` in an IANA time zone. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  // The Swedish locale's date format is ISO 8601.
  const dateFormat =
    dateFormatByTimeZone.get(timeZone) ?? new Intl.DateTimeFormat("sv-SE", { timeZone });
  dateFormatByTimeZone.set(timeZone, dateFormat);
  return dateFormat.format(instant);
}

/** Returns the closet's schedule after a count. A late upload never replaces a newer count. */
export function calculateSchedule(closet: ScheduledCloset, submittedAt: Date): Schedule {
  const { lastCountedAt, nextDueDate, countFrequencyDays, timeZone } = closet;
  if (lastCountedAt && lastCountedAt > submittedAt) return { lastCountedAt, nextDueDate };

  const submitDate = getCalendarDate(submittedAt, timeZone);
  return { lastCountedAt: submittedAt, nextDueDate: addDays(submitDate, countFrequencyDays) };
}

function addDays(calendarDate: string, dayCount: number): string {
  const date = new Date(calendarDate);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return getCalendarDate(date, "UTC");
}
