import { tides as words } from '../../../src/i18n/en/tides';
import { indexPorts, nearestFirst, searchPorts } from '../../../src/lib/tides/search';
import { ports } from './support';

const index = indexPorts(
  ports,
  ({ country, state }) => `${words.country[country]} ${words.state[state] ?? ''}`,
);
const names = (typed, within = index) => searchPorts(within, typed).map(({ name }) => name);

test.each([
  ['st malo', 'Saint-Malo'],
  ['  SAINT-MALO ', 'Saint-Malo'],
  ['St.Malo', 'Saint-Malo'],
  ['stmalo', 'Saint-Malo'],
  ['saint helier', 'St Helier (Jersey)'],
  ['st marys scilly', 'St Mary’s (Isles of Scilly)'],
  ["sables d'olonne", 'Les Sables-d’Olonne'],
  ['cadiz', 'Cádiz'],
  ['BÜSUM', 'Büsum'],
  ['bu\u0308sum', 'Büsum'],
  ['buesum', 'Büsum'],
  ['saßnitz', 'Sassnitz (Rügen)'],
  ['bar harbour', 'Bar Harbor'],
  ['port bloc', 'Pointe de Grave (Port-Bloc)'],
  ['portland maine', 'Portland'],
])('"%s" finds %s first', (typed, name) => {
  expect(names(typed)[0]).toBe(name);
});

test('a country finds all its ports, and nothing typed finds every port', () => {
  expect(names('ireland')).toHaveLength(ports.filter(({ country }) => country === 'IE').length);
  expect(names(' ')).toHaveLength(ports.length);
});

test.each(['zzz', '%', '[a-z]*', '\\', '東京'])('"%s" finds nothing', (typed) => {
  expect(names(typed)).toEqual([]);
});

test('the nearest come first, but after a port whose whole name was typed', () => {
  const offBrittany = nearestFirst(index, { lat: 47.5, lon: -2.9 });
  expect(names('', offBrittany).slice(0, 2)).toEqual(['Le Crouesty', 'Port-Tudy (Groix)']);
  expect(names('portland', offBrittany)[0]).toBe('Portland');
  expect(names('galveston', nearestFirst(index, { lat: 29.36, lon: -94.72 }))[0]).toBe('Galveston');
});
