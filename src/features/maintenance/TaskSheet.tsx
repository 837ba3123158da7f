import * as z from 'zod/mini';
import { t } from '../../i18n';
import { TASK_CATEGORIES, type TaskTerms } from '../../lib/maintenance/task';
import { writeTask } from '../../services/db/maintenance';
import { newId } from '../../services/newId';
import { Choice } from '../../ui/Choice';
import { DateField, optionalDay } from '../../ui/form/DateField';
import { FormSheet } from '../../ui/form/FormSheet';
import { NumberField } from '../../ui/form/NumberField';
import { optionalNumber, requiredText } from '../../ui/form/rules';
import { TextField } from '../../ui/form/TextField';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { HOURS_LIMITS } from './hoursLimits';

const LONGEST_INTERVAL_DAYS = 11_000;

const taskRules = z
  .object({
    title: requiredText(),
    category: z.enum(TASK_CATEGORIES),
    intervalDays: optionalNumber({ above: 0, most: LONGEST_INTERVAL_DAYS, whole: true }),
    intervalHours: optionalNumber({ above: 0, most: HOURS_LIMITS.most }),
    givenOn: optionalDay({ notFuture: true }),
    givenHours: optionalNumber(HOURS_LIMITS),
  })
  .check(
    z.refine((typed) => typed.intervalDays !== null || typed.intervalHours !== null, {
      path: ['intervalDays'],
      error: t('maintenance.task.noInterval'),
    }),
  );

const BLANK = {
  title: '',
  category: 'engine',
  intervalDays: null,
  intervalHours: null,
  givenOn: null,
  givenHours: null,
} as const;

/** Edits `task`, or adds one. */
export function TaskSheet({ task, onClose }: { task?: TaskTerms; onClose: () => void }) {
  return (
    <FormSheet
      title={t(task ? 'maintenance.task.edit' : 'maintenance.add')}
      schema={taskRules}
      initial={task ?? BLANK}
      onSave={(typed) => writeTask({ ...typed, id: task?.id ?? newId() })}
      onClose={onClose}
    >
      {({ field }) => (
        <>
          <TextField
            label={t('maintenance.task.name')}
            placeholder={t('maintenance.task.example')}
            {...field('title')}
          />
          <Stack gap="xs">
            <Inline align="flex-start">
              <NumberField grow whole label={t('maintenance.task.intervalDays')} {...field('intervalDays')} />
              <NumberField grow label={t('maintenance.task.intervalHours')} {...field('intervalHours')} />
            </Inline>
            <Text kind="hint">{t('maintenance.task.intervalHint')}</Text>
          </Stack>
          <Choice
            label={t('maintenance.task.category')}
            options={TASK_CATEGORIES}
            nameOf={(category) => t(`maintenance.category.${category}`)}
            {...field('category')}
          />
          <DateField label={t('maintenance.task.givenOn')} {...field('givenOn')} />
          <NumberField
            label={t('maintenance.task.givenHours')}
            hint={t('maintenance.task.givenHint')}
            {...field('givenHours')}
          />
        </>
      )}
    </FormSheet>
  );
}
