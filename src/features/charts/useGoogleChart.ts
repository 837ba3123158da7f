import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import type { GoogleChoice, GoogleMount } from '../../map/renderer';
import {
  beginOpening,
  checkLastLaunch,
  googleMap,
  hasGoogleKey,
  trustGoogleMap,
} from '../../services/device/googleMap';
import { changeSettings } from '../../services/settings';
import { useSettings } from '../../store/settings';
import { useThemeName } from '../../theme/theme';
import { toast } from '../../ui/toast';

/** The map has no event for a refused key or a dead network: it just never says that it has loaded. */
const LOADS_WITHIN_MS = 10_000;

/** Whether, and how far, Google's map is in use. Undefined where it is not to be had at all. */
export function useGoogleChart(still = false): GoogleChoice | undefined {
  const night = useThemeName() === 'night';
  // Its imagery cannot be made red.
  const offered = hasGoogleKey() && !still && !night;
  const chosen = useSettings(({ googleChart }) => googleChart);
  const wanted = useStore(googleMap, ({ trusted }) => trusted) && offered && chosen;
  const [mount, setMount] = useState<GoogleMount>();
  const askedByHand = useRef(false);

  useEffect(() => {
    if (offered) void checkLastLaunch();
  }, [offered]);

  useEffect(() => {
    if (!wanted) return;
    let current = true;
    const { ready, end } = beginOpening();
    function giveUp() {
      trustGoogleMap(false);
      if (askedByHand.current) toast(t('map.googleFailed'), { tone: 'caution' });
    }
    const deadline = setTimeout(giveUp, LOADS_WITHIN_MS);
    function settle() {
      clearTimeout(deadline);
      end();
    }
    function onLoaded() {
      settle();
      setMount((opening) => (opening?.loaded === false ? { ...opening, loaded: true } : opening));
    }
    ready.then(({ gridUrl }) => current && setMount({ gridUrl, loaded: false, onLoaded }), giveUp);
    return () => {
      current = false;
      settle();
      setMount(undefined);
    };
  }, [wanted]);

  const onSwitch = useLatestCallback(() => {
    const googleChart = !mount?.loaded;
    askedByHand.current = googleChart;
    if (googleChart) {
      trustGoogleMap(true);
      toast(t('map.googleOpening'), { tone: 'accent' });
    }
    return changeSettings({ googleChart });
  });

  return offered ? { mount: wanted ? mount : undefined, onSwitch } : undefined;
}
