import { t } from '../../i18n';
import { inLine } from '../../i18n/inLine';
import { crewList, type Passage } from '../../lib/logbook/passage';
import { closePassage, reopenPassage } from '../../services/logbook/passages';
import { shareLog } from '../../services/logbook/shareLog';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { writeDates, writeRoute } from './words';

/** Reopening asks too, since it forgets the day on which the passage ended. */
function StatusButton({ passage }: { passage: Passage }) {
  const [step, take] =
    passage.status === 'open' ? (['close', closePassage] as const) : (['reopen', reopenPassage] as const);
  const label = t(`logbook.passage.${step}`);
  const question = {
    title: t(`logbook.passage.${step}Question`),
    text: t(`logbook.passage.${step}Text`),
    yes: label,
  };
  return (
    <Button
      grow
      look="outlined"
      label={label}
      onPress={async () => (await confirm(question)) && take(passage)}
    />
  );
}

function Particulars({ passage }: { passage: Passage }) {
  return (
    <Stack gap="xs">
      <Text kind="section">{writeRoute(passage)}</Text>
      <Text kind="hint">{inLine(t(`logbook.status.${passage.status}`), writeDates(passage))}</Text>
      <Text kind="hint">{t('logbook.passage.skipperIs', { name: passage.skipper })}</Text>
      {passage.crew.length > 0 && (
        <Text kind="hint">{t('logbook.passage.crewIs', { names: crewList(passage.crew) })}</Text>
      )}
    </Stack>
  );
}

/** With no passage, it heads the entries that belong to none. */
export function PassageCard({ passage }: { passage: Passage | null }) {
  return (
    <Card>
      {passage ? <Particulars passage={passage} /> : <Text>{t('logbook.loose.text')}</Text>}
      <Inline wrap>
        <Button grow look="outlined" label={t('logbook.passage.export')} onPress={() => shareLog(passage)} />
        {passage && <StatusButton passage={passage} />}
      </Inline>
    </Card>
  );
}
