import { t } from '../../i18n';
import { changeSettings } from '../../services/settings';
import { useSettings } from '../../store/settings';
import { IconButton } from '../../ui/Button';

/** `outlined` is for standing over a chart. */
export function NightButton({ look }: { look?: 'outlined' }) {
  const night = useSettings((state) => state.nightMode);
  return (
    <IconButton
      look={look}
      icon={night ? 'light-mode' : 'dark-mode'}
      label={t(night ? 'settings.night.off' : 'settings.night.on')}
      onPress={() => changeSettings({ nightMode: !night })}
    />
  );
}
