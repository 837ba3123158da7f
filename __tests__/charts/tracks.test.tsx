import { giveFix, killApp, launch, nextFix, screen, setAppState, tap, type, wait } from '../support/app';
import { breakCall, mendCalls, phone } from '../support/phone';
import { openPage } from './support';

const pointCount = () =>
  phone.databases
    .get('boat-captain.db')
    .exec("SELECT count(*) FROM trackPoints WHERE parentType = 'track'")[0].values[0][0];

async function startRecording() {
  await launch();
  await giveFix();
  await openPage('Tracks');
  await tap('Record track');
}
async function sail(...metres) {
  for (const m of metres) await nextFix({ metres: m });
}
async function stop() {
  await tap('Stop track');
  await tap('Stop and save');
}

test('a track goes on with the app locked or dead, and can be renamed, shared and deleted', async () => {
  await startRecording();
  await sail(100, 200);
  await setAppState('background');
  await sail(300);
  for (const metres of [400, 500]) {
    killApp();
    await sail(metres);
  }
  await launch();
  await openPage('Tracks');
  await wait(61);
  expect(screen.getByText('Waiting for GPS · 0.27 NM')).toBeTruthy();
  await sail(826, 926);
  await stop();
  expect(phone.location.task).toBeNull();

  expect(screen.getByText('0.50 NM')).toBeTruthy();
  await tap(/^Track of /);
  await tap('Rename');
  await type('Name', "  Île d'Houat <& back>/2 ");
  await tap('Save');
  await tap(/^Île d'Houat/);
  await tap('Share as GPX');
  const [{ name, text }] = phone.shared;
  expect(name).toBe('Ile-d-Houat-back-2.gpx');
  expect(text).toContain('<name>Île d&#39;Houat &lt;&amp; back&gt;/2</name>');
  expect(
    text
      .split('<trkseg>')
      .slice(1)
      .map((segment) => segment.match(/<trkpt/g).length),
  ).toEqual([6, 2]);
  expect(text).toMatch(/<\/trkseg>\n<\/trk><\/gpx>\n$/);

  await tap('Delete track');
  await tap('Cancel');
  expect(pointCount()).toBe(8);
  await tap('Delete track');
  await tap('Delete');
  expect(screen.getByText('No tracks yet')).toBeTruthy();
  expect(pointCount()).toBe(0);
});

test('stopping a track leaves the anchor watch and its GPS running', async () => {
  await startRecording();
  await tap('Anchor', 'tab');
  for (const [label, text] of Object.entries({ Rode: '30', Depth: '5', Length: '10', 'Bow height': '1' }))
    await type(`${label} (m)`, text);
  await tap('Drop anchor here');
  await tap('Done');
  await tap('Chart', 'tab');
  await stop();
  expect(phone.location.task).not.toBeNull();
  await sail(200, 200);
  expect(screen.getByRole('button', { name: /Silence/ })).toBeTruthy();
});

test('a track that cannot be saved says so, and picks up again', async () => {
  await startRecording();
  await sail(100);
  breakCall('sqlite.write', new Error('database or disk is full'));
  await sail(200);
  expect(screen.getByText(/not being saved.*storage is full/)).toBeTruthy();
  mendCalls();
  await sail(300);
  expect(screen.queryByText(/not being saved/)).toBeNull();
  expect(screen.getByText('Recording · 0.16 NM')).toBeTruthy();
});

test('with location denied nothing is recorded, and settings are offered', async () => {
  phone.location.permission = 'denied';
  await startRecording();
  expect(screen.queryByText('Stop track')).toBeNull();
  await tap('Open settings');
  expect(phone.settingsOpened).toBe(1);
});
