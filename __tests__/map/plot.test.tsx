import { metresBetween, pointAt } from '../../src/lib/geo/sphere';
import { tileAt } from '../../src/lib/tiles/mercator';
import { ANCHORAGE, fire, screen, settle, tap, wait } from '../support/app';
import { around, showChart, watchScene } from './support';

const following = (zoom, follow = ANCHORAGE) => ({ key: 'boat', follow, zoom });
const layerOf = (urlFor) => ({
  id: 'seamarks',
  credit: 'Harbour survey',
  source: { urlFor, minZoom: 0, maxZoom: 14, templates: [] },
});
const drawnTiles = () => screen.queryAllByTestId(/^tile-/);

test('children show before the chart has a size, and outlive its crash', async () => {
  const { createElement } = require('react');
  const change = await showChart({ children: createElement('Text', null, 'Holding') }, { size: null });
  expect(screen.getByText('Holding')).toBeTruthy();

  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  await change({ scene: { lines: [{ id: 'broken', ink: 'text', points: null }] } });
  await fire(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 360, height: 240 } } });
  quiet.mockRestore();
  expect(screen.getByText(/could not be drawn/)).toBeTruthy();
  expect(screen.getByText('Holding')).toBeTruthy();

  await change({ scene: watchScene() });
  await tap('Try again');
  expect(screen.getByTestId('chart')).toBeTruthy();
});

test('the framing is followed until the skipper moves the view, and again after Refit or a new key', async () => {
  const onRegionChange = jest.fn();
  const change = await showChart({ onRegionChange });
  const metresTo = (at) => metresBetween(onRegionChange.mock.lastCall[0], at);
  const [second, third, fourth] = [200, 400, 600].map((metres) => pointAt(ANCHORAGE, 0, metres));

  await change({ framing: around(second) });
  expect(metresTo(second)).toBeLessThan(15);

  await tap('Zoom out');
  await wait(1);
  const chosen = onRegionChange.mock.lastCall;
  await change({ framing: around(third) });
  expect(onRegionChange.mock.lastCall).toBe(chosen);
  expect(screen.getByText('Refit')).toBeTruthy();

  await tap('Refit');
  await wait(1);
  expect(metresTo(third)).toBeLessThan(15);
  expect(screen.queryByText('Refit')).toBeNull();

  await tap('Zoom in');
  await change({ framing: around(fourth, 'next watch') });
  expect(metresTo(fourth)).toBeLessThan(15);
});

test('quick taps on a zoom button add up, and a boat is still followed', async () => {
  const onRegionChange = jest.fn();
  const change = await showChart({ framing: following(12), onRegionChange });
  await tap('Zoom in');
  await tap('Zoom in');
  const sailed = pointAt(ANCHORAGE, 90, 1000);
  await change({ framing: following(12, sailed) });
  const [camera] = onRegionChange.mock.lastCall;
  expect(camera.zoom).toBeCloseTo(14);
  expect(metresBetween(camera, sailed)).toBeLessThan(0.01);
});

test('the overview is drawn to its last zoom with a warning, and past it the grid', async () => {
  const shapesFor = jest.fn(() => [{ fill: 'land', path: 'M0 0H256V256Z' }]);
  const scene = { overview: { maxZoom: 9, credit: 'Coast credit', shapesFor } };
  await showChart({ scene, framing: following(9) });
  expect(shapesFor).toHaveBeenCalledWith(tileAt(ANCHORAGE, 9));
  expect(screen.getByText('Not for navigation')).toBeTruthy();
  expect(screen.getByText('Coast credit')).toBeTruthy();

  await tap('Zoom in');
  await wait(1);
  expect(shapesFor.mock.calls.every(([{ z }]) => z === 9)).toBe(true);
  expect(screen.queryByText('Coast credit')).toBeNull();
  expect(screen.getByText('Not downloaded')).toBeTruthy();
});

test('tiles are asked for once, credited, kept while a new source answers, and missing when it fails', async () => {
  const urlFor = jest.fn(async (z, x, y) => `file:///${z}/${x}/${y}.png`);
  const layer = layerOf(urlFor);
  const change = await showChart({ scene: { tiles: [layer] }, framing: following(14) });
  await change({ scene: { ...watchScene(), tiles: [{ ...layer }] } });
  expect(drawnTiles()).toHaveLength(urlFor.mock.calls.length);
  expect(screen.getByText('Harbour survey')).toBeTruthy();
  expect(screen.queryByText('Not downloaded')).toBeNull();

  let fail;
  const answer = new Promise((_, reject) => (fail = reject));
  await change({ scene: { tiles: [layerOf(() => answer)] } });
  expect(drawnTiles()).toHaveLength(urlFor.mock.calls.length);
  await settle(() => fail(new Error('unreadable')));
  expect(drawnTiles()).toHaveLength(0);
  expect(screen.getByText('Not downloaded')).toBeTruthy();
});

test('at night every tile goes through a filter that leaves no green or blue', async () => {
  await showChart(
    { scene: { tiles: [layerOf(() => 'file:///tile.png')] }, framing: following(16) },
    { theme: 'night' },
  );
  const filters = screen.UNSAFE_getAllByType(require('react-native-svg').FeColorMatrix);
  expect(filters).toHaveLength(drawnTiles().length);
  for (const { props } of filters) expect(props.values.split(' ').slice(5, 15).join('')).toBe('0000000000');
});
