import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import { metresBetween, type LatLon } from '../geo/sphere';
import type { PortListing } from './port';

/** Lower case and unaccented, with a space before each word and nothing else between them. */
const fold = (text: string) =>
  ` ${deburr(text)
    .toLowerCase()
    .replace(/[\s\-‐–—.,;:'’`()/#]+/g, ' ')
    .trim()}`;

const SPELLINGS: [RegExp, string][] = [
  [/\bsaint\b/g, 'st'],
  [/\bst\b/g, 'saint'],
  [/\bharbor\b/g, 'harbour'],
];

/** Each way of typing a name: "st malo" and "saint malo", "busum" and "buesum". */
function spellingsOf(name: string) {
  const plain = fold(name);
  const others = SPELLINGS.map(([word, other]) => plain.replace(word, other));
  if (/['’]/.test(name)) others.push(fold(name.replace(/['’]/g, '')));
  if (/[äöü]/.test(name)) others.push(fold(name.replace(/[äöü]/g, '$&e')));
  return [plain, ...others.filter((spelling) => spelling !== plain)];
}

type Findable = { port: PortListing; name: string; words: string; joined: string };

/** Alphabetical. `areaOf` gives every word for a port's country and state. */
export function indexPorts(ports: PortListing[], areaOf: (port: PortListing) => string): Findable[] {
  const areas: Record<string, string> = {};
  const index = ports.map((port) => {
    const spellings = spellingsOf(port.name);
    const area = (areas[`${port.country} ${port.state}`] ??= fold(areaOf(port)));
    return {
      port,
      name: `${spellings.join('|')}|`,
      words: spellings.join('') + area,
      joined: ` ${spellings.map((spelling) => spelling.replaceAll(' ', '')).join(' ')}`,
    };
  });
  return sortBy(index, 'joined');
}

export const nearestFirst = (index: Findable[], at: LatLon) =>
  sortBy(index, ({ port }) => metresBetween(at, port));

/** The ports in which each typed word begins a word, in the index's order, but for whole names, which lead. */
export function searchPorts(index: Findable[], typed: string): PortListing[] {
  const query = fold(typed);
  const words = query.match(/ \S+/g) ?? [];
  const joined = ` ${query.replaceAll(' ', '')}`;
  const whole = `${query}|`;
  const [named, others]: [PortListing[], PortListing[]] = [[], []];
  for (const entry of index) {
    if (!entry.joined.includes(joined) && !words.every((word) => entry.words.includes(word))) continue;
    (entry.name.startsWith(whole) || entry.name.includes(`|${whole}`) ? named : others).push(entry.port);
  }
  return [...named, ...others];
}
