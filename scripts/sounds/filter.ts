const sinc = (x: number) => (x === 0 ? 1 : Math.sin(Math.PI * x) / (Math.PI * x));

/** Each edge of the band is about 250 Hz wide. */
const REACH_S = 0.008;

/** Keeps `fromHz` to `toHz` of a sound, by a Hann-windowed sinc filter. The sound is taken to loop. */
export function bandOf(samples: readonly number[], rateHz: number, fromHz: number, toHz: number) {
  const reach = Math.round(REACH_S * rateHz);
  const lowPass = (hz: number, offset: number) => ((2 * hz) / rateHz) * sinc((2 * hz * offset) / rateHz);
  const taps = Float64Array.from({ length: 2 * reach + 1 }, (_, i) => {
    const offset = i - reach;
    return (
      (lowPass(toHz, offset) - lowPass(fromHz, offset)) * Math.cos((Math.PI * offset) / (2 * reach)) ** 2
    );
  });
  const looped = Float64Array.from([...samples.slice(-reach), ...samples, ...samples.slice(0, reach)]);
  return samples.map((_, at) => {
    let sum = 0;
    for (let i = 0; i < taps.length; i++) sum += (taps[i] as number) * (looped[at + i] as number);
    return sum;
  });
}
