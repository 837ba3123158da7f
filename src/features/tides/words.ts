import { t, type Phrase } from '../../i18n';
import { writeLength, writeNumber } from '../../i18n/write';
import type { PortListing } from '../../lib/tides/port';
import { offsetMs, wallTime } from '../../lib/tides/zone';
import { inUnit, type LengthUnit } from '../../lib/units/measures';
import { HOUR_MS } from '../../lib/units/time';

export const UTC = 'UTC';

/** As the tables print them: centimetres, or tenths of a foot. */
const DECIMALS = { m: 2, ft: 1 };
export const writeHeight = (heightM: number, unit: LengthUnit) => writeLength(heightM, unit, DECIMALS[unit]);
export const writeBareHeight = (heightM: number, unit: LengthUnit) =>
  writeNumber(inUnit(heightM, unit), DECIMALS[unit]);

export const writeTime = (zone: string, at: number) => wallTime(zone, at).clock;

export function writeOffset(zone: string, at: number) {
  const hours = offsetMs(zone, at) / HOUR_MS;
  return t('tides.utcOffset', { offset: `${hours < 0 ? '−' : '+'}${Math.abs(hours)}` });
}

export const writeZone = (zone: string) => t(zone === UTC ? 'tides.utc' : 'tides.local');

export function writeArea({ country, state }: PortListing) {
  const name = t(`tides.country.${country}`);
  return state ? t('tides.area', { state: t(`tides.state.${state}` as Phrase), country: name }) : name;
}

export const areaWords = (port: PortListing) =>
  [writeArea(port), t(`tides.alsoCalled.${port.country}`), port.country, port.state ?? ''].join(' ');
