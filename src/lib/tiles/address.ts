import type { TileId } from './tileSource';

export const ADDRESS_CHARS = 1000;
export const DEEPEST_ZOOM = 18;

const PLACEHOLDERS = ['{z}', '{x}', '{y}', '{-y}', '{s}'];
const SUBDOMAINS = 'abc';
const HOST = /^https?:\/\/(?:[^/?#@]*@)?([^/?#]+)/i;
/** Google's terms forbid taking its tiles other than through its own map. */
const GOOGLE = /(^|\.)(google|googleapis|ggpht)\./;
/** OpenStreetMap's tile policy forbids downloading for offline use. */
const OPEN_STREET_MAP = /(^|\.)(openstreetmap|osm)\./;

type AddressFault =
  | { kind: 'notWeb' | 'spaces' | 'google' }
  | { kind: 'unknownPlaceholder' | 'missingPlaceholder'; name: string };

/** Mends what pasting does to an address: space around it, escaped braces, capitals. */
export const tidyAddress = (typed: string) =>
  typed
    .trim()
    .replace(/%7B([\w-]+)%7D/gi, '{$1}')
    .replace(/^https?:|\{(?:[zxys]|-y)\}/gi, (part) => part.toLowerCase());

/** With its port, and with `{s}` left in, so that a server's subdomains count as one. */
export const hostOf = (url: string) => HOST.exec(url)?.[1]?.toLowerCase() ?? '';

export function addressFault(url: string): AddressFault | undefined {
  if (!hostOf(url)) return { kind: 'notWeb' };
  if (/\s/.test(url)) return { kind: 'spaces' };
  if (GOOGLE.test(hostOf(url))) return { kind: 'google' };
  const unknown = url.match(/\{[^{}]*\}|[{}]/g)?.find((name) => !PLACEHOLDERS.includes(name));
  if (unknown) return { kind: 'unknownPlaceholder', name: unknown };
  const missing = ['{z}', '{x}', '{y}'].find((name) => !url.replace('{-y}', '{y}').includes(name));
  return missing ? { kind: 'missingPlaceholder', name: missing } : undefined;
}

export const forbidsDownloads = (url: string) => OPEN_STREET_MAP.test(hostOf(url));

/** Between rows counted from the north (XYZ) and from the south (TMS), either way. */
export const flipRow = (z: number, y: number) => 2 ** z - 1 - y;

export const tileUrl = (url: string, { z, x, y }: TileId) =>
  url
    .replaceAll('{z}', String(z))
    .replaceAll('{x}', String(x))
    .replaceAll('{y}', String(y))
    .replaceAll('{-y}', String(flipRow(z, y)))
    .replaceAll('{s}', SUBDOMAINS.charAt((x + y) % SUBDOMAINS.length));

/** For Google's renderer, which knows only `{z}`, `{x}` and `{y}`. */
export const plainTemplate = (url: string) => ({
  url: url.replaceAll('{s}', SUBDOMAINS.charAt(0)).replaceAll('{-y}', '{y}'),
  flipY: url.includes('{-y}'),
});
