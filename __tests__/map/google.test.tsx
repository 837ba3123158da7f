import { metresBetween, pointAt } from '../../src/lib/geo/sphere';
import { ANCHORAGE, fire, screen, settle, tap, wait } from '../support/app';
import { buildWithGoogleKeys } from '../support/native/expo-constants';
import { googleView } from '../support/native/react-native-maps';
import { phone, resetPhone } from '../support/phone';
import { around, showChart, watchScene as ringedScene } from './support';

// The rings have a test of their own.
const watchScene = (...given) => ({ ...ringedScene(...given), rings: undefined });

const SWITCH_ON = 'Show Google’s map';
const latLng = ({ lat, lon }) => ({ latitude: lat, longitude: lon });
const map = () => screen.queryByTestId('google-map');
const handed = (part) => screen.UNSAFE_queryAllByType(part).map(({ props }) => props);
const plotShows = () => !!screen.queryByTestId('circle-limit');
const isMarkedOpening = () => phone.storage.get('googleMap.opening') === 'true';
const source = {
  urlFor: () => null,
  minZoom: 8,
  maxZoom: 15,
  templates: [{ url: 'file:///area/{z}/{x}/{y}', minZoom: 8, maxZoom: 15, flipY: true }],
};

async function showGoogle(props) {
  buildWithGoogleKeys();
  const change = await showChart({ scene: watchScene(), ...props });
  await fire(map(), 'mapLoaded');
  return change;
}

async function panGoogleTo(at, zoom) {
  await fire(map(), 'regionChangeStart', {}, { isGesture: true });
  googleView().camera = { center: latLng(at), zoom };
  await fire(map(), 'regionChangeComplete', {}, { isGesture: true });
}

describe('Google’s map is never mounted', () => {
  test.each([
    ['with a key only for the other platform', { ios: true }, {}, 'dark'],
    ['at night', undefined, {}, 'night'],
    ['for a still picture', undefined, { still: true }, 'dark'],
  ])('%s', async (_, keys, props, theme) => {
    buildWithGoogleKeys(keys);
    await showChart(props, { theme });
    await wait(1);
    expect(googleView().mounts).toBe(0);
    expect(plotShows()).toBe(true);
    expect(screen.queryByLabelText(SWITCH_ON)).toBeNull();
  });

  test('after a launch that died while opening it, until the skipper asks', async () => {
    buildWithGoogleKeys();
    await showChart();
    expect(isMarkedOpening()).toBe(true);
    // A crash runs no clean-up.
    const stored = new Map(phone.storage);
    await settle(() => screen.unmount());
    phone.storage = stored;

    await showChart();
    await wait(1);
    expect(map()).toBeNull();
    await tap(SWITCH_ON);
    await fire(map(), 'mapLoaded');
    expect(plotShows()).toBe(false);
    expect(isMarkedOpening()).toBe(false);
  });
});

test('while the map does not load our plot stays, on the same camera, and after 10 s the map is dropped', async () => {
  buildWithGoogleKeys();
  const onRegionChange = jest.fn();
  await showChart({ onRegionChange });
  const [camera] = onRegionChange.mock.lastCall;
  expect(map().props.initialCamera).toEqual({
    center: latLng(camera),
    zoom: camera.zoom,
    heading: 0,
    pitch: 0,
  });
  await wait(9);
  expect([!!map(), plotShows()]).toEqual([true, true]);
  await wait(1);
  expect([!!map(), plotShows(), isMarkedOpening()]).toEqual([false, true, false]);
  expect(onRegionChange.mock.lastCall[0]).toEqual(camera);
});

test('Android is handed the satellite base, tile templates, circle, trail and image markers', async () => {
  const scene = { ...watchScene(), satellite: true, tiles: [{ id: 'seamarks', source, credit: '' }] };
  await showGoogle({ scene });
  const density = require('react-native').PixelRatio.get();
  expect(map().props).toMatchObject({ provider: 'google', mapType: 'satellite', rotateEnabled: false });
  expect(handed('UrlTile')).toEqual([
    { urlTemplate: source.templates[0].url, minimumZ: 8, maximumNativeZ: 15, flipY: true, zIndex: -99 },
  ]);
  expect(handed('Circle')).toMatchObject([
    { center: latLng(ANCHORAGE), radius: 50, strokeWidth: 2 * density, fillColor: '#62D39433' },
  ]);
  expect(handed('Polyline')).toMatchObject([
    { coordinates: scene.lines[0].points.map(latLng), strokeWidth: 3 },
  ]);
  expect(handed('Marker')).toMatchObject([
    { identifier: 'anchor', image: expect.anything(), draggable: false, tracksViewChanges: false },
    { identifier: 'boat', image: expect.anything(), rotation: 270, flat: true },
  ]);
  expect(screen.queryByText('Not downloaded')).toBeNull();
});

test('an iPhone with no satellite is handed the grid as a file, and only what its map understands', async () => {
  resetPhone('ios');
  const wedges = [
    { id: 'beach', centre: ANCHORAGE, fromDeg: 0, toDeg: 40, fromM: 20, toM: 50, ink: 'danger' },
  ];
  const lines = [{ id: 'none', ink: 'accent', points: [] }];
  await showGoogle({
    scene: {
      ...watchScene(),
      satellite: false,
      wedges,
      lines,
      tiles: [{ id: 'seamarks', source, credit: '' }],
    },
  });
  expect(map().props.mapType).toBe('none');
  const [grid, seamarks] = handed('UrlTile');
  expect(require('node:fs').readFileSync(new URL(grid.urlTemplate).pathname).toString('latin1', 1, 4)).toBe(
    'PNG',
  );
  expect(seamarks.maximumZ).toBe(15);
  expect(seamarks.zIndex).toBeGreaterThan(grid.zIndex);
  expect(handed('Polyline').map(({ coordinates }) => coordinates)).toEqual([
    handed('Polygon')[0].coordinates,
  ]);
  expect(handed('Marker')[0]).toHaveProperty('icon');
  expect(screen.getByText('Not downloaded')).toBeTruthy();
});

test('a new fix does not hand over the unchanged trail again', async () => {
  const scene = watchScene();
  const change = await showGoogle({ scene });
  const [before] = handed('Polyline');
  await change({ scene: { ...scene, markers: watchScene(pointAt(ANCHORAGE, 0, 1)).markers } });
  expect(handed('Polyline')[0]).toBe(before);
});

test('marker drag end and long press come back as positions, and a locked marker reports nothing', async () => {
  const events = { onMarkerDragEnd: jest.fn(), onLongPress: jest.fn() };
  const change = await showGoogle({ scene: watchScene(ANCHORAGE, { draggable: true }), ...events });
  const at = pointAt(ANCHORAGE, 0, 12);
  const event = { nativeEvent: { coordinate: latLng(at) } };
  await settle(() => handed('Marker')[0].onDragEnd(event));
  await fire(map(), 'longPress', event);
  await change({ scene: watchScene() });
  await settle(() => handed('Marker')[0].onDragEnd(event));
  expect(events.onMarkerDragEnd.mock.calls).toEqual([['anchor', at]]);
  expect(events.onLongPress.mock.calls).toEqual([[at]]);
});

test('a pan is reported and left alone, and the switch carries its camera both ways', async () => {
  const onRegionChange = jest.fn();
  const change = await showGoogle({ onRegionChange });
  const looked = pointAt(ANCHORAGE, 90, 60);
  const expectCamera = ({ zoom, ...at }) =>
    expect([metresBetween(at, looked) < 0.01, zoom]).toEqual([true, expect.closeTo(17)]);
  await panGoogleTo(looked, 17);
  await change({ framing: around(pointAt(ANCHORAGE, 0, 500)) });
  expectCamera(onRegionChange.mock.lastCall[0]);

  onRegionChange.mockClear();
  await tap('Show the offline chart');
  expect([!!map(), plotShows(), phone.storage.get('settings.googleChart')]).toEqual([false, true, 'false']);
  expectCamera(onRegionChange.mock.lastCall[0]);

  await tap(SWITCH_ON);
  const { center, zoom } = map().props.initialCamera;
  expectCamera({ lat: center.latitude, lon: center.longitude, zoom });

  await fire(map(), 'mapLoaded');
  await tap('Refit');
  expect(googleView().camera.center.latitude).toBeCloseTo(pointAt(ANCHORAGE, 0, 500).lat, 3);

  await change({ theme: 'night' });
  expect(map()).toBeNull();
});

test('Google is handed range rings, each with its label on it', async () => {
  await showGoogle({ scene: { rings: { centre: ANCHORAGE } } });
  const [ring, label] = [handed('Circle')[0], handed('Marker')[0]];
  const { latitude: lat, longitude: lon } = label.coordinate;
  expect(metresBetween(ANCHORAGE, { lat, lon })).toBeCloseTo(ring.radius);
  expect(label.children.props.children).toBe(`${ring.radius} m`);
});
