export type Clock = { hours: number; minutes: number };

const TYPED = /^(\d{1,2}?)(?:[:.,h ]?(\d\d)|h)? ?(?:([ap])\.?(?:m\.?)?)?$/;

/** A time of day as people type it: "14:30", "0930", "9.30", "14h30", "14", "2:30 pm". Null if it is none. */
export function readClock(typed: string): Clock | null {
  const [, hourText, minuteText = '0', half] = TYPED.exec(typed.normalize('NFKC').trim().toLowerCase()) ?? [];
  const [hours, minutes] = [Number(hourText), Number(minuteText)];
  if (!hourText || minutes > 59) return null;
  if (!half) return hours < 24 ? { hours, minutes } : null;
  return hours >= 1 && hours <= 12 ? { hours: (hours % 12) + (half === 'p' ? 12 : 0), minutes } : null;
}
