import { LEGS, fillIn, openModule, starting } from './cruise';
import { addAddress } from './tileServer';

// Between them these visit every screen, sheet, question, picker and kind of alarm screen, and call `look` on each.

const sheetsWith = (app, look) => async (name, opener) => {
  await app.tap(opener);
  await look(name);
  await app.closeSheet();
};

async function cruise(app, look) {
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

async function anchorWatch(app, look) {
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
  await app.tap('Lose GPS');
  await app.wind(65_000);
  await app.sees('Silence 60 s');
  await look('gps-lost');
  await app.tap('End practice');
}

async function modules(app, look, { page, tiles }) {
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

  await visit('sources', 'Chart sources');
  await addAddress(app, page, 'Seamarks', tiles.address);
  await look('address');
  await app.tap('Save');
  await app.tab('Chart');
  await sheet('layers', 'Layers');
  await look('chart-tiles');
  await visit('areas', 'Chart areas');
  await app.tap('Download chart area');
  await look('download');
  await sheet('download-sheet', 'Download');

  await visit('settings', 'Settings');
  for (const row of ['Day theme', 'Units', 'Storm threshold']) await sheet(row, starting(row));
  await app.tap(starting('Alarm sounds'));
  await look('alarm-sounds');
  await app.tap('Back');
  await app.tap(starting('About'));
  await look('about');
  await app.tap(starting('Licences'));
  await look('licences');
}

export const TOURS = { cruise, anchorWatch, modules };
