import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import { raiseAnchor, reAnchor } from '../../services/anchor/commands';
import { anchorState } from '../../services/anchor/state';
import { confirm } from '../../ui/confirm';

const asked = (what: 'raise' | 'reAnchor') =>
  confirm({
    title: t(`anchor.watch.${what}Title`),
    text: t(`anchor.watch.${what}Text`),
    yes: t(`anchor.watch.${what}`),
    no: t('anchor.watch.keepWatching'),
    destructive: true,
  });

/** The way back to the watch, and the ways out of it, which ask first since nothing is watched afterwards. */
export function useWatchExits() {
  const navigation = useNavigation();
  const goToAnchor = () => navigation.navigate('AnchorTab', { screen: 'Anchor', pop: true });
  return {
    goToAnchor,
    async raise() {
      const { session } = anchorState.getState();
      if (!(session?.practice || (await asked('raise')))) return;
      await raiseAnchor();
      if (session && !session.practice)
        navigation.navigate('AnchorTab', { screen: 'Anchorage', params: { id: session.id }, initial: false });
    },
    async reAnchor() {
      if (!(await asked('reAnchor'))) return;
      goToAnchor();
      await reAnchor();
    },
  };
}
