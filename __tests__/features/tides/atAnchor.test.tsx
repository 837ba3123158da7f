import { giveFix, launch, screen, settle, tap, type } from '../../support/app';
import { BREST, launchAt } from '../../support/tides';

// At 20:00 on 12 June 2027 Brest has 2.91 m, then 5.96 m at 00:40 and 2.31 m at 07:09.
const EVENING = '2027-06-12T18:00Z';
const ROADSTEAD = { lat: 48.35, lon: -4.495 };
const BOAT = { name: 'Tern', lengthM: 10, bowHeightM: 1, draughtM: 1.8, personsAboard: 2 };
const sees = (text) => expect(screen.getAllByText(text).length).toBeGreaterThan(0);

async function setUp({ at = ROADSTEAD, boat = BOAT, settings } = {}) {
  await launchAt(EVENING, settings);
  await settle(() => require('../../../src/services/boat').saveBoat(boat));
  await tap('Anchor', 'tab');
  await giveFix({ from: at });
}

test('depth starts as the favourite’s tide; advice waits for a sounding, and stays with the watch', async () => {
  await setUp({ settings: { favouritePortId: BREST } });
  expect(screen.getByLabelText('Depth (m)').props.value).toBe('2.9');
  sees(/only the tide at Brest/);
  await type('Rode (m)', '40');
  expect(screen.queryByText(/scope/)).toBeNull();

  await type('Depth (m)', '6');
  const lines = [
    'HW 00:40: scope falls to 3.9:1; 51 m gives 5:1',
    'LW 07:09: 3.5 m under the keel',
    'Tide at Brest, 2.0 NM away · Local time',
  ];
  lines.forEach(sees);
  await tap('Drop anchor here');
  expect(screen.queryByText('Check the tide first')).toBeNull();

  // Three hours of flood later, the depths are still reckoned from the sounding.
  jest.setSystemTime(Date.parse('2027-06-12T21:00Z'));
  await launch();
  await giveFix({ from: ROADSTEAD });
  await tap('Anchor', 'tab');
  lines.forEach(sees);
});

test('a poor scope and a grounding are flagged before arming', async () => {
  await setUp();
  await type('Rode (m)', '15');
  await type('Depth (m)', '2');
  await tap('Drop anchor here');
  sees('Check the tide first');
  sees('HW 00:40: scope falls to 2.4:1; 31 m gives 5:1\nLW 07:09: aground, 0.5 m short of floating');
  expect(require('../../../src/services/anchor/state').anchorState.getState().session?.state).not.toBe(
    'watching',
  );
});

test('with no draught it gives the depth, in feet and UTC if so set', async () => {
  const settings = { tidesInUtc: true, units: { length: 'ft', pressure: 'hPa' } };
  await setUp({ boat: { ...BOAT, draughtM: null }, settings });
  await type('Rode (ft)', '200');
  await type('Depth (ft)', '20');
  ['HW 22:40: scope 6.0:1', 'LW 05:09: 18.0 ft of water', /away · UTC$/].forEach(sees);
});

test('with no port near it says nothing, even with a favourite', async () => {
  await setUp({ at: { lat: 48.3, lon: -5.4 }, settings: { favouritePortId: BREST } });
  await type('Rode (m)', '15');
  await type('Depth (m)', '2');
  expect(screen.queryByText(/scope|keel|aground|Tide at/)).toBeNull();
});
