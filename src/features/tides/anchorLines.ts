import { t } from '../../i18n';
import { writeLength, writeNumber } from '../../i18n/write';
import { GOOD_SCOPE, type adviceFor, type Moment, type Outlook } from '../../lib/tides/anchoring';
import { fromUnit, inUnit, type LengthUnit } from '../../lib/units/measures';
import { writeTime } from './words';

type Advice = ReturnType<typeof adviceFor>;
type Telling = { zone: string; unit: LengthUnit; knowsDraught: boolean };

function writeWhen({ kind, t: at }: Moment, zone: string) {
  if (kind === 'now') return t('tides.anchor.now');
  const time = writeTime(zone, at);
  return kind === 'end'
    ? t('tides.anchor.end', { time })
    : t('tides.anchor.turn', { kind: t(`tides.${kind}`), time });
}

function writeScope({ scope, goodRodeM }: Advice, highest: Moment, unit: LengthUnit) {
  const figure = { scope: writeNumber(scope, 1) };
  if (scope >= GOOD_SCOPE) return t('tides.anchor.scope', figure);
  return t('tides.anchor.moreRode', {
    scope: t(highest.kind === 'now' ? 'tides.anchor.scope' : 'tides.anchor.scopeFalls', figure),
    rode: writeLength(fromUnit(Math.ceil(inUnit(goodRodeM, unit)), unit), unit),
    good: GOOD_SCOPE,
  });
}

function writeWater({ spareM, aground }: Advice, { unit, knowsDraught }: Telling) {
  // Rounded towards less water.
  const shown = Math.floor(inUnit(spareM, unit) * 10) / 10;
  const depth = writeLength(fromUnit(Math.abs(shown), unit), unit, 1);
  if (knowsDraught) return t(aground ? 'tides.anchor.aground' : 'tides.anchor.underKeel', { depth });
  return t(aground ? 'tides.anchor.dries' : 'tides.anchor.water', { depth });
}

/** One line for the most water and one for the least, the sooner first. */
export function anchorLines({ highest, lowest }: Outlook, advice: Advice, telling: Telling) {
  const line = (moment: Moment, what: string, flagged: boolean) => ({
    text: t('tides.anchor.line', { when: writeWhen(moment, telling.zone), what }),
    flagged,
  });
  const lines = [
    line(highest, writeScope(advice, highest, telling.unit), advice.poorScope),
    line(lowest, writeWater(advice, telling), advice.aground),
  ];
  return highest.t <= lowest.t ? lines : lines.reverse();
}
