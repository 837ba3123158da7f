import type { PropsWithChildren } from 'react';
import { t } from '../../i18n';
import { endMob } from '../../services/mob/commands';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Inline } from '../../ui/Stack';
import { toast } from '../../ui/toast';

async function askThenEnd(how: 'end' | 'falseAlarm') {
  const sure = await confirm({
    title: t(`mob.${how}.title`),
    text: t(`mob.${how}.text`),
    yes: t(`mob.${how}.yes`),
    no: t('mob.keepGoing'),
    destructive: true,
  });
  if (!sure) return;
  const saved = await endMob({ falseAlarm: how === 'falseAlarm' });
  if (!saved) toast(t('mob.endUnsaved'), { tone: 'danger' });
  else if (how === 'end') toast(t('mob.end.done'));
}

/** Its children go first in the row. */
export function EndButtons({ children }: PropsWithChildren) {
  return (
    <Inline>
      {children}
      {(['falseAlarm', 'end'] as const).map((how) => (
        <Button
          key={how}
          grow
          look="outlined"
          label={t(`mob.${how}.button`)}
          onPress={() => askThenEnd(how)}
        />
      ))}
    </Inline>
  );
}
