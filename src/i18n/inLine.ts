import compact from 'lodash/compact';

/** The parts that are there, on one line. */
export const inLine = (...parts: (string | false | null | undefined)[]) => compact(parts).join(' · ');
