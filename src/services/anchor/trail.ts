import once from 'lodash/once';
import { createStore } from 'zustand/vanilla';
import { groundAt } from '../../lib/anchor/account';
import { anchorOf } from '../../lib/anchor/ground';
import type { AnchorEvent, AnchorSession } from '../../lib/anchor/session';
import type { Fix } from '../../lib/fix/fix';
import { cutBackTo, extendTrail, NO_TRAIL, type Trail } from '../../lib/trail/trail';
import { HOUR_MS } from '../../lib/units/time';
import { readEvents, readSession, readThinnedTrail, writeThinnedTrail } from '../db/anchor';
import { eachPageOfPoints } from '../db/points';
import { anchorState, type AnchorState } from './state';

export type Stay = { session: AnchorSession; events: readonly AnchorEvent[]; trail: Trail };

/** The running session's trail, and the stay that "Re-anchor" left behind. */
export const trailState = createStore<{ trail: Trail; previous: Stay | null }>(() => ({
  trail: NO_TRAIL,
  previous: null,
}));

const extend = (
  trail: Trail,
  fixes: readonly Fix[],
  session: AnchorSession,
  events: readonly AnchorEvent[],
) => extendTrail(trail, fixes, (t) => anchorOf(groundAt(session, events, t)));

async function readOnto(start: Trail, session: AnchorSession, events: readonly AnchorEvent[]) {
  let trail = start;
  await eachPageOfPoints(session.id, (page) => (trail = extend(trail, page, session, events)), start.lastT);
  return trail;
}

/** A thinned copy is kept beside the points, so that each of them is read once and not at every opening. */
async function readTrail(session: AnchorSession, events: readonly AnchorEvent[]) {
  const kept = (await readThinnedTrail(session.id)) ?? NO_TRAIL;
  const trail = await readOnto(kept, session, events);
  // Only a cache: a full disk must not keep the trail off the screen.
  if (trail !== kept) writeThinnedTrail(session.id, trail).catch(() => {});
  return trail;
}

export async function readStay(id: string): Promise<Stay | null> {
  const [session, events] = await Promise.all([readSession(id), readEvents(id)]);
  return session && { session, events, trail: await readTrail(session, events) };
}

/** Fixes that arrive while the stored trail is being read. */
let arrivals: Fix[] | null = null;

async function load(session: AnchorSession, events: readonly AnchorEvent[]) {
  const mine: Fix[] = (arrivals = []);
  const show = (trail: Trail) =>
    arrivals === mine && trailState.setState({ trail: extend(trail, mine, session, events) });
  try {
    // The last hour first: it is what the skipper opened the app to see.
    show(await readOnto({ ...NO_TRAIL, lastT: Date.now() - HOUR_MS }, session, events));
    show(await readTrail(session, events));
    const previous = session.previousId ? await readStay(session.previousId) : null;
    if (arrivals === mine) trailState.setState({ previous });
  } finally {
    if (arrivals === mine) arrivals = null;
  }
}

function follow({ session, events, fix }: AnchorState, before: AnchorState) {
  if (session?.id !== before.session?.id) {
    arrivals = null;
    const left = before.session?.id === session?.previousId && before.session;
    trailState.setState(({ trail }) => ({
      trail: NO_TRAIL,
      previous: left ? { session: left, events: before.events, trail } : null,
    }));
  } else if (session && fix && fix !== before.fix) {
    arrivals?.push(fix);
    trailState.setState(({ trail }) => ({ trail: extend(cutBackTo(trail, fix.t), [fix], session, events) }));
  }
}

const subscribe = once(() => anchorState.subscribe(follow));
let loading: Promise<void> | undefined;

/** Begins when a screen first wants the trail, so that a runtime with no screen never pays for it. */
export function followTrail() {
  subscribe();
  const { session, events } = anchorState.getState();
  return (loading ??= (session && !session.practice ? load(session, events) : Promise.resolve()).catch(
    (error: unknown) => {
      // The next screen tries again, or the night's trail would be missing until a restart.
      loading = undefined;
      throw error;
    },
  ));
}
