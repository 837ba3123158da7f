import fc from 'fast-check';
import { parse } from 'papaparse';
import { logAsCsv } from '../../../src/lib/logbook/csv';

const PASSAGE = {
  departurePort: '@Brest',
  destinationPort: 'A Coruña',
  skipper: 'Maëlle',
  crew: [
    { name: 'Tom', role: 'mate' },
    { name: 'Ana', role: null },
  ],
};
const ENTRY = {
  t: Date.parse('2027-06-12T22:30:05Z'),
  utcOffsetMin: 120,
  kind: 'position',
  lat: 47.999999,
  lon: -0.5,
  accuracyM: 4.6,
  cogDeg: 359.7,
  sogKn: null,
  pressureHpa: 1013.24,
  note: null,
};
const csvOf = (...entries) => logAsCsv(entries, PASSAGE, (column) => column);
const rowsOf = (csv) => parse(csv, { header: true, skipEmptyLines: true, newline: '\r\n' }).data;

test('numbers stay bare, text is quoted, and what is unknown is blank', () => {
  const [headings, row] = csvOf(ENTRY).split('\r\n');
  expect(headings).toMatch(/^\ufeff"utc","local"/);
  expect(row).toBe(
    `"2027-06-12 22:30:05","2027-06-13 00:30:05","UTC+2","position",47.999999,-0.5,"48°00.000′N 000°30.000′W",5,0,,1013.2,,"'@Brest","A Coruña","Maëlle","Tom (mate), Ana"`,
  );
});

test('the oldest entry comes first', () =>
  expect(rowsOf(csvOf({ ...ENTRY, note: 'later' }, { ...ENTRY, t: 0, note: 'earlier' }))).toMatchObject([
    { note: 'earlier' },
    { note: 'later' },
  ]));

test('any note comes back as it was, and none can run as a formula', () => {
  const note = fc.string({ unit: fc.constantFrom(...'=+-@,;"\'\n\r\t é⚓a1') });
  fc.assert(
    fc.property(note, (text) => {
      const [row, ...more] = rowsOf(csvOf({ ...ENTRY, note: text }));
      expect([text, `'${text}`]).toContain(row.note);
      expect(row.note.trim()).not.toMatch(/^[=+\-@]/);
      expect([row.skipper, more]).toEqual(['Maëlle', []]);
    }),
    { seed: 5, examples: [['=A1\nsecond line']] },
  );
});
