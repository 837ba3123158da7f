import { spawnSync } from 'node:child_process';

const tides = (options) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'scripts/tides.ts', ...options.split(' ')], {
    encoding: 'utf8',
  });

test('it prints the turns of the nearest port', () => {
  const { port, events } = JSON.parse(
    tides('--near=48.38,-4.50 --from=2027-03-01T00:00:00Z --to=2027-03-08').stdout,
  );
  expect(port).toBe('Brest');
  expect(events).toHaveLength(27);
  expect(events.find(({ kind }) => kind === 'HW')).toEqual({
    t: expect.stringMatching(/^2027-03-01T\d\d:\d\d:00Z$/),
    kind: 'HW',
    m: expect.any(Number),
    coefficient: expect.any(Number),
    almanacCoefficient: expect.any(Number),
  });
});

test.each([
  ['--near=91,0 --from=2027-03-01 --to=2027-03-08', '--near must be'],
  ['--near=48,-4 --from=2027-02-30 --to=2027-03-08', '--from must be'],
  ['--near=48,-4 --from=2027-03-08 --to=2027-03-01', '--to must be after'],
])('%s is refused with its reason', (options, reason) => {
  expect(tides(options)).toMatchObject({ status: 2, stdout: '', stderr: expect.stringContaining(reason) });
});
