import { useEffect, useState } from 'react';
import * as z from 'zod/mini';
import { t } from '../../../i18n';
import { LONGEST_FIELD_M } from '../../../lib/anchor/ground';
import { writeBearing } from '../../../lib/geo/notation';
import { pointAt, wrapBearing, type LatLon } from '../../../lib/geo/sphere';
import { watchHeading } from '../../../services/device/compass';
import { useUnits } from '../../../store/settings';
import { Button } from '../../../ui/Button';
import { FormSheet } from '../../../ui/form/FormSheet';
import { NumberField } from '../../../ui/form/NumberField';
import { requiredNumber } from '../../../ui/form/rules';
import { Notice } from '../../../ui/Notice';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

/** Only a true heading is offered: a magnetic one could put the anchor many metres to one side. */
function TakeBearing({ onTake }: { onTake: (deg: number) => void }) {
  const [deg, setDeg] = useState<number | null>(null);
  useEffect(
    () =>
      watchHeading((heading) =>
        setDeg(heading?.north === 'true' ? wrapBearing(Math.round(heading.deg)) : null),
      ),
    [],
  );
  if (deg === null) return <Text kind="hint">{t('anchor.place.noCompass')}</Text>;
  return (
    <Button
      look="outlined"
      icon="explore"
      label={t('anchor.place.take', { bearing: writeBearing(deg) })}
      onPress={() => onTake(deg)}
    />
  );
}

type Props = {
  title: string;
  /** Null while there is no fresh fix. */
  boat: LatLon | null;
  bearingDeg: number | null;
  distanceM: number | null;
  onPlace: (anchor: LatLon) => unknown;
  onClose: () => void;
};

/** Places the anchor by its bearing and distance from the boat. */
export function BearingSheet({ title, boat, bearingDeg, distanceM, onPlace, onClose }: Props) {
  const unit = useUnits().length;
  const schema = z.object({
    bearingDeg: requiredNumber({ least: 0, most: 360 }),
    distanceM: requiredNumber({ above: 0, most: LONGEST_FIELD_M, unit }),
  });
  return (
    <FormSheet
      title={title}
      schema={schema}
      initial={{
        bearingDeg: bearingDeg && Math.round(bearingDeg),
        distanceM: distanceM && Math.round(distanceM),
      }}
      saveLabel={t('anchor.place.place')}
      onSave={(typed) => !!boat && onPlace(pointAt(boat, typed.bearingDeg, typed.distanceM))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Text>{t('anchor.place.help')}</Text>
          {!boat && <Notice tone="caution" text={t('anchor.place.needsFix')} />}
          <TakeBearing onTake={(deg) => form.set('bearingDeg', deg)} />
          <Inline align="flex-start">
            <NumberField grow label={t('anchor.field.bearingDeg')} {...form.field('bearingDeg')} />
            <NumberField grow unit={unit} label={t('anchor.field.distanceM')} {...form.field('distanceM')} />
          </Inline>
        </>
      )}
    </FormSheet>
  );
}
