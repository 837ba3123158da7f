import { giveFix, launch, screen, tap, wait } from '../../support/app';
import { addTask, saveForm, seen } from '../../support/upkeep';

test('the overdue count changes at midnight, and leads to the items', async () => {
  jest.setSystemTime(new Date(2027, 5, 12, 23, 59, 58));
  await launch();
  await tap('Safety gear');
  await tap(/^Fire extinguisher/, 'button');
  await saveForm({ 'Expiry date': 'today' });
  await tap('Back');
  await tap('Maintenance');
  await addTask('Bilge check', {});
  expect(seen('Give days, hours or both.')).toBeTruthy();
  await saveForm({ 'Every (days)': '2', 'Last done on': 'Yesterday' });
  await tap('Back');
  expect(seen('0 overdue')).toBeTruthy();
  await wait(2);
  await tap(/2 overdue/);
  expect(seen('Expired 12 Jun 2027')).toBeTruthy();
  await tap(/^Bilge check/);
  expect(seen('Record a service')).toBeTruthy();
});

test('speed and course are shown only while the fix is fresh', async () => {
  await launch();
  await giveFix({ speed: 2.572, heading: 45 });
  expect(screen.getByLabelText('SOG 5.0 kn')).toBeTruthy();
  expect(screen.getByLabelText('COG 045° true')).toBeTruthy();
  expect(seen('47°30.000′N 002°54.000′W')).toBeTruthy();
  await wait(20);
  expect(screen.getByLabelText('SOG – kn')).toBeTruthy();
  expect(seen('Last fix 20 s ago')).toBeTruthy();
  await giveFix({ accuracy: 80, speed: 2 });
  expect(seen('GPS weak')).toBeTruthy();
  expect(screen.getByLabelText('SOG – kn')).toBeTruthy();
});

test('the lookout notice goes for good once it is understood, and night mode is one tap', async () => {
  await launch();
  expect(seen(/not a substitute for a lookout/)).toBeTruthy();
  await tap('Understood');
  await tap('Turn night mode on');
  await launch();
  expect(screen.queryByText(/not a substitute for a lookout/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Turn night mode off' })).toBeTruthy();
});

test('every tile on Home and every row under More opens a screen', async () => {
  await launch();
  for (const name of [
    'Tides',
    'Watch timer',
    'Barometer',
    'Safety gear',
    'Maintenance',
    'Boat profile',
    'Settings',
  ]) {
    await tap(name, 'button');
    await tap('Back');
  }
  for (const name of ['Chart', 'Logbook']) {
    await tap(name, 'button');
    expect(screen.getByRole('tab', { name, selected: true })).toBeTruthy();
    await tap('Home', 'tab');
  }
  await tap('More', 'tab');
  for (const name of ['Past anchorages', 'Tracks', 'Chart areas', 'Chart sources']) {
    await tap(name, 'button');
    await tap('Back');
  }
});
