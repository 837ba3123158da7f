const CLOCK = /^(\d{1,2})(?:\s*[:.,h ]?\s*([0-5]\d)|\s*h)?\s*([ap])?\.?(?:m\.?)?$/;

/** HH:mm from a time as people type it: "14:05", "1405", "14h05", "9", "2.05 pm". Else null. */
export function readClock(typed: string): string | null {
  const [, hours, minutes = '00', half] = CLOCK.exec(typed.trim().toLowerCase()) ?? [];
  const hour = Number(hours);
  if (!(half ? hour >= 1 && hour <= 12 : hour <= 23)) return null;
  const ofDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(ofDay).padStart(2, '0')}:${minutes}`;
}
