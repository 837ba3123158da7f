import { giveFix, launch, screen, settle, tap } from '../support/app';
import { loopsPlaying, phone } from '../support/phone';

test('a database from a newer release is refused untouched', async () => {
  const db = new globalThis.sqlJs.Database();
  db.exec('CREATE TABLE future (x); PRAGMA user_version = 99');
  const before = db.export();
  phone.databases.set('boat-captain.db', db);
  await launch();
  expect(screen.getByText(/saved by a newer release/)).toBeTruthy();
  expect(db.export()).toEqual(before);
});

test('an alarm covers the screens, survives a restart, and stops when answered', async () => {
  await launch();
  await giveFix();
  await settle(() => require('../../src/services/alarms/soundTest').testSound('bell'));
  await launch();
  expect(loopsPlaying()).toEqual(['bell']);
  await tap('Stop the test');
  expect(loopsPlaying()).toEqual([]);
  expect(phone.notifications.pending.size).toBe(0);
});
