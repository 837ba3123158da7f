import { t } from '../../../i18n';
import { setPractice, shiftPracticeWind } from '../../../services/anchor/practice';
import { usePractice } from '../../../store/anchor';
import { Chip } from '../../../ui/Chip';
import { Inline } from '../../../ui/Stack';

export function PracticeControls() {
  const { dragging, gpsLost } = usePractice();
  return (
    <Inline gap="xs" wrap style={{ justifyContent: 'center' }}>
      <Chip tone="caution" icon="air" label={t('anchor.practice.wind')} onPress={shiftPracticeWind} />
      <Chip
        tone="caution"
        icon={dragging ? 'anchor' : 'moving'}
        label={t(dragging ? 'anchor.practice.hold' : 'anchor.practice.drag')}
        onPress={() => setPractice({ dragging: !dragging })}
      />
      <Chip
        tone="caution"
        icon={gpsLost ? 'gps-fixed' : 'gps-off'}
        label={t(gpsLost ? 'anchor.practice.findGps' : 'anchor.practice.loseGps')}
        onPress={() => setPractice({ gpsLost: !gpsLost })}
      />
    </Inline>
  );
}
