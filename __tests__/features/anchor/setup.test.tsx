import { pointAt } from '../../../src/lib/geo/sphere';
import { dropAnchor, openAnchorTab, typeTackle } from '../../support/anchoring';
import { ANCHORAGE, fire, giveFix, launch, nextFix, screen, tap, type, wait } from '../../support/app';
import { loopsPlaying, phone } from '../../support/phone';

const valueOf = (label) => screen.getByLabelText(label).props.value;

test('numbers are read as people type them, and a bad one is named beside its field', async () => {
  await openAnchorTab();
  expect(valueOf('Margin (m)')).toBe('15');
  await typeTackle({ Rode: ' 30 ', Depth: '4,5', 'Bow height': '1.5' });
  expect(screen.getByText('39.4 m')).toBeTruthy();
  await typeTackle({ Rode: '500.1', Depth: '0', Length: '⚓', 'Bow height': '', Margin: '-1' });
  await tap('Drop anchor here');
  for (const message of [
    'Must be 500 m or less.',
    'Must be greater than 0.',
    /Type a number/,
    'Fill this in.',
    'Must be 0 or more.',
  ]) {
    expect(screen.getByText(message)).toBeTruthy();
  }
  expect(valueOf('Length (m)')).toBe('⚓');
});

test('last time’s numbers come back, in feet if chosen, and are armed unaltered', async () => {
  await dropAnchor();
  await tap('Raise anchor');
  await tap('Raise anchor');
  phone.storage.set('settings.units', JSON.stringify({ length: 'ft', pressure: 'hPa' }));
  await openAnchorTab();
  expect(valueOf('Rode (ft)')).toBe('98.43');
  await tap('Drop anchor here');
  expect(JSON.parse(phone.storage.get('settings.lastTackle'))).toEqual({
    rodeM: 30,
    depthM: 5,
    bowHeightM: 1,
    lengthM: 10,
    marginM: 0,
  });
});

test('no anchor is dropped on an old or weak fix, but one can be dragged; outside its circle she is questioned', async () => {
  await openAnchorTab();
  await typeTackle();
  await wait(16);
  await giveFix({ accuracy: 31 });
  await tap('Drop anchor here');
  expect(screen.getByText(/no good GPS fix yet/)).toBeTruthy();
  await fire(screen.getByTestId('chart'), 'markerDragEnd', 'anchor', pointAt(ANCHORAGE, 90, 45));
  await nextFix();
  await tap('Start the watch');
  expect(screen.getByText(/She lies 45 m from the anchor/)).toBeTruthy();
  await tap('Go back');
  expect(screen.getByText(/Not watching yet/)).toBeTruthy();
});

test('set late, lying 35 m off, "Already anchored" lets her swing 90° with no alarm', async () => {
  await openAnchorTab();
  await typeTackle();
  await nextFix({ metres: 35, bearing: 180 });
  await tap('Already anchored');
  expect(valueOf('Distance (m)')).toBe('34');
  await type('Bearing (°T)', '360');
  await tap('Place the anchor');
  await tap('Start the watch');
  await tap('Done');
  for (let bearing = 180; bearing <= 270; bearing += 10) await nextFix({ metres: 35, bearing });
  expect(screen.getByText('Holding')).toBeTruthy();
  expect(phone.notifications.shown).toEqual([]);
});

test('a drop marked with no numbers survives a restart, rings after 10 minutes, and can be cancelled', async () => {
  await openAnchorTab();
  await tap('Mark only');
  await openAnchorTab();
  expect(valueOf('Rode (m)')).toBe('');
  await wait(599);
  expect(loopsPlaying()).toEqual([]);
  await wait(1);
  expect(loopsPlaying()).toEqual(['chime']);
  await tap('Go to the anchor');
  await tap('Cancel the mark');
  await tap('Keep it');
  expect(screen.getByText(/^Marked at/)).toBeTruthy();
  await tap('Cancel the mark');
  await tap('Cancel the mark');
  expect(phone.notifications.pending.size).toBe(0);
  await tap('Past anchorages');
  expect(screen.getByText('No anchorages yet')).toBeTruthy();
});

test('with location denied it explains, and leads to the settings', async () => {
  phone.location.permission = 'denied';
  await launch();
  await tap('Anchor', 'tab');
  expect(screen.queryByText('Drop anchor here')).toBeNull();
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(1);
});
