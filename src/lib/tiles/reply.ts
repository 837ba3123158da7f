import clamp from 'lodash/clamp';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../units/time';
import type { ChartFault } from './fault';
import { contentOf, isPicture, type Content } from './picture';

const FIRST_REST_MS = 2 * SECOND_MS;
const LONGEST_BACK_OFF_MS = MINUTE_MS;
const LONGEST_REST_MS = DAY_MS;
const SERVER_ERROR_TRIES = 3;
const USUAL_FRESHNESS_MS = 7 * DAY_MS;

export type Reply = { status: number; header: (name: string) => string | null; bytes: Uint8Array };
/** `notBefore` is a time that the server asked for. */
export type Setback = { fault: ChartFault; notBefore?: number };
/** `picture` is null where the server has nothing to show. */
export type Outcome = { picture: Uint8Array | null; freshUntil: number; fault?: undefined } | Setback;

const CONTENT_FAULTS: Partial<Record<Content, ChartFault>> = {
  cutShort: { kind: 'unreachable' },
  vector: { kind: 'vectorServer' },
  page: { kind: 'page' },
};

/** Doubles with each failure in a row, the first being 1. */
export const backOffMs = (failures: number) =>
  Math.min(FIRST_REST_MS * 2 ** (failures - 1), LONGEST_BACK_OFF_MS);

/** `Retry-After` is seconds or a date. */
function retryAt(header: string | null, now: number) {
  const at = /^\d+$/.test(header ?? '') ? now + Number(header) * SECOND_MS : Date.parse(header ?? '');
  return Number.isNaN(at) ? undefined : clamp(at, now + SECOND_MS, now + LONGEST_REST_MS);
}

function freshUntil({ header }: Reply, now: number) {
  const control = header('Cache-Control') ?? '';
  if (/no-cache|no-store/i.test(control)) return now;
  const seconds = /\bmax-age=(\d{1,10})/i.exec(control)?.[1];
  if (seconds) return now + Number(seconds) * SECOND_MS;
  const expires = header('Expires');
  return expires ? Date.parse(expires) || now : now + USUAL_FRESHNESS_MS;
}

export function outcomeOf(reply: Reply, now: number): Outcome {
  const { status, bytes } = reply;
  if (status === 429 || status === 503)
    return { fault: { kind: 'busy', status }, notBefore: retryAt(reply.header('Retry-After'), now) };
  if (status === 401 || status === 403) return { fault: { kind: 'refused', status } };
  if (![200, 204, 404].includes(status)) return { fault: { kind: 'serverError', status } };
  const content = status === 200 ? contentOf(bytes) : 'nothing';
  if (content !== 'nothing' && !isPicture(content))
    return { fault: CONTENT_FAULTS[content] ?? { kind: 'notPicture' } };
  return { picture: content === 'nothing' ? null : bytes, freshUntil: freshUntil(reply, now) };
}

/** When a download should try again after so many failures in a row; null if it must stop. */
export function nextTry({ fault, notBefore }: Setback, failures: number, now: number): number | null {
  const mayPass =
    fault.kind === 'unreachable' ||
    fault.kind === 'busy' ||
    (fault.kind === 'serverError' && fault.status >= 500 && failures < SERVER_ERROR_TRIES);
  return mayPass ? (notBefore ?? now + backOffMs(failures)) : null;
}
