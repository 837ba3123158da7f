import { launch, tap, type } from './app';
import { phone } from './phone';

export async function openModule(name) {
  await launch();
  await tap('More', 'tab');
  await tap(new RegExp(`^${name}`), 'button');
}

export const notified = (title) => phone.notifications.shown.filter((shown) => shown.title === title);

/** The time of day, as it would be typed. */
export const hoursAgo = (hours) => new Date(Date.now() - hours * 3_600_000).toTimeString().slice(0, 5);

export async function enterReading(pressure, hours = 0) {
  await tap('Enter a reading', 'button');
  await type('Pressure', pressure);
  await type('Time', hoursAgo(hours));
  await type('Date', new Date(Date.now() - hours * 3_600_000).toLocaleDateString('sv'));
  await tap('Save');
}
