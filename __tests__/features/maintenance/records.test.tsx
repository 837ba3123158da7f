import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { launch, screen, tap, type } from '../../support/app';
import { willPick } from '../../support/native/expo-document-picker';
import { phone, phoneFolder } from '../../support/phone';
import { addTask, saveForm, seen, setMeter } from '../../support/upkeep';

const rowsOf = (query) => phone.databases.get('boat-captain.db').exec(query)[0]?.values ?? [];

function keptFiles() {
  const folder = `${phoneFolder()}/documents/receipts`;
  return existsSync(folder)
    ? readdirSync(folder, { recursive: true }).filter((path) => path.includes('.'))
    : [];
}

async function openOilChange() {
  await launch();
  await tap('Maintenance');
  await addTask('Oil', {
    'Every (hours)': '100',
    'Last done on': '1 Jan 2027',
    'Last done at (hours)': '200',
  });
  await tap(/^Oil/);
}

async function attach(button, ...file) {
  const path = willPick(...file);
  await tap(button);
  return path;
}

test('records move the task on, never back, and deleting a wrong one undoes it', async () => {
  await openOilChange();
  await tap('Record a service');
  await saveForm({ 'Engine hours': '1 234,50', Cost: '1,234' });
  expect(seen(/^Do you mean 1234 or 1.234/)).toBeTruthy();
  expect(rowsOf('SELECT * FROM serviceRecords')).toEqual([]);
  await saveForm({ Cost: '1,234.50', Notes: "Filter'); DROP TABLE serviceRecords; --" });
  expect(seen(/^Cost 1234.50\sFilter'\); DROP/)).toBeTruthy();
  expect(seen('1334.5 h')).toBeTruthy();
  expect(rowsOf('SELECT hours FROM engineMeter')).toEqual([[1234.5]]);

  await tap('Record a service');
  await saveForm({ Date: '25 Dec 2027' });
  expect(seen('That is in the future.')).toBeTruthy();
  await saveForm({ Date: '03/04/2027', 'Engine hours': '250' });
  expect(seen('Which date do you mean?')).toBeTruthy();
  await tap('4 Mar 2027');
  await tap('Save');
  expect(seen('1334.5 h')).toBeTruthy();

  await tap(/1234.5 h/);
  await tap('Delete record');
  await tap('Delete');
  expect(seen('350 h')).toBeTruthy();
});

test('a lower meter reading, and a service with no hours or fewer, are questioned', async () => {
  await openOilChange();
  await tap('Record a service');
  await tap('Save');
  expect(seen('No engine hours')).toBeTruthy();
  await tap('Keep editing');
  await saveForm({ 'Engine hours': '150' });
  expect(seen(/last done at 200 h, and this later service is at 150 h/)).toBeTruthy();
  await tap('Keep editing');
  await saveForm({ 'Engine hours': '3200' });
  // Mending the slip mends the meter that it set.
  await tap(/3200 h/);
  await saveForm({ 'Engine hours': '320' });
  await tap('Back');

  await setMeter('32');
  expect(seen(/The meter stood at 320 h/)).toBeTruthy();
  await tap('Keep editing');
  expect(rowsOf('SELECT hours FROM engineMeter')).toEqual([[320]]);
  await tap('Save');
  await tap('Set it back');
  expect(seen('Meter is behind last service')).toBeTruthy();
});

test('a receipt outlives its original and a restart, and goes with its task', async () => {
  await openOilChange();
  await tap('Record a service');
  await attach('Add PDF', 'notes.txt', 'text', 'text/plain');
  expect(seen('“notes.txt” is not a photo or a PDF.')).toBeTruthy();
  const originals = [
    await attach('Add PDF', '../Facture été.pdf', '%PDF oil', 'application/pdf'),
    await attach('Take photo', 'IMG_1.jpg', 'JPEG', 'image/jpeg'),
  ];
  await saveForm({ 'Engine hours': '300' });
  originals.forEach((path) => rmSync(path));
  const paths = JSON.parse(rowsOf('SELECT attachments FROM serviceRecords')[0][0]).map(({ uri }) => uri);
  expect(paths).toEqual(
    ['pdf', 'jpg'].map((kind) => expect.stringMatching(`^receipts/\\w+/\\w+\\.${kind}$`)),
  );

  await launch();
  await tap('Maintenance');
  await tap(/^Oil/);
  await tap('Open ../Facture été.pdf');
  expect(phone.intents).toMatchObject([
    { action: 'android.intent.action.VIEW', type: 'application/pdf', flags: 1 },
  ]);
  await tap('Share ../Facture été.pdf');
  expect(phone.shared).toEqual([{ name: 'Facture-ete.pdf', mime: 'application/pdf', text: '%PDF oil' }]);
  await tap('Open IMG_1.jpg');
  expect(readFileSync(fileURLToPath(screen.getByLabelText('IMG_1.jpg').props.source.uri), 'utf8')).toBe(
    'JPEG',
  );
  await tap('Close');

  await tap(/300 h/);
  await tap('Remove IMG_1.jpg');
  await tap('Save');
  expect(keptFiles()).toEqual([expect.stringMatching(/pdf$/)]);

  await tap('Delete task');
  await tap('Cancel');
  expect(keptFiles()).toHaveLength(1);
  await tap('Delete task');
  await tap('Delete');
  expect(seen('No tasks yet')).toBeTruthy();
  expect([keptFiles(), rowsOf('SELECT * FROM serviceRecords')]).toEqual([[], []]);
});

test('a failed copy leaves no record and no file, and keeps what was typed', async () => {
  await openOilChange();
  await tap('Record a service');
  await type('Notes', 'New impeller');
  await attach('Add PDF', 'first.pdf', '%PDF', 'application/pdf');
  rmSync(await attach('Add photo', 'purged.png', 'PNG', 'image/png'));
  await saveForm({ 'Engine hours': '300' });
  expect(seen(/^That did not work/)).toBeTruthy();
  expect([keptFiles(), rowsOf('SELECT * FROM serviceRecords')]).toEqual([[], []]);
  expect(rowsOf('SELECT lastDoneHours FROM maintenanceTasks')).toEqual([[200]]);

  await tap('Remove purged.png');
  await tap('Save');
  expect([keptFiles().length, rowsOf('SELECT notes FROM serviceRecords')]).toEqual([1, [['New impeller']]]);
});

test.each([
  ['moved to an earlier day', { Date: '1 May 2027', 'Engine hours': '320' }],
  ['left with no hours', { 'Engine hours': '' }],
])('a slip that is %s gives the meter back its own reading', async (_, correction) => {
  await openOilChange();
  await tap('Back');
  await setMeter('450');
  await tap(/^Oil/);
  await tap('Record a service');
  await saveForm({ 'Engine hours': '3200' });
  expect(rowsOf('SELECT hours FROM engineMeter')).toEqual([[3200]]);
  await tap(/3200 h/);
  await saveForm(correction);
  expect(rowsOf('SELECT hours FROM engineMeter')).toEqual([[450]]);
});
