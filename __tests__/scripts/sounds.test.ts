import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { bandOf } from '../../scripts/sounds/filter';
import { SOUNDS } from '../../src/lib/alarms/sounds';

const FULL_SCALE = 32768;

function open(folder, sound) {
  const { fmt, data } = new WaveFile(readFileSync(`assets/sounds/${folder}/${sound}.wav`));
  const bytes = Buffer.from(data.samples);
  return { fmt, bytes, seconds: bytes.length / fmt.byteRate };
}

function loopOf(sound) {
  const { fmt, bytes } = open('loops', sound);
  const samples = Array.from({ length: bytes.length / 2 }, (_, i) => bytes.readInt16LE(2 * i) / FULL_SCALE);
  return { samples, rateHz: fmt.sampleRate };
}

const peak = (samples) => samples.reduce((most, sample) => Math.max(most, sample, -sample), 0);
const power = (samples) => samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
const speakerShare = ({ samples, rateHz }) => power(bandOf(samples, rateHz, 500, 4000)) / power(samples);

test.each([
  [300, 0],
  [700, 1],
  [3700, 1],
  [4300, 0],
])('the measure gives a tone of %d Hz a share of %d', (hz, share) => {
  const samples = Array.from({ length: 1600 }, (_, i) => Math.sin((2 * Math.PI * hz * i) / 16_000));
  expect(speakerShare({ samples, rateHz: 16_000 })).toBeCloseTo(share, 1);
});

describe.each(SOUNDS)('%s', (sound) => {
  const loop = loopOf(sound);

  test('peaks near full scale without clipping, and is loud between its peaks', () => {
    expect(peak(loop.samples)).toBeGreaterThan(0.9);
    expect(peak(loop.samples)).toBeLessThan(0.99);
    expect(10 * Math.log10(power(loop.samples))).toBeGreaterThan(-9);
  });

  test('has nine tenths of its energy between 500 Hz and 4 kHz', () => {
    expect(speakerShare(loop)).toBeGreaterThan(0.9);
  });

  test('is silent for 5 ms either side of the join, so that the loop cannot click', () => {
    const edge = 0.005 * loop.rateHz;
    expect(peak([...loop.samples.slice(-edge), ...loop.samples.slice(0, edge)])).toBeLessThan(0.001);
  });

  test('as a notification is whole loops of 16-bit PCM, for 25 to 29 s', () => {
    const [once, { fmt, bytes, seconds }] = [open('loops', sound), open('notifications', sound)];
    expect(fmt).toMatchObject({ audioFormat: 1, bitsPerSample: 16, numChannels: 1 });
    expect(once.fmt).toEqual(fmt);
    expect(seconds).toBeGreaterThanOrEqual(25);
    expect(seconds).toBeLessThanOrEqual(29);
    expect(bytes.length % once.bytes.length).toBe(0);
    expect(bytes.equals(Buffer.alloc(bytes.length, once.bytes))).toBe(true);
  });
});
