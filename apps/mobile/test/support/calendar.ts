import type { Calendar } from "@/features/common/use-calendar";

export const CALENDAR: Calendar = {
  now: new Date("2027-01-12T15:00:00Z"),
  today: "2027-01-12",
  timeZone: "America/Chicago",
};
