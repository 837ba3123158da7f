import { launch, screen, tap } from '../support/app';
import { phone } from '../support/phone';

test('a fresh install opens on Home with empty states and the MOB button, and no sample data', async () => {
  phone.location.permission = 'undetermined';
  await launch();
  expect(screen.getAllByRole('button', { name: 'MOB: man overboard' })).toHaveLength(2);
  expect(screen.getByRole('button', { name: /^Anchor watch/ })).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Allow location' })).toBeTruthy();
  expect(screen.getByText(/^No position yet/)).toBeTruthy();
  expect(screen.getByLabelText('SOG – kn')).toBeTruthy();
  expect(screen.getByLabelText('COG – true')).toBeTruthy();
  expect(screen.getByText('0 overdue')).toBeTruthy();
  expect(screen.getByText(/^Add expiry dates and tasks/)).toBeTruthy();
  expect(screen.getByText(/^No pressure sensor/)).toBeTruthy();
  expect(screen.getByText(/^Choose a port/)).toBeTruthy();
  expect(screen.getByText('Tell the app about your boat')).toBeTruthy();

  await tap('Safety gear');
  expect(screen.queryAllByRole('checkbox', { checked: true })).toHaveLength(0);
  await tap('Back');
  await tap('Maintenance');
  expect(screen.getByText('No tasks yet')).toBeTruthy();

  const db = phone.databases.get('boat-captain.db');
  for (const table of [
    'boatProfile',
    'safetyItems',
    'maintenanceTasks',
    'anchorSessions',
    'logEntries',
    'trackPoints',
  ])
    expect(db.exec(`SELECT * FROM ${table}`)).toEqual([]);
});
