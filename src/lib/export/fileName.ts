import deburr from 'lodash/deburr';

const LONGEST_STEM = 60;

/** A name that is safe on any file system, from words that the skipper may have typed. */
export function fileNameFor(words: string, extension: string): string {
  const stem = (deburr(words).match(/[a-z0-9]+/gi) ?? []).join('-').slice(0, LONGEST_STEM);
  return `${stem || 'export'}.${extension}`;
}
