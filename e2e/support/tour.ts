import initSqlJs from 'sql.js';
import { block, mbtilesOf, pictureFor } from '../../__tests__/support/charts/tiles';
import { typeTackle } from './anchoring';
import { LEGS, fillIn, openModule, starting } from './cruise';
import { addAddress, pickFile } from './tileServer';

// Between them these visit every screen, sheet, picker and alarm, and a question, and call `look` on each.

const sheetsWith = (app, look) => async (name, opener) => {
  await app.tap(opener);
  await look(name);
  await app.closeSheet();
};

const alarmsWith = (app, look, page) => async (title, answer) => {
  await page.getByRole('alertdialog').getByRole('heading', { name: title }).waitFor();
  await look(title);
  await app.tap(answer);
};

async function cruise(app, look, { page }) {
  await look('home-empty');
  await app.tab('Anchor');
  await look('setup');
  await sheetsWith(app, look)('already-anchored', 'Already anchored');
  await app.tab('Logbook');
  await look('logbook-empty');
  await app.tap('New passage');
  await app.tap('Add crew');
  await app.tap('Start passage');
  await look('passage-form');
  await app.tap('Back');
  await app.tap('Discard');
  for (const leg of Object.values(LEGS)) await leg(app, look);
  const sheet = sheetsWith(app, look);

  await app.tap(/^12 Jun 2027/);
  await pickFile(app, page, 'till.png', pictureFor({ z: 9, x: 200, y: 200 }, 256), 'Add photo');
  await app.tap('Save');
  await sheet('receipt', 'Open till.png');
  await app.tab('Logbook');
  await sheet('note', 'Add note');
  await sheet('entry', /Incident ended/);
  await app.tab('Logbook');
  await look('logbook');
  await openModule(app, 'Tracks');
  await look('tracks');
  await sheet('track', starting('Track of'));
  await openModule(app, 'Past anchorages');
  await look('anchorages');
  await app.tap(/furthest/);
  await look('anchorage');
  await sheet('anchorage-note', 'Add a note');
}

async function anchorWatch(app, look, { page }) {
  const sheet = sheetsWith(app, look);
  await app.tab('Anchor');
  await app.tap('Practice');
  await app.sees('Holding');
  await look('practice');
  await app.tap('Adjust');
  await app.tap('No-go sector', 'switch');
  await look('adjust');
  await app.tap('Apply');
  await look('toast');
  await app.tap('Undo');
  await sheet('watch-more', 'More for the watch');
  await app.tap('More for the watch');
  await sheet('pointer', starting('Point to'));
  await app.tap('More for the watch');
  await app.tap(starting('Bedside'));
  await look('bedside');
  await app.tap(/leave the bedside view$/);
  await app.tap('Sound');
  await look('sound');
  await app.tap('Test the volume');
  await look('alarm-test');
  await app.tap('Stop the test');
  await app.closeSheet();
  const ringing = alarmsWith(app, look, page);
  await app.tap('Drag');
  while (!(await app.sounding())) await app.wind(5000);
  await ringing('Anchor may be moving', 'Acknowledge');
  await app.tap('Hold');
  await app.tap('Lose GPS');
  await app.wind(65_000);
  await ringing('GPS lost', 'End practice');
}

async function modules(app, look) {
  const sheet = sheetsWith(app, look);
  const visit = async (name, module) => {
    await openModule(app, module);
    await look(name);
  };
  await app.tab('More');
  await look('more');
  await visit('ports', 'Tides');
  await app.type('Port or country', 'brest');
  await app.tap(starting('Brest'));
  await app.tap('Make this the favourite port');
  await look('tides');
  await visit('timer', 'Watch timer');
  await openModule(app, 'Barometer');
  for (const [Pressure, Time] of [
    ['1015', '17:00'],
    ['1011', '20:00'],
  ]) {
    await app.tap('Enter a reading');
    await fillIn(app, { Pressure, Time });
    if (Time === '17:00') await look('reading');
    await app.tap('Save');
  }
  await app.sees(/^Storm warning$/);
  await look('barometer');
  await visit('safety', 'Safety gear');
  await app.tap(starting('Lifejackets'));
  await look('gear');
  await app.tap('Calendar for Expiry date');
  await look('calendar');
  await app.tap('Friday 11 June 2027');
  await app.tap('Save');
  await app.tab('Home');
  await look('home');
  await app.tap(/1 overdue/);
  await look('overdue');

  await visit('settings', 'Settings');
  for (const row of ['Day theme', 'Units', 'Storm threshold']) await sheet(row, starting(row));
  await app.tap(starting('Alarm sounds'));
  await look('alarm-sounds');
  await app.tap('Back');
  await app.tap(starting('About'));
  await look('about');
  await app.tap(starting('Licences'));
  await look('licences');
  await sheet('licence', /MIT$/);
}

async function charts(app, look, { page, tiles }) {
  const sheet = sheetsWith(app, look);
  const previewed = () => page.getByRole('dialog').locator('[data-testid^="tile-"]').first().waitFor();
  await openModule(app, 'Chart sources');
  await look('sources');
  await addAddress(app, page, 'Seamarks', tiles.address);
  await previewed();
  await look('address');
  await app.tap('Save');
  await app.tab('Chart');
  await sheet('layers', 'Layers');
  await look('chart-tiles');
  await openModule(app, 'Chart areas');
  await look('areas-empty');
  const file = mbtilesOf(await initSqlJs(), block(10, 503, 358, 1));
  await pickFile(app, page, 'Bay.mbtiles', file);
  await previewed();
  await look('import');
  await app.tap('Import');
  await app.sees(/^Stored$/);
  await look('areas');
  await app.tap('Download chart area');
  await look('download');
  await sheet('download-sheet', 'Download');
}

/** The alarms and screens that a skipper hopes never to see. */
async function troubles(app, look, { page }) {
  const ringing = alarmsWith(app, look, page);
  await openModule(app, 'Watch timer');
  await app.tap('Start');
  await app.tab('Anchor');
  await app.sees(/GPS ±/);
  await app.tap('Mark only');
  await app.sees(/Not watching yet/);
  await app.wind('30:00');
  await ringing('Not watching yet', /^Remind/);
  await ringing('Watch timer', 'Acknowledge');

  await typeTackle(app);
  await app.nextFix();
  await app.tap('Start the watch');
  await app.tap('Done');
  await app.nextFix({ metres: 20 });
  await app.tap('Adjust');
  await app.tap('No-go sector', 'switch');
  await app.tap('Apply');
  for (let i = 0; i < 2; i++) await app.nextFix({ metres: 35, bearing: 180 });
  await ringing('In the no-go sector', 'Silence 60 s');
  await page.evaluate(() => (navigator.getBattery = async () => ({ level: 0.08, charging: false })));
  await app.nextFix({ metres: 20 });
  await ringing('Battery low', 'Acknowledge');
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => {
      throw new Error('database or disk is full');
    };
  });
  await app.nextFix({ metres: 20 });
  await ringing('Cannot save the watch', 'Acknowledge');

  await page.goto('about:blank');
  await page.clock.setSystemTime('2027-06-15T18:00:00Z');
  await page.goBack();
  await ringing('Watch timer', 'Acknowledge');
  await app.sees(/^Resume/);
  await look('lapsed');

  const url = page.url();
  await page.goto('about:blank');
  const other = await page.context().newPage();
  await other.goto(url);
  await other.getByRole('dialog').waitFor();
  await page.goto(url);
  await app.sees('The app is open in another tab');
  await look('storage');
}

export const TOURS = { cruise, anchorWatch, modules, charts, troubles };
