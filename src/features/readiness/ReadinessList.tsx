import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { t } from '../../i18n';
import { writeClock, writeSpan } from '../../i18n/write';
import { verdictOn } from '../../lib/alarms/readiness';
import { gapsIn, lengthOfGapMs } from '../../lib/anchor/account';
import { showPosition } from '../../services/fixes/supply';
import { useLoudness } from '../../store/alarms';
import { useAnchor } from '../../store/anchor';
import { useUnits } from '../../store/settings';
import { RowCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Rehearsal } from './Rehearsal';
import { withRemedy } from './remedies';
import { useFindings } from './useFindings';
import { wordsFor, writeShare } from './wording';

/** Gaps are the best evidence of how this phone treats the watch. */
function GapsNotice() {
  const gaps = gapsIn(useAnchor((anchor) => anchor.events));
  const longest = maxBy(gaps, lengthOfGapMs);
  if (!longest) return null;
  const times = { from: writeClock(longest.t), until: writeClock(longest.untilT) };
  return (
    <Notice
      tone="caution"
      title={t('readiness.gap.title', { count: gaps.length, span: writeSpan(sumBy(gaps, lengthOfGapMs)) })}
      text={t(gaps.length === 1 ? 'readiness.gap.only' : 'readiness.gap.longest', times)}
    />
  );
}

function RaisedNotice() {
  const raisedFrom = useLoudness((loudness) => loudness.raisedFrom);
  return typeof raisedFrom === 'number' ? (
    <Notice
      tone="accent"
      title={t('readiness.volumeRaised.title')}
      text={t('readiness.volumeRaised.text', { from: writeShare(raisedFrom) })}
    />
  ) : null;
}

/** "Ready for the night": what falls short and how to mend it, a rehearsal, then what is in order. */
export function ReadinessList() {
  useEffect(() => showPosition(), []);
  const { circumstances, findings, shortfalls } = useFindings();
  const unit = useUnits().length;
  const rest = findings.filter((finding) => !shortfalls.includes(finding));
  const system = Platform.OS === 'ios' || Platform.OS === 'android' ? Platform.OS : 'web';
  return (
    <Stack>
      {shortfalls.map((finding) => {
        const { title, text } = wordsFor(finding, circumstances, unit);
        return <Notice key={finding} tone="caution" title={title} {...withRemedy(finding, text)} />;
      })}
      <GapsNotice />
      {circumstances.volume === 1 && <RaisedNotice />}
      <Notice tone="accent" text={t(`readiness.advice.${system}`)} />
      <Rehearsal />
      {rest.length > 0 && (
        <RowCard>
          {rest.map((finding) => {
            const { title, text } = wordsFor(finding, circumstances, unit);
            const good = verdictOn(finding) === 'good';
            const mark = (
              <Icon name={good ? 'check-circle-outline' : 'hourglass-empty'} ink={good ? 'good' : 'quiet'} />
            );
            return <Row key={finding} label={title} summary={text} end={mark} />;
          })}
        </RowCard>
      )}
    </Stack>
  );
}
