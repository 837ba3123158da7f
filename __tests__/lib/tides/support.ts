import asset from '../../../assets/tides/ports.json';
import { unpackPorts } from '../../../src/lib/tides/packing';

export const ports = unpackPorts(asset);
export const portNamed = (name) => ports.find((port) => port.name === name);
export const daysFrom = (day, days) => ({ from: Date.parse(day), to: Date.parse(day) + days * 86_400_000 });

/** A made-up port, from `{ M2: [ampM, phaseDeg] }`. */
export const portWith = (waves, meanSpringRangeM, datumM = 0) => ({
  datumM,
  meanSpringRangeM,
  afterBrestMin: null,
  constituents: Object.entries(waves).map(([name, [ampM, phaseDeg]]) => ({ name, ampM, phaseDeg })),
});
