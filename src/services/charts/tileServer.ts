import memoize from 'lodash/memoize';
import pLimit from 'p-limit';
import { hostOf, tileUrl } from '../../lib/tiles/address';
import type { ChartFault } from '../../lib/tiles/fault';
import { backOffMs, outcomeOf, type Outcome, type Setback } from '../../lib/tiles/reply';
import type { TileId } from '../../lib/tiles/tileSource';
import { requestTile } from '../device/tileRequest';

const CONNECTIONS = 2;

type Server = {
  inTurn: ReturnType<typeof pLimit>;
  /** Set by a 429 or 503, and cleared by any other answer. */
  rest: { fault: ChartFault; notBefore: number; times: number } | null;
};

/** `onSetback` is called before the next request takes its turn, so that a refusal is not followed by more. */
type Caller = { stillWants: () => boolean; onSetback: (setback: Setback) => void };

const serverAt = memoize((_host: string): Server => ({ inTurn: pLimit(CONNECTIONS), rest: null }));

const restOf = ({ rest }: Server) => (rest && Date.now() < rest.notBefore ? rest : null);

async function ask(server: Server, url: string): Promise<Outcome> {
  const reply = await requestTile(url);
  if (!reply) return { fault: { kind: 'unreachable' } };
  const outcome = outcomeOf(reply, Date.now());
  if (!outcome.fault || outcome.fault.kind !== 'busy') {
    // The other connection may have just been told to wait.
    server.rest = restOf(server);
    return outcome;
  }
  const times = (server.rest?.times ?? 0) + 1;
  const notBefore = Math.max(outcome.notBefore ?? Date.now() + backOffMs(times), server.rest?.notBefore ?? 0);
  server.rest = { fault: outcome.fault, notBefore, times };
  return server.rest;
}

/**
 * Downloads, previews and the chart all come through here, so they share a server's two connections and all keep
 * away while it has asked for a rest. Null if the tile is no longer wanted when its turn comes.
 */
export function fetchTile(url: string, tile: TileId, caller?: Caller): Promise<Outcome | null> {
  const server = serverAt(hostOf(url));
  return server.inTurn(async () => {
    if (caller && !caller.stillWants()) return null;
    const outcome = restOf(server) ?? (await ask(server, tileUrl(url, tile)));
    if (outcome.fault) caller?.onSetback(outcome);
    return outcome;
  });
}
