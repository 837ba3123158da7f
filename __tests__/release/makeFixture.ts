import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { planArea } from '../../src/lib/tiles/area';
import { ANCHORAGE, killApp, nextFix, settle, wait } from '../support/app';
import { pictureFor } from '../support/charts/tiles';
import { fixtureFolder, RECEIPT, RELEASES, SEAMARKS, serveTiles } from '../support/fixture';
import { database } from '../support/logbook';
import { willPick } from '../support/native/expo-document-picker';
import { sensors } from '../support/native/expo-sensors';
import { answer, call, command, drag, lieFor, open, PLAN, service } from '../support/night';
import { phone, phoneFolder } from '../support/phone';
import { BREST } from '../support/tides';

// Makes the last of RELEASES afresh, through the app's own services. It is no part of `npm test`. To run it:
//
//   npx jest --selectProjects app --testMatch '**/makeFixture.ts'
//
// A fixture never changes once its release is out: for the next release, add a name to RELEASES first.

/** Runs a service to its end, letting time pass if it must, and gives its result. */
async function run(path, name, ...args) {
  let ended = false;
  const result = Promise.resolve(service(path)[name](...args)).finally(() => (ended = true));
  await settle();
  while (!ended) await settle(undefined, 10);
  return result;
}

async function fitOut() {
  await run('boat', 'saveBoat', {
    name: 'Étoile d’Arz',
    lengthM: 10,
    bowHeightM: 1,
    draughtM: 1.8,
    callSign: 'FAB1234',
    mmsi: '227123456',
    personsAboard: 3,
    ownerName: 'The owner',
    ownerEmail: 'owner@example.org',
  });
  await run('db/safety', 'writeSafetyItem', {
    id: 'spare-lifejacket',
    zone: 'coastal',
    category: 'lifejacket',
    label: 'Spare lifejacket',
    required: false,
    quantity: 2,
    checked: true,
    expiresOn: '2027-05-31',
    custom: true,
  });
  await run('db/maintenance', 'writeTask', {
    id: 'oil',
    category: 'engine',
    title: 'Change the oil',
    intervalDays: 365,
    intervalHours: 100,
    givenOn: '2026-04-01',
    givenHours: 100,
  });
  const uri = `file://${willPick(RECEIPT.name, RECEIPT.content, RECEIPT.mime)}`;
  const work = { doneOn: '2027-04-01', engineHours: 200, cost: 84.5, notes: 'And the filter' };
  const attachments = [{ uri, name: RECEIPT.name, mime: RECEIPT.mime }];
  await run(
    'maintenance/records',
    'saveServiceRecord',
    { ...work, id: 'april', taskId: 'oil', attachments },
    [],
  );
  await run('db/maintenance', 'writeMeter', 300);
}

async function storeCharts() {
  serveTiles(pictureFor);
  const { lat, lon } = ANCHORAGE;
  const bounds = { north: lat + 0.1, south: lat - 0.1, west: lon - 0.1, east: lon + 0.1 };
  await run('charts/library', 'setAddress', 'seamarks', SEAMARKS);
  const plan = planArea(bounds, 1, [{ ...SEAMARKS, layer: 'seamarks' }]);
  await run('charts/download', 'downloadArea', 'Quiberon Bay', plan);
  await run('charts/viewedTiles', 'liveTile', SEAMARKS.url, { z: 2, x: 1, y: 1 }, () => {});
}

/** Gives the saved track. She makes 500 m towards the anchorage. */
async function sailIn() {
  await run('tracks/recorder', 'startTrack');
  for (let metres = 520; metres >= 20; metres -= 20) await nextFix({ metres, speed: 4, heading: 180 });
  return run('tracks/recorder', 'stopTrack');
}

async function logNow(passageId, kind, note = null) {
  await run('db/logbook', 'writeEntry', { ...service('logbook/entries').entryNow(passageId, kind), note });
}

async function makePassage() {
  const id = await run('logbook/passages', 'startPassage', {
    departurePort: 'Brest',
    destinationPort: 'Houat',
    skipper: 'The owner',
    crew: [
      { name: 'A friend', role: 'Mate' },
      { name: 'A guest', role: null },
    ],
  });
  await run('db/tracks', 'renameTrack', (await sailIn()).id, 'Into Houat');
  await logNow(id, 'position');
  await logNow(id, 'note', 'Dolphins 🐬, "close" aboard');
  await call('mob/commands', 'raiseMob');
  await lieFor(10);
  await run('mob/commands', 'endMob', { falseAlarm: false });
  await run('logbook/passages', 'closePassage', await run('db/logbook', 'readPassage', id));
}

async function dragAndRaise() {
  await command('armWatch', PLAN);
  const { id } = service('anchor/state').anchorState.getState().session;
  await lieFor(60);
  await drag();
  await answer('drag');
  await command('adjustAnchor', { ...PLAN, rodeM: 50, sector: { fromDeg: 150, toDeg: 210, fromM: 20 } });
  await lieFor(10);
  await command('raiseAnchor');
  await run('db/anchor', 'writeSessionNote', id, 'Weed over sand');
  await run('anchor/trail', 'readStay', id);
}

/** Every setting away from its default, so that one which is no longer read shows. */
const chooseSettings = () =>
  run('settings', 'changeSettings', {
    dayTheme: 'dark',
    nightMode: true,
    units: { length: 'ft', pressure: 'inHg' },
    disclaimerSeen: true,
    alarmSound: 'bell',
    earlyWarning: false,
    ignoreJumps: true,
    googleChart: false,
    layers: { seamarks: true, bathymetry: false, satellite: false },
    favouritePortId: BREST,
    tidesInUtc: true,
    stormDropHpa: 3.5,
    timerSound: 'klaxon',
    safetyZone: 'coastal',
  });

/** What runs, and what is half done, as the app is stopped for its update. */
async function leaveRunning(doomedTrack) {
  const onward = { departurePort: 'Houat', destinationPort: 'Gijón', skipper: 'The owner', crew: [] };
  await run('logbook/passages', 'startPassage', onward);
  await run('barometer/readings', 'saveReading', { t: Date.now() - 7_200_000, hPa: 1019, source: 'manual' });
  await run('barometer/readings', 'saveReading', { t: Date.now(), hPa: 1015, source: 'manual' });
  await run('barometer/stormWatch', 'setStormWatch', true);
  await command('armWatch', PLAN);
  await run('tracks/recorder', 'startTrack');
  await run('timer/commands', 'choosePreset', 20);
  await run('timer/commands', 'startTimer');
  await lieFor(60);
  await run('db/tracks', 'unlistTrack', doomedTrack.id);
  // Only the first batch of ports, which keeps the file small.
  await run('tides/ports', 'listPorts');
  await wait(0.3);
}

function save(folder) {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'boat-captain.db'), database().export());
  cpSync(join(phoneFolder(), 'documents'), join(folder, 'documents'), { recursive: true });
  const held = {
    now: Date.now(),
    storage: Object.fromEntries(phone.storage),
    task: phone.location.task,
    pending: [...phone.notifications.pending.values()],
  };
  writeFileSync(join(folder, 'phone.json'), `${JSON.stringify(held, null, 1)}\n`);
}

test(`makes the fixture ${RELEASES.at(-1)}`, async () => {
  sensors().pressureHpa = 1015;
  await open();
  await wait(5);
  await fitOut();
  await storeCharts();
  const doomedTrack = await sailIn();
  await makePassage();
  await dragAndRaise();
  await chooseSettings();
  await leaveRunning(doomedTrack);
  expect(service('anchor/state').anchorState.getState().unsaved).toBeFalsy();
  killApp();
  save(fixtureFolder(RELEASES.at(-1)));
});
