import { useEffect, useState } from "react";

import { useCurrentUser } from "@/data/auth/hooks";
import { type CalendarDate, toCalendarDate } from "@/domain/calendar-date";

const UPDATE_INTERVAL_MS = 60_000;

export interface Calendar {
  now: Date;
  today: CalendarDate;
  timeZone: string;
}

/** Returns the current time in the account's time zone. It advances while the screen stays open. */
export function useCalendar(): Calendar {
  const { timeZone } = useCurrentUser().account;
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return { now, today: toCalendarDate(now, timeZone), timeZone };
}
