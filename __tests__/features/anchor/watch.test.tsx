import { replayNight } from '../../../src/lib/anchor/night';
import { pointAt } from '../../../src/lib/geo/sphere';
import { crumbsOf } from '../../../src/lib/trail/trail';
import { dropAnchor, openAnchorTab, typeTackle } from '../../support/anchoring';
import { ANCHORAGE, fire, launch, nextFix, screen, setAppState, tap, type, wait } from '../../support/app';
import { breakCall, fillDisk, loopsPlaying, mendCalls, phone } from '../../support/phone';

const trailState = () => require('../../../src/services/anchor/trail').trailState.getState();
const crumbs = () => crumbsOf(trailState().trail.bands);
const rows = (table) =>
  phone.databases.get('boat-captain.db').exec(`SELECT count(*) FROM ${table}`)[0].values[0][0];
const readout = (name) => screen.getAllByLabelText(name).at(-1);
const drag = (id, bearing, metres) =>
  fire(screen.getByTestId('chart'), 'markerDragEnd', id, pointAt(ANCHORAGE, bearing, metres));

async function fixes(count, where) {
  for (let i = 0; i < count; i++) await nextFix(typeof where === 'function' ? where(i) : where);
}

test('the dock shows only what is live, and a restart resumes the watch with its trail and gap', async () => {
  await dropAnchor();
  expect(readout('Distance 20 m of 39.4 m')).toBeTruthy();
  expect(readout('Bearing 180° to anchor')).toBeTruthy();
  expect(phone.keptAwake.has('anchor')).toBe(true);
  await nextFix({ metres: 90, accuracy: 45 });
  expect(screen.getByText('GPS weak')).toBeTruthy();
  expect(readout('GPS ±45 m, weak')).toBeTruthy();
  await wait(20);
  expect(readout('Distance – of 39.4 m')).toBeTruthy();
  await wait(40);
  await launch();
  await nextFix({ metres: 25 });
  await tap(/^Anchor: Holding, 25 m of 39 m/);
  expect(crumbs().map(({ run, distanceM }) => [run, Math.round(distanceM)])).toEqual([
    [0, 20],
    [1, 25],
  ]);
  expect(screen.getByText(/^Unwatched/)).toBeTruthy();

  // A trail that could not be read is tried again by the next screen.
  await launch();
  breakCall('sqlite.other');
  await tap('Anchor', 'tab');
  expect(crumbs()).toEqual([]);
  mendCalls();
  await tap('Adjust');
  expect(crumbs()).toHaveLength(2);
});

test('more rode is previewed, applied with the same anchor and trail, recorded, and can be undone', async () => {
  await dropAnchor();
  await tap('Adjust');
  await type('Rode (m)', '45');
  expect(screen.getByText('54.6 m')).toBeTruthy();
  await tap('Apply');
  await fixes(2, { metres: 50 });
  expect(readout('Distance 50 m of 54.6 m')).toBeTruthy();
  expect([loopsPlaying(), crumbs().length]).toEqual([[], 3]);
  await tap('Undo');
  await tap('More for the watch');
  expect(screen.getByText('Radius 39.4 m to 54.6 m')).toBeTruthy();
  await fixes(2, { metres: 50 });
  expect(loopsPlaying()).toEqual(['foghorn']);
});

test('her sheering shows; moving the mark keeps the trail; a stray touch moves nothing; the watch never pauses', async () => {
  await dropAnchor();
  await fixes(24, (i) => ({ from: pointAt(ANCHORAGE, 0, 20), metres: 4 * Math.sin(i / 2), bearing: 90 }));
  const lons = crumbs().map((crumb) => crumb.lon);
  expect((Math.max(...lons) - Math.min(...lons)) * 75_100).toBeCloseTo(8, 0);
  await fire(screen.getByTestId('chart'), 'longPress', pointAt(ANCHORAGE, 0, 15));
  expect(readout(/^Distance 20 m/)).toBeTruthy();
  await tap('Adjust');
  await drag('anchor', 0, 15);
  await nextFix({ metres: 20 });
  await tap('Apply');
  expect(readout(/^Distance 5 m/)).toBeTruthy();
  expect(crumbs()).toHaveLength(26);
  await tap('Adjust');
  await nextFix({ metres: 90 });
  expect(loopsPlaying()).toEqual(['foghorn']);
});

test('two fixes in a no-go sector set by its handles ring', async () => {
  await dropAnchor();
  await tap('Adjust');
  await tap('No-go sector');
  await drag('fromDeg', 80, 39);
  await drag('toDeg', 100, 39);
  await drag('fromM', 90, 10);
  await tap('Apply');
  await nextFix({ metres: 15, bearing: 90 });
  expect(loopsPlaying()).toEqual([]);
  await nextFix({ metres: 15, bearing: 90 });
  expect(screen.getByText('15 m E of the anchor')).toBeTruthy();
  expect(loopsPlaying()).toEqual(['foghorn']);
});

test('the alarm stays on when she swings back, says when it was a jump, and then offers to ignore jumps', async () => {
  await dropAnchor();
  await fixes(12, { metres: 20, speed: 0 });
  await setAppState('background');
  await nextFix({ metres: 65, speed: 0 });
  await nextFix({ metres: 20, speed: 0 });
  await setAppState('active');
  expect(loopsPlaying()).toEqual(['foghorn']);
  expect(screen.getByText(/is back inside/)).toBeTruthy();
  expect(screen.getByText(/looks like a GPS jump/)).toBeTruthy();
  await tap('Silence 60 s');
  await tap(/Ignore jumps\?/);
  await nextFix({ metres: 65, speed: 0 });
  expect(phone.storage.get('settings.ignoreJumps')).toBe('true');
});

test('a crash in the chart takes neither the readings nor the alarm with it', async () => {
  jest.doMock('../../../src/map/Chart', () => ({
    Chart() {
      throw new Error('The chart crashed');
    },
  }));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  try {
    await dropAnchor();
    expect(screen.getByText(/chart could not be drawn/)).toBeTruthy();
    await nextFix({ metres: 70 });
    expect(loopsPlaying()).toEqual(['foghorn']);
    await tap('Silence 60 s');
    expect(readout(/^Distance 70 m/)).toBeTruthy();
  } finally {
    jest.dontMock('../../../src/map/Chart');
    logged.mockRestore();
  }
});

test('re-anchoring 300 m away quiets the alarm, keeps the numbers, and keeps the earlier anchorage', async () => {
  await dropAnchor();
  await fixes(2, { metres: 50 });
  await tap('Re-anchor');
  await tap('Re-anchor');
  expect(loopsPlaying()).toEqual([]);
  await openAnchorTab();
  expect(screen.getByText('Re-anchoring')).toBeTruthy();
  expect(screen.getByText('Not watching yet')).toBeTruthy();
  expect(crumbsOf(trailState().previous.trail.bands)).toHaveLength(3);
  await nextFix({ metres: 300 });
  await tap('Drop anchor here');
  await tap('Done');
  await nextFix({ metres: 320 });
  expect(readout('Distance 20 m of 39.4 m')).toBeTruthy();
  await tap('More', 'tab');
  await tap(/^Past anchorages/);
  await tap(/furthest 50 m/);
  expect(readout('Alarms 1 for drift')).toBeTruthy();
});

test('the night’s account takes a note, is shared in both forms, and is deleted with its points', async () => {
  await dropAnchor();
  await fixes(2, { metres: 50 });
  await tap('End the watch');
  await tap('Raise anchor');
  expect([loopsPlaying(), phone.notifications.pending.size, phone.keptAwake.size]).toEqual([[], 0, 0]);
  expect(readout('Furthest 50 m of 39.4 m')).toBeTruthy();
  await tap('Add a note');
  await type('Note', `Weed; "poor" holding'); DROP TABLE anchorSessions; ⚓`);
  await tap('Save');
  expect(screen.getByText(/DROP TABLE anchorSessions; ⚓/)).toBeTruthy();

  await tap('Share as GPX');
  await tap('Share for replay');
  const [gpx, night] = phone.shared;
  expect(gpx.text.match(/<trkpt/g)).toHaveLength(3);
  expect(replayNight(JSON.parse(night.text), { ignoreJumps: false }).alerts).toEqual([
    { t: 15, kind: 'drag' },
  ]);

  await tap('Delete anchorage');
  await tap('Delete');
  expect(['anchorSessions', 'anchorEvents', 'anchorTrails', 'trackPoints'].map(rows)).toEqual([0, 0, 0, 0]);
});

test('the swing finds an anchor that was marked 14 m out, and one tap moves the mark there', async () => {
  await dropAnchor({ Margin: '15' });
  const anchor = pointAt(ANCHORAGE, 45, 14);
  await setAppState('background');
  for (let i = 0; i < 120; i++) {
    await wait(25);
    await nextFix({ from: anchor, metres: 33, bearing: 300 + 2 * i });
  }
  await setAppState('active');
  expect(phone.notifications.shown).toEqual([]);
  await tap(/^The swing puts the anchor 1\d m NE\. Move it\?$/);
  expect(readout(/^Distance 3[1-5] m/)).toBeTruthy();
  expect(screen.queryByText(/^The swing puts/)).toBeNull();
});

test('the early warning rings inside the circle with its own sound and reason, and an answer ends it', async () => {
  await dropAnchor({ Margin: '50' });
  await setAppState('background');
  await fixes(240, (i) => ({ metres: 33, bearing: 8 * Math.sin(i / 4) }));
  for (let metres = 33; metres < 70 && !loopsPlaying().length; metres += 0.5) await nextFix({ metres });
  await setAppState('active');
  expect(loopsPlaying()).toEqual(['pips']);
  expect(screen.getByText(/^\d+ m beyond her swing, moving N for \d+ (s|min)$/)).toBeTruthy();
  await tap('Acknowledge');
  expect(loopsPlaying()).toEqual([]);
});

test('an outage shows behind "Dragging", and a night that could not be saved says so', async () => {
  await openAnchorTab();
  fillDisk();
  await typeTackle();
  await tap('Drop anchor here');
  await tap('Acknowledge');
  await nextFix({ metres: 70 });
  await wait(65);
  expect(screen.getByText('Last good fix 1 min ago', { includeHiddenElements: true })).toBeTruthy();
  await tap('End the watch');
  await tap('Raise anchor');
  expect(screen.getByText('This anchorage is not saved')).toBeTruthy();
});

test('the bedside view shows status and distance, and one tap leaves it', async () => {
  await dropAnchor();
  await tap('More for the watch');
  await tap(/^Bedside view/);
  await tap('Holding, 20 m. Tap to leave the bedside view');
  expect(screen.queryByLabelText(/bedside/)).toBeNull();
});

test('practice starts with an hour drawn, rings for each trouble, and leaves no record', async () => {
  await openAnchorTab();
  await tap('Practice');
  await wait(1);
  expect(crumbs().at(-1).t - crumbs()[0].t).toBeGreaterThan(59 * 60_000);
  expect(screen.queryByText('Practice')).toBeNull();
  await tap('Shift the wind');
  await tap('Lose GPS');
  await wait(62);
  expect(loopsPlaying()).toEqual(['warble']);
  await tap('Silence 60 s');
  await tap('Regain GPS');
  await tap('Drag');
  await wait(90);
  expect(loopsPlaying()).toEqual(['foghorn']);
  expect(screen.getByText('Practice alarm')).toBeTruthy();
  await tap('End practice');
  expect([loopsPlaying(), phone.notifications.pending.size, phone.location.task]).toEqual([[], 0, null]);
  expect(['anchorSessions', 'trackPoints'].map(rows)).toEqual([0, 0]);
  expect(phone.storage.has('settings.lastTackle')).toBe(false);
});
