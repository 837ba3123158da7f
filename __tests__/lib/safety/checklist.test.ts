import { expiredAmong, expiryOf, tallyFor, wholeList } from '../../../src/lib/safety/checklist';
import { ZONES } from '../../../src/lib/safety/standardGear';

const TODAY = '2027-03-10';
const listWith = (...stored) => wholeList(stored, 4, (id) => id);

test.each([
  ['2027-03-09', 'expired'],
  ['2027-03-10', 'soon'],
  ['2027-04-09', 'soon'],
  ['2027-04-10', 'inDate'],
  [null, 'undated'],
])('on 10 March, an expiry of %s is %s', (expiresOn, expiry) => {
  expect(expiryOf({ expiresOn }, TODAY)).toBe(expiry);
});

test('each zone needs all that the zones before it do', () => {
  expect(ZONES.map((zone) => tallyFor(zone, listWith(), TODAY).required)).toEqual([8, 14, 23, 25]);
});

test('quantities start from the rules and the persons aboard, until the skipper sets them', () => {
  const quantities = (items) => Object.fromEntries(items.map(({ id, quantity }) => [id, quantity]));
  expect(quantities(listWith())).toMatchObject({ lifejackets: 4, handFlares: 3, liferaft: 1 });
  expect(quantities(listWith({ id: 'lifejackets', quantity: 6 })).lifejackets).toBe(6);
});

test('a ticked item is ready in every zone, unless it has expired or there are too few', () => {
  const readyIn = (zone, more) =>
    tallyFor(zone, listWith({ id: 'lifejackets', checked: true, ...more }), TODAY).ready;
  expect(ZONES.map((zone) => readyIn(zone))).toEqual([1, 1, 1, 1]);
  expect(readyIn('basic', { expiresOn: TODAY })).toBe(1);
  expect(readyIn('basic', { expiresOn: '2027-03-09' })).toBe(0);
  expect([3, 4].map((quantity) => readyIn('basic', { quantity }))).toEqual([0, 1]);
  expect([2, 3].map((quantity) => readyIn('ocean', { id: 'handFlares', quantity }))).toEqual([0, 1]);
  expect([0, 1].map((quantity) => readyIn('ocean', { id: 'harnesses', quantity }))).toEqual([0, 1]);
});

test('a standard item and a custom one each count once when expired', () => {
  const expiresOn = '2026-01-01';
  const items = listWith({ id: 'lifejackets', expiresOn }, { id: 'own', custom: true, expiresOn });
  expect(expiredAmong(items, TODAY).map(({ id }) => id)).toEqual(['lifejackets', 'own']);
});
