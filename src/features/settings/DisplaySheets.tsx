import { t } from '../../i18n';
import type { Unit } from '../../lib/units/measures';
import { changeSettings } from '../../services/settings';
import { useSettings, useUnits } from '../../store/settings';
import { Choice } from '../../ui/Choice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

type Props = { onClose: () => void };

export function ThemeSheet({ onClose }: Props) {
  return (
    <Sheet title={t('settings.theme.title')} onClose={onClose}>
      <Choice
        hideLabel
        label={t('settings.theme.title')}
        options={['system', 'light', 'dark'] as const}
        nameOf={(theme) => t(`settings.theme.${theme}`)}
        value={useSettings((state) => state.dayTheme)}
        onChange={(dayTheme) => changeSettings({ dayTheme })}
      />
    </Sheet>
  );
}

const unitName = (unit: Unit) => t(`settings.units.${unit}`);

export function UnitsSheet({ onClose }: Props) {
  const units = useUnits();
  return (
    <Sheet title={t('settings.units.title')} onClose={onClose}>
      <Choice
        label={t('settings.units.length')}
        options={['m', 'ft'] as const}
        nameOf={unitName}
        value={units.length}
        onChange={(length) => changeSettings({ units: { ...units, length } })}
      />
      <Choice
        label={t('settings.units.pressure')}
        options={['hPa', 'inHg'] as const}
        nameOf={unitName}
        value={units.pressure}
        onChange={(pressure) => changeSettings({ units: { ...units, pressure } })}
      />
      <Text kind="hint">{t('settings.units.speed')}</Text>
    </Sheet>
  );
}
