import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

/** Formats the local day of `date`: "Today", "Yesterday", "12 Oct", or "12 Oct 2022" in another year. */
export function formatDay(date: Date, now: Date): string {
  const dayCount = differenceInCalendarDays(now, date);
  if (dayCount === 0) return "Today";
  if (dayCount === 1) return "Yesterday";
  return format(date, date.getFullYear() === now.getFullYear() ? "d MMM" : "d MMM yyyy");
}

/** Formats the local day and time of `date`: "Today, 14:32". */
export function formatDayAndTime(date: Date, now: Date): string {
  return `${formatDay(date, now)}, ${format(date, "HH:mm")}`;
}

/** Formats how long ago `date` was, to follow a verb: "just now", "5 min ago", "yesterday". */
export function formatTimeAgo(date: Date, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - date.getTime()) / 60_000);
  if (minuteCount === 0) return "just now";
  if (minuteCount > 0 && minuteCount < 60) return `${minuteCount} min ago`;
  return formatDay(date, now).replace(/^[TY]/, (letter) => letter.toLowerCase());
}
