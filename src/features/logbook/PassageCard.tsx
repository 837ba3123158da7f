import { t } from '../../i18n';
import { crewList, type Passage } from '../../lib/logbook/passage';
import { closePassage, reopenPassage } from '../../services/logbook/passages';
import { shareLog } from '../../services/logbook/shareLog';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { inLine, writeDates, writeRoute } from './wording';

async function askThenClose(passage: Passage) {
  const sure = await confirm({
    title: t('logbook.passage.closeQuestion'),
    text: t('logbook.passage.closeText'),
    yes: t('logbook.passage.close'),
  });
  if (sure) await closePassage(passage);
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
        {passage?.status === 'open' && (
          <Button
            grow
            look="outlined"
            label={t('logbook.passage.close')}
            onPress={() => askThenClose(passage)}
          />
        )}
        {passage?.status === 'closed' && (
          <Button
            grow
            look="outlined"
            label={t('logbook.passage.reopen')}
            onPress={() => reopenPassage(passage)}
          />
        )}
      </Inline>
    </Card>
  );
}
