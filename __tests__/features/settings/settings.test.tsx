import notices from '../../../assets/licences.json';
import { dependencies } from '../../../package.json';
import { launch, screen, tap, type } from '../../support/app';
import { saveForm, seen } from '../../support/upkeep';

const PROFILE = {
  'Boat name': 'Salt & Pepper?',
  'Length (m)': '10,37',
  'Bow height (m)': '1',
  'Persons aboard': '3',
};
const storedBoat = () => require('../../../src/services/boat').boatState.getState().boat;

afterEach(() => delete process.env.EXPO_PUBLIC_SUPPORT_EMAIL);

test('the profile is checked, tidied, and unchanged by a visit in feet', async () => {
  await launch();
  await tap('Boat profile');
  await saveForm({ ...PROFILE, 'Call sign': ' fab12 ', MMSI: '22712345', 'Your e-mail': 'skipper' });
  expect(seen(/^An MMSI has nine digits/)).toBeTruthy();
  expect(seen(/^Type an address/)).toBeTruthy();
  await type('MMSI', '970123456');
  expect(seen(/begins with 2 to 7/)).toBeTruthy();
  await tap('Back');
  await tap('Keep editing');
  await saveForm({ MMSI: '227 123 456', 'Your e-mail': '' });
  const saved = {
    name: 'Salt & Pepper?',
    lengthM: 10.37,
    bowHeightM: 1,
    personsAboard: 3,
    callSign: 'FAB12',
    mmsi: '227123456',
    draughtM: null,
    ownerName: null,
    ownerEmail: null,
  };
  expect(storedBoat()).toEqual(saved);

  await launch();
  await tap('Settings');
  await tap(/^Units/);
  await tap('Feet');
  await tap('Inches of mercury');
  await tap('Close');
  await tap(/^Boat profile/);
  expect(screen.getByLabelText('Length (ft)').props.value).toBe('34.02');
  await tap('Save');
  expect(storedBoat()).toEqual(saved);

  await tap('A fall of 0.09 inHg in 3 h');
  await saveForm({ 'Fall in 3 h (inHg)': '0' });
  expect(seen('Must be 0.03 inHg or more.')).toBeTruthy();
  await saveForm({ 'Fall in 3 h (inHg)': '0,15' });
  expect(require('../../../src/services/settings').settings.getState().stormDropHpa).toBeCloseTo(5.08);
});

test('About drafts a mail with the profile’s details, if the build has a support address', async () => {
  await launch();
  const { Linking } = require('react-native');
  Linking.openURL = jest.fn().mockResolvedValueOnce(true).mockRejectedValue(new Error('No activity'));
  await tap('Boat profile');
  await saveForm({ ...PROFILE, 'Your name': 'Skipper&cc=x', 'Your e-mail': 'skipper+boat@example.org' });
  await tap('Settings');
  await tap(/^About/);
  expect(screen.queryByText('Write to support')).toBeNull();
  await tap('Back');

  process.env.EXPO_PUBLIC_SUPPORT_EMAIL = 'help@example.org';
  await tap(/^About/);
  await tap(/^Write to support/);
  const { pathname, searchParams } = new (require('node:url').URL)(Linking.openURL.mock.calls[0][0]);
  expect([pathname, [...searchParams.keys()]]).toEqual(['help@example.org', ['subject', 'body']]);
  expect(searchParams.get('body').trim().split('\r\n')).toEqual([
    'Name: Skipper&cc=x',
    'E-mail: skipper+boat@example.org',
    'Boat: Salt & Pepper?',
  ]);
  await tap(/^Write to support/);
  expect(seen('No mail app could be opened. Write to help@example.org.')).toBeTruthy();

  await tap(/^Licences/);
  await tap(/^abort-controller/);
  expect(seen(/Permission is hereby granted/)).toBeTruthy();
});

test('every dependency has its licence listed; if not, run scripts/build-licences.ts', () => {
  const listed = notices.packages.filter(({ licence }) => licence).map(({ name }) => name);
  expect(Object.keys(dependencies).filter((name) => !listed.includes(name))).toEqual([]);
});
