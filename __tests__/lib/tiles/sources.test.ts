import { gzipSync } from 'node:zlib';
import {
  addressFault,
  forbidsDownloads,
  hostOf,
  plainTemplate,
  tidyAddress,
  tileUrl,
} from '../../../src/lib/tiles/address';
import { plainWords, spansOfColumns } from '../../../src/lib/tiles/mbtiles';
import { contentOf } from '../../../src/lib/tiles/picture';
import { nextTry, outcomeOf } from '../../../src/lib/tiles/reply';
import { ERROR_PAGE, JPEG, pictureFor, WEBP } from '../../support/charts/tiles';

const PNG = pictureFor({ z: 1, x: 0, y: 0 });

describe('a tile address', () => {
  test('takes its placeholders in any order, rows from the south, and subdomains', () => {
    const url = tidyAddress(' HTTPS://{S}.tiles.example/t?row=%7B-y%7D&col={X}&z={z}&key=AbC\n');
    expect(addressFault(url)).toBeUndefined();
    expect(tileUrl(url, { z: 3, x: 2, y: 2 })).toBe('https://b.tiles.example/t?row=5&col=2&z=3&key=AbC');
    expect(plainTemplate(url)).toEqual({
      url: 'https://a.tiles.example/t?row={y}&col={x}&z={z}&key=AbC',
      flipY: true,
    });
    expect(hostOf(url)).toBe('{s}.tiles.example');
  });

  test.each([
    ['tiles.example/{z}/{x}/{y}', { kind: 'notWeb' }],
    ['file:///{z}/{x}/{y}', { kind: 'notWeb' }],
    ['https://tiles.example/a b/{z}/{x}/{y}', { kind: 'spaces' }],
    ['https://tiles.example/{TileMatrix}/{x}/{y}', { kind: 'unknownPlaceholder', name: '{TileMatrix}' }],
    ['https://tiles.example/wms?box={bbox}', { kind: 'unknownPlaceholder', name: '{bbox}' }],
    ['https://tiles.example/{z}/{x}/7', { kind: 'missingPlaceholder', name: '{y}' }],
    ['https://maps.google.example/{z}/{x}/{y}', { kind: 'google' }],
  ])('%s is refused', (url, fault) => expect(addressFault(url)).toEqual(fault));

  test('is barred from downloads by its host alone', () => {
    expect(forbidsDownloads('https://{s}.tile.OpenStreetMap.example/{z}/{x}/{y}')).toBe(true);
    expect(forbidsDownloads('https://cosm.example/openstreetmap.d/{z}/{x}/{y}')).toBe(false);
  });
});

test.each([
  ['png', PNG],
  ['jpeg', JPEG],
  ['webp', WEBP],
  ['cutShort', PNG.subarray(0, -1)],
  ['cutShort', JPEG.subarray(0, -1)],
  ['cutShort', WEBP.subarray(0, -1)],
  ['vector', gzipSync('layers')],
  ['page', ERROR_PAGE],
  ['nothing', Buffer.alloc(0)],
  ['unknown', Buffer.alloc(9)],
])('bytes are known as %s', (content, bytes) => expect(contentOf(bytes)).toBe(content));

describe('a server’s answer', () => {
  const NOW = Date.UTC(2027, 5, 12);
  const answer = (status, bytes = ERROR_PAGE, headers = {}) =>
    outcomeOf({ status, bytes, header: (name) => headers[name] ?? null }, NOW);
  const waitS = (outcome, failures = 1) => {
    const at = nextTry(outcome, failures, NOW);
    return at && (at - NOW) / 1000;
  };

  test('is an empty tile if it is a 404, a 204 or has no bytes', () => {
    for (const empty of [answer(404), answer(204), answer(200, Buffer.alloc(0))])
      expect(empty.picture).toBeNull();
  });

  test('sets the pause by Retry-After, or else by backing off', () => {
    expect(waitS(answer(429, ERROR_PAGE, { 'Retry-After': '120' }))).toBe(120);
    expect(waitS(answer(503, ERROR_PAGE, { 'Retry-After': 'Sat, 12 Jun 2027 00:05:00 GMT' }))).toBe(300);
    expect([1, 2, 3, 20].map((failures) => waitS(answer(429), failures))).toEqual([2, 4, 8, 60]);
  });

  test('stops a download if it is a refusal, a page, or a third server error', () => {
    expect([401, 403, 400, 200].map((status) => waitS(answer(status)))).toEqual([null, null, null, null]);
    expect([2, 3].map((failures) => waitS(answer(500), failures))).toEqual([4, null]);
  });

  test.each([
    [{}, 7 * 86_400],
    [{ 'Cache-Control': 'public, max-age=600' }, 600],
    [{ 'Cache-Control': 'no-cache' }, 0],
    [{ Expires: 'Sat, 12 Jun 2027 01:00:00 GMT' }, 3600],
  ])('with %j stays fresh for %i s', (headers, seconds) =>
    expect(answer(200, PNG, headers).freshUntil - NOW).toBe(seconds * 1000),
  );
});

describe('an MBTiles file', () => {
  const columns = (z, ...xs) => xs.map((x) => ({ z, x, firstRow: 1, lastRow: 2 }));

  test('has its extent from its tiles, the short way across 180°', () => {
    expect(spansOfColumns([...columns(10, 0, 1023, 1025), ...columns(2, 0, 1, 2, 3)], false)).toEqual([
      { z: 2, x: 0, y: 1, columns: 4, rows: 2 },
      { z: 10, x: 1023, y: 1021, columns: 3, rows: 2 },
    ]);
    expect(spansOfColumns(columns(10, 5), true)).toEqual([{ z: 10, x: 5, y: 1, columns: 1, rows: 2 }]);
  });

  test('has its attribution as plain text', () => {
    expect(plainWords('<a href="x">&copy; Survey</a>\n &amp; co', 120)).toBe('© Survey & co');
    expect(plainWords(null, 120)).toBe('');
  });
});
