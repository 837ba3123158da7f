import { giveFix, launch, nextFix, screen, settle, tap } from '../support/app';
import { holdSmallPhone, MOB } from '../support/logbook';

const from = { lat: 48.358667, lon: -4.495 };
const BOAT = {
  name: 'Étoile',
  lengthM: 10,
  bowHeightM: 1,
  draughtM: null,
  callSign: 'FAB12',
  mmsi: '227123456',
  personsAboard: 4,
  ownerName: 'Maëlle',
  ownerEmail: 'owner@example.org',
};

test('check 11: MOB locks the position, follows the boat and fills in the MAYDAY card', async () => {
  await launch();
  await holdSmallPhone();
  await settle(() => require('../../src/services/boat').saveBoat(BOAT));
  await giveFix({ from });
  await tap(MOB);

  await nextFix({ from, metres: 40, bearing: 90 });
  expect(screen.getByLabelText('Distance 40 m')).toBeTruthy();
  expect(screen.getByLabelText('Bearing 270° true')).toBeTruthy();
  await nextFix({ from, metres: 120, bearing: 200 });
  expect(screen.getByLabelText('Distance 120 m')).toBeTruthy();
  expect(screen.getByLabelText('Bearing 020° true')).toBeTruthy();
  expect(screen.getByLabelText('Elapsed 00:10')).toBeTruthy();
  expect(screen.getByText('48°21.520′N 004°29.700′W')).toBeTruthy();

  await tap('MAYDAY call');
  await nextFix({ from, metres: 300 });
  const spoken = screen.getAllByText(/^(MAYDAY|THIS IS|CALL SIGN|MMSI|POSITION|MAN |I REQ|\d PERSON|OVER)/);
  expect(spoken.map((line) => line.props.children)).toEqual([
    'MAYDAY, MAYDAY, MAYDAY',
    'THIS IS Étoile, Étoile, Étoile',
    'CALL SIGN FOXTROT ALFA BRAVO 1 2',
    'MMSI 227 123 456',
    'MAYDAY Étoile',
    'CALL SIGN FOXTROT ALFA BRAVO 1 2',
    'MMSI 227 123 456',
    'POSITION 48 DEGREES 21 DECIMAL 52 MINUTES NORTH,\n004 DEGREES 29 DECIMAL 70 MINUTES WEST,\nAT 1800 UTC',
    'MAN OVERBOARD, ONE PERSON IN THE WATER',
    'I REQUIRE IMMEDIATE ASSISTANCE',
    '3 PERSONS REMAINING ON BOARD, OF 4',
    'OVER',
  ]);
  expect(screen.getByText(/hold DISTRESS until it sends/)).toBeTruthy();
  expect(screen.getByText('Maëlle · owner@example.org')).toBeTruthy();
});
