import { useEffect, useState } from 'react';
import { SECOND_MS } from '../lib/units/time';
import { presence } from '../services/device/presence';

/** The time, renewed on each multiple of `everyMs` and on return from the background. */
export function useNow(everyMs = SECOND_MS) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => (timer = setTimeout(tick, everyMs - (Date.now() % everyMs)));
    function tick() {
      clearTimeout(timer);
      if (!presence.getState().drawing) return;
      setNow(Date.now());
      wait();
    }
    wait();
    const unsubscribe = presence.subscribe(tick);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [everyMs]);
  return now;
}
