import { parse } from 'papaparse';
import { fire, giveFix, launch, nextFix, screen, setAppState, tap, type, wait } from '../../support/app';
import { database, rowsOf, startPassage } from '../../support/logbook';
import { sensors } from '../../support/native/expo-sensors';
import { fillDisk, mendCalls, phone } from '../../support/phone';

async function openNewPassage() {
  await launch();
  await tap('Logbook');
  await startPassage();
}

async function skipDays(days) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + days * 86_400_000);
  await setAppState('active');
}

test('a passage takes its ports, skipper and crew, and can be edited, closed and deleted', async () => {
  await launch();
  await tap('Logbook');
  expect(screen.getByText('No passages yet')).toBeTruthy();
  await tap('New passage');
  for (let row = 0; row < 3; row++) await tap('Add crew');
  await type('Crew 1 name', 'Left ashore');
  await type('Crew 2 role', 'Mate');
  await tap('Remove crew 1');
  await tap('Start passage');
  expect(screen.getAllByText('Fill this in.')).toHaveLength(3);
  expect(screen.getByText('Give a name for this role.')).toBeTruthy();
  await type('Crew 1 name', " O'Neill ");
  await type('Departure port', 'Brest');
  await type('Destination port', 'Cork');
  await type('Skipper', 'Maëlle');
  await tap('Start passage');
  expect(screen.getByText("Crew: O'Neill (Mate)")).toBeTruthy();

  await tap('Edit passage');
  await type('Destination port', 'Kinsale');
  await tap('Save');
  await giveFix();
  await tap('Log now');
  await tap('Close passage');
  await tap('Close passage');
  expect(screen.queryByText('Log now')).toBeNull();
  await tap('Back');
  await tap('New passage');
  expect(screen.getByLabelText('Departure port').props.value).toBe('Kinsale');
  await type('Destination port', 'Dingle');
  await tap('Start passage');
  await tap('Back');
  const routes = screen.getAllByText(/^\w+ to \w+$/).map((route) => route.props.children);
  expect(routes).toEqual(['Kinsale to Dingle', 'Brest to Kinsale']);

  await tap(/^Brest to Kinsale/);
  await tap('Delete passage');
  await tap('Cancel');
  expect(rowsOf('logEntries')).toHaveLength(1);
  await tap('Delete passage');
  await tap('Delete');
  expect(screen.queryByText('Brest to Kinsale')).toBeNull();
  expect(rowsOf('logEntries')).toEqual([]);
});

test('what is unknown or old is logged as blank, and with no fix a note is still saved', async () => {
  sensors().pressureHpa = 1013.2;
  await openNewPassage();
  await nextFix({ speed: -1, heading: -1 });
  await tap('Log now');
  expect(screen.getByText('COG – · SOG – · 1013.2 hPa')).toBeTruthy();
  await nextFix({ speed: 2, heading: 0 });
  await tap('Log now');
  await wait(16);
  await tap('Log now');
  await type('Note', 'Fog');
  await tap('Save');
  expect(rowsOf('logEntries')).toMatchObject([
    { kind: 'position', cogDeg: null, sogKn: null, pressureHpa: 1013.2 },
    { kind: 'position', cogDeg: 0, sogKn: expect.closeTo(3.89) },
    { kind: 'note', lat: null, lon: null, sogKn: null, note: 'Fog' },
  ]);

  phone.location.permission = 'denied';
  await skipDays(0);
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(1);
});

test('a day with no entry is flagged until it is written up, and closing stops the flags', async () => {
  await openNewPassage();
  await giveFix();
  await tap('Log now');
  await skipDays(2);
  expect(screen.getAllByText('No entry')).toHaveLength(2);
  await tap(/^Write an entry for/);
  await tap('Save');
  expect(screen.getByText('Write a note, or give a position.')).toBeTruthy();
  await type('Latitude', '49 10,5 n');
  await tap('Save');
  expect(screen.getByText('Give both latitude and longitude, or neither.')).toBeTruthy();
  await type('Longitude', '-5.25');
  await tap('Save');
  expect(screen.getByText('49°10.500′N 005°15.000′W')).toBeTruthy();
  expect(screen.getAllByText('No entry')).toHaveLength(1);

  await tap('Close passage');
  await tap('Close passage');
  await skipDays(3);
  expect(screen.getAllByText('No entry')).toHaveLength(1);
  await tap('Reopen');
  expect(screen.getByText('Reopen this passage?')).toBeTruthy();
  await tap('Reopen');
  expect(screen.getAllByText('No entry')).toHaveLength(4);
});

test('editing changes only what was retyped, survives a failed save, and is exported', async () => {
  await openNewPassage();
  await nextFix({ metres: 123.456, bearing: 33, speed: 2.345, heading: 33.333 });
  await tap('Log now');
  const [logged] = rowsOf('logEntries');
  const note = '=1+1, "été"\nsecond line';
  await tap(/COG 033°/);
  await type('Note', note);
  await type('Date', 'tomorrow');
  await tap('Save');
  expect(screen.getByText('That time is still to come.')).toBeTruthy();
  await type('Date', 'today');
  await type(/^Time/, 'noonish');
  expect(screen.getByText('Type a time, such as 14:30 or 1430.')).toBeTruthy();
  await type(/^Time/, new Date(logged.t).toTimeString().slice(0, 5));
  fillDisk();
  await tap('Save');
  expect(screen.getByText(/storage is full/)).toBeTruthy();
  mendCalls();
  phone.freeBytes = 1e9;
  await tap('Save');
  expect(rowsOf('logEntries')).toEqual([{ ...logged, note }]);

  await tap('Export CSV');
  const [{ name, mime, text }] = phone.shared;
  expect([name, mime]).toEqual([expect.stringMatching(/^Log-2027-06-1\d-Brest-Falmouth\.csv$/), 'text/csv']);
  expect(parse(text, { header: true, skipEmptyLines: true }).data).toMatchObject([
    { 'Time (UTC)': '2027-06-12 18:00:05', Longitude: '-2.899105', Note: `'${note}`, Skipper: 'Maëlle' },
  ]);

  await tap(/COG 033°/);
  await tap('Delete entry');
  expect(rowsOf('logEntries')).toHaveLength(1);
  await tap('Delete');
  expect(rowsOf('logEntries')).toEqual([]);
  expect(screen.getByText('No entry')).toBeTruthy();
});

test('a long passage is read in whole days as it is scrolled, and no unread day is flagged', async () => {
  await openNewPassage();
  const [{ id, startedOn }] = rowsOf('passages');
  for (let hour = 0; hour < 10 * 24; hour++) {
    const row = [`entry${hour}`, id, Date.parse(startedOn) + hour * 3_600_000];
    database().run(
      "INSERT INTO logEntries (id, passageId, t, utcOffsetMin, kind) VALUES (?, ?, ?, 0, 'note')",
      row,
    );
  }
  await skipDays(9);
  await tap('Back');
  await tap(/^Brest to Falmouth/);
  const entriesByDay = () =>
    screen.getByTestId('log').props.data.flatMap((line) => line.entries?.length ?? []);
  expect(entriesByDay().filter(Boolean)).toEqual([24, 24]);
  expect(entriesByDay().at(-1)).toBe(24);
  for (let scroll = 0; scroll < 3; scroll++) await fire(screen.getByTestId('log'), 'endReached');
  expect(entriesByDay().filter(Boolean)).toEqual(Array(10).fill(24));

  await tap('Export CSV');
  expect(phone.shared[0].text.trim().split('\r\n')).toHaveLength(241);
});
