import { inUtc, localClockOf } from '../logbook/stamp';

/** The ITU spelling alphabet, which is the same in every language. */
const CODE_WORDS =
  'ALFA BRAVO CHARLIE DELTA ECHO FOXTROT GOLF HOTEL INDIA JULIETT KILO LIMA MIKE NOVEMBER OSCAR PAPA QUEBEC ROMEO SIERRA TANGO UNIFORM VICTOR WHISKEY X-RAY YANKEE ZULU'.split(
    ' ',
  );

/** FAB12 as FOXTROT ALFA BRAVO 1 2. */
export const spellOut = (callSign: string) =>
  (callSign.toUpperCase().match(/[A-Z0-9]/g) ?? [])
    .map((sign) => CODE_WORDS.find((word) => word.startsWith(sign)) ?? sign)
    .join(' ');

/** 227 123 456 */
export const inThrees = (mmsi: string) => (mmsi.match(/\d{1,3}/g) ?? []).join(' ');

/** 03:12 */
export const utcClock = (t: number) => localClockOf(inUtc(t));
