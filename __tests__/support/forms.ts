import { ANCHORAGE, fire, giveFix, screen, tap, wait } from './app';
import { block, mbtilesOf } from './charts/tiles';
import { day, everyKind, note, number, ODD, optional, REQUIRED, shaped, words } from './fields';
import { SEAMARKS } from './fixture';
import { rowsOf } from './logbook';
import { willPick } from './native/expo-document-picker';
import { phone } from './phone';

// Every form of the app, and the buttons that save with no form.

const all = (table) => () => rowsOf(table);
const chartAreas = () => rowsOf('chartAreas').map(({ json }) => JSON.parse(json));

async function openModule(name) {
  await tap('More', 'tab');
  // A second tap goes back to the tab's first screen.
  await tap('More', 'tab');
  await wait(0.1);
  await tap(new RegExp(`^${name}`), 'button');
}

export const inTurn =
  (...steps) =>
  async () => {
    for (const step of steps) await (typeof step === 'function' ? step() : tap(step));
  };
export const more = (name) => () => openModule(name);
export const tab = (name) => () => tap(name, 'tab');

/**
 * In order, since later ones use what earlier ones saved. `open` starts where the last form left off. Once the good
 * values are saved, `stored` must give `expected`. A form that `needsNoDisk` works from memory.
 */
export const FORMS = {
  'the boat and her upkeep': [
    {
      name: 'boat profile',
      open: more('Boat profile'),
      fields: {
        'Boat name': words(),
        'Length (m)': number('10,5'),
        'Bow height (m)': number('1'),
        'Persons aboard': number('3'),
        'Draught (m)': optional(number('1.8')),
        'Call sign': optional({
          good: 'fab 1234',
          refuses: { ...everyKind('letters and digits'), huge: 'Keep it to', pasted: 'Keep it to' },
        }),
        MMSI: optional(shaped('227 123 456', 'An MMSI has nine digits')),
        'Your name': optional(words()),
        'Your e-mail': optional({
          good: "o'neill@example.org",
          refuses: { ...everyKind('Type an address'), huge: 'Keep it to', pasted: 'Keep it to' },
        }),
      },
      stored: all('boatProfile'),
      expected: [{ name: ODD, lengthM: 10.5, callSign: 'FAB 1234', ownerName: ODD }],
    },
    {
      name: 'safety item',
      open: inTurn(more('Safety gear'), 'Add item'),
      fields: { Name: words(), 'Expiry date': optional(day('25 jun 2028')), Quantity: number('2') },
      stored: all('safetyItems'),
      expected: [{ label: ODD, expiresOn: '2028-06-25', quantity: 2 }],
    },
    {
      name: 'engine hours',
      open: inTurn(more('Maintenance'), /^Engine hours/),
      fields: { 'Meter reading (h)': number('1 250,5') },
      stored: all('engineMeter'),
      expected: [{ hours: 1250.5 }],
    },
    {
      name: 'task',
      open: inTurn('Add task'),
      fields: {
        'What to do': words(),
        'Every (days)': optional(number('365')),
        'Every (hours)': optional(number('100')),
        'Last done on': optional(day('2027-01-20')),
        'Last done at (hours)': optional(number('1200')),
      },
      stored: all('maintenanceTasks'),
      expected: [{ title: ODD, intervalDays: 365, givenOn: '2027-01-20' }],
    },
    {
      name: 'service record',
      open: inTurn(/DROP TABLE/, 'Record a service'),
      fields: {
        Date: day('yesterday'),
        'Engine hours': optional(number('1250')),
        Cost: optional(number('84,50')),
        Notes: note,
      },
      stored: all('serviceRecords'),
      expected: [{ cost: 84.5, notes: ODD }],
    },
    {
      name: 'storm threshold',
      open: inTurn(more('Settings'), /^Storm threshold/),
      fields: { 'Fall in 3 h (hPa)': number('4') },
      stored: () => [phone.storage.get('settings.stormDropHpa')],
      expected: ['4'],
    },
    {
      name: 'pressure reading',
      open: inTurn(more('Barometer'), 'Enter a reading'),
      // Its fields are first checked alone, and then against one another.
      fields: { Pressure: number('1013,2', { huge: 'has never been', negative: 'has never been' }) },
      oneByOne: { Time: shaped('0600', 'Type a time'), Date: day('yesterday') },
      stored: all('pressureReadings'),
      expected: [{ hPa: 1013.2 }],
    },
  ],

  'the logbook and the anchor': [
    {
      name: 'passage',
      open: inTurn(tab('Logbook'), 'New passage', 'Add crew'),
      save: 'Start passage',
      fields: {
        'Departure port': words(),
        'Destination port': words(),
        Skipper: words(),
        'Crew 1 name': optional(words()),
        'Crew 1 role': optional(words()),
      },
      stored: all('passages'),
      expected: [{ departurePort: ODD, skipper: ODD, crew: JSON.stringify([{ name: ODD, role: ODD }]) }],
    },
    {
      name: 'Log now',
      open: giveFix,
      save: 'Log now',
      stored: all('logEntries'),
      expected: [{ kind: 'position' }],
    },
    {
      name: 'log entry',
      open: inTurn(/47°30/),
      fields: {
        Note: note,
        Date: day('yesterday'),
        'Time (': shaped('14:05', 'Type a time'),
        'Pressure (hPa)': optional(number('1009')),
        Latitude: optional(shaped('48 21,5 N', 'Type a latitude')),
        Longitude: optional(shaped('-4.5', 'Type a longitude')),
        'COG (° true)': optional(number('270')),
        'SOG (kn)': optional(number('6,5')),
      },
      stored: all('logEntries'),
      expected: [{ note: ODD, lon: -4.5, sogKn: 6.5 }],
    },
    {
      name: 'log note',
      open: inTurn('Add note'),
      fields: { Note: words(5000) },
      stored: all('logEntries'),
      expected: [{ kind: 'position' }, { kind: 'note', note: ODD }],
    },
    {
      name: 'anchor by bearing',
      open: inTurn(tab('Anchor'), giveFix, 'Already anchored'),
      save: 'Place the anchor',
      needsNoDisk: true,
      fields: { 'Bearing (°T)': number('180'), 'Distance (m)': number('20') },
      stored: all('anchorSessions'),
      expected: [{ state: 'setting', anchorLat: expect.closeTo(ANCHORAGE.lat - 0.00018, 5) }],
    },
    {
      name: 'anchor setup',
      open: giveFix,
      save: 'Start the watch',
      needsNoDisk: true,
      fields: {
        'Rode (m)': number('30'),
        'Depth (m)': number('5'),
        'Margin (m)': number('0'),
        'Length (m)': number('10'),
        'Bow height (m)': number('1'),
      },
      stored: all('anchorSessions'),
      expected: [{ state: 'watching', radiusM: expect.closeTo(39.4, 1) }],
    },
    {
      name: 'anchor adjustment',
      open: inTurn('Done', giveFix, 'Adjust'),
      save: 'Apply',
      needsNoDisk: true,
      fields: { 'Rode (m)': number('45'), 'Depth (m)': number('6'), 'Margin (m)': number('5') },
      stored: () => rowsOf('anchorEvents').map(({ json }) => JSON.parse(json)),
      expected: [{ kind: 'adjust', after: { rodeM: 45 } }],
    },
    {
      name: 'anchorage note',
      open: inTurn('Raise anchor', 'Raise anchor', 'Add a note'),
      fields: { Note: note },
      stored: all('anchorSessions'),
      expected: [{ note: ODD }],
    },
  ],

  'charts and tracks': [
    {
      name: 'Record track',
      open: more('Tracks'),
      save: 'Record track',
      stored: all('tracks'),
      expected: [{ state: 'recording' }],
    },
    {
      name: 'track name',
      open: inTurn('Stop track', 'Stop and save', /^Track of/, 'Rename'),
      fields: { Name: words() },
      stored: all('tracks'),
      expected: [{ name: ODD, state: 'saved' }],
    },
    {
      name: 'tile address',
      open: inTurn(more('Chart sources'), /^Seamarks/),
      save: /^(Preview|Save)$/,
      fields: {
        'Tile address': {
          good: SEAMARKS.url,
          refuses: {
            ...everyKind(/https|spaces/),
            empty: REQUIRED,
            huge: 'Keep it to',
            pasted: 'Keep it to',
          },
        },
        Credit: optional(words()),
      },
      beforeSaving: inTurn('Preview'),
      stored: all('tileAddresses'),
      expected: [{ url: SEAMARKS.url, credit: ODD }],
    },
    {
      name: 'chart import',
      open: inTurn(
        () => willPick('Bay.mbtiles', mbtilesOf(globalThis.sqlJs, block(10, 503, 358, 1))),
        'Import MBTiles file',
        () => wait(0.1),
      ),
      save: 'Import',
      fields: { Name: words() },
      stored: chartAreas,
      expected: [{ name: ODD }],
    },
    {
      name: 'chart download',
      open: inTurn(
        tab('Chart'),
        'Download chart area',
        () =>
          fire(
            screen.getAllByTestId('chart').at(-1),
            'regionChange',
            { ...ANCHORAGE, zoom: 16 },
            { north: 47.501, south: 47.5, west: -2.901, east: -2.9 },
          ),
        'Download',
      ),
      save: 'It is allowed: download',
      fullMessage: /can be spared/,
      fields: { Name: words() },
      stored: chartAreas,
      expected: [{ name: ODD }, { name: ODD }],
    },
  ],
};
