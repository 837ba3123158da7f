import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { replayCommand } from '../../scripts/replay/command';
import { nightOf } from '../../src/lib/anchor/night';
import { fixAt, GROUND, north } from '../support/anchorage';

const folder = mkdtempSync(join(tmpdir(), 'replay-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(name, content) {
  writeFileSync(join(folder, name), typeof content === 'string' ? content : JSON.stringify(content));
  return join(folder, name);
}

function replay(...args) {
  const [lines, errors] = [[], []];
  const code = replayCommand(args, {
    log: (line) => lines.push(JSON.parse(line)),
    error: (line) => errors.push(line),
  });
  return { code, lines, errors };
}

const night = nightOf(
  GROUND,
  [40, 90, 40].map((m, i) => fixAt(5 * i, north(m))),
  0,
);

test('prints a line for each night, with jumps ignored on request', () => {
  const file = fileOf('night.json', night);
  const line = { file, alerts: [{ t: 5, kind: 'drag' }], anchor: null };
  expect(replay(file, file)).toEqual({ code: 0, lines: [line, line], errors: [] });
  expect(replay('--ignore-jumps', file).lines).toEqual([{ ...line, alerts: [] }]);
});

test('takes a byte-order mark, and fixes with no accuracy, speed or course', () => {
  const bare = { ...night, fixes: night.fixes.map(({ t, lat, lon }) => ({ t, lat, lon })) };
  expect(replay(fileOf('bare.json', `\uFEFF${JSON.stringify(bare)}`)).lines).toMatchObject([{ alerts: [] }]);
});

test.each([
  ['{ "setup"', 'not JSON'],
  [[], 'not a night: Invalid input: expected object, received array'],
  [{ ...night, setup: { ...GROUND, rodeM: 5 } }, 'setup: Rode too short for depth'],
  [{ ...night, setup: { ...GROUND, anchorLat: 91 } }, 'setup.anchorLat: Too big: expected number to be <=90'],
  [{ ...night, fixes: [{ t: '0' }] }, 'fixes[0].t: Invalid input: expected number, received string'],
])('bad file %# gets one line, and the rest are still replayed', (content, reason) => {
  const bad = fileOf('bad.json', content);
  const { code, lines, errors } = replay(bad, fileOf('good.json', night));
  expect([code, lines.length, errors]).toEqual([1, 1, [`${bad}: ${reason}`]]);
});

test('says when a file is missing or the command is wrong', () => {
  expect(replay(join(folder, 'none.json')).errors).toEqual([
    expect.stringMatching(/none.json: no such file$/),
  ]);
  expect(replay(folder).errors).toEqual([expect.stringContaining('cannot be read')]);
  expect(replay()).toMatchObject({ code: 2, errors: [expect.stringMatching(/^Usage/)] });
  expect(replay('--fast', 'a.json')).toMatchObject({
    code: 2,
    errors: [expect.stringMatching(/^Unknown option --fast/)],
  });
});
