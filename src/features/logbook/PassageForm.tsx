import { StackActions } from '@react-navigation/native';
import { t } from '../../i18n';
import { MOST_CREW, type Passage } from '../../lib/logbook/passage';
import { writePassage } from '../../services/db/logbook';
import { startPassage } from '../../services/logbook/passages';
import { useBoat } from '../../store/boat';
import { Button } from '../../ui/Button';
import { Heading } from '../../ui/Card';
import { FieldButton } from '../../ui/form/FieldButton';
import { TextField } from '../../ui/form/TextField';
import { useCheckedForm } from '../../ui/form/useCheckedForm';
import { useLeaveGuard } from '../../ui/form/useLeaveGuard';
import { Page } from '../../ui/Page';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { passageRules } from './passageRules';

const NAMES = { autoCapitalize: 'words', autoCorrect: false } as const;

/** Edits `passage`, or starts a new one where the `last` one was bound. */
export function PassageForm({ passage, last }: { passage: Passage | null; last: Passage | null }) {
  const ownerName = useBoat()?.ownerName;
  const form = useCheckedForm(passageRules, {
    departurePort: passage?.departurePort ?? last?.destinationPort ?? '',
    destinationPort: passage?.destinationPort ?? '',
    skipper: passage?.skipper ?? last?.skipper ?? ownerName ?? '',
    crew: (passage?.crew ?? []).map(({ name, role }) => ({ name, role: role ?? '' })),
  });
  const leave = useLeaveGuard(form.dirty);
  const { crew } = form.values;

  const save = form.submit(async (plan) => {
    if (!passage) return leave(StackActions.replace('Passage', { id: await startPassage(plan) }));
    await writePassage({ ...passage, ...plan });
    leave(StackActions.pop());
  });

  return (
    <Page
      title={t(passage ? 'logbook.passage.edit' : 'logbook.passage.new')}
      footer={<Button label={t(passage ? 'common.save' : 'logbook.passage.start')} onPress={save} />}
    >
      {(['departurePort', 'destinationPort', 'skipper'] as const).map((name) => (
        <TextField key={name} label={t(`logbook.passage.${name}`)} {...NAMES} {...form.field(name)} />
      ))}
      <Heading title={t('logbook.passage.crew')} />
      {!crew.length && <Text kind="hint">{t('logbook.passage.noCrew')}</Text>}
      {crew.map((_, row) => (
        <Inline key={row} align="flex-start">
          <TextField
            grow
            label={t('logbook.passage.crewName', { number: row + 1 })}
            {...NAMES}
            {...form.field(`crew.${row}.name`)}
          />
          <TextField
            grow
            label={t('logbook.passage.crewRole', { number: row + 1 })}
            {...form.field(`crew.${row}.role`)}
          />
          <FieldButton
            icon="person-remove"
            label={t('logbook.passage.removeCrew', { number: row + 1 })}
            onPress={() =>
              form.set(
                'crew',
                crew.filter((_, other) => other !== row),
              )
            }
          />
        </Inline>
      ))}
      {crew.length < MOST_CREW ? (
        <Button
          look="outlined"
          icon="person-add"
          label={t('logbook.passage.addCrew')}
          onPress={() => form.set('crew', [...crew, { name: '', role: '' }])}
        />
      ) : (
        <Text kind="hint">{t('logbook.passage.crewFull', { limit: MOST_CREW })}</Text>
      )}
    </Page>
  );
}
