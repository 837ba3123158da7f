import { t } from '../i18n';
import { writeCause } from '../i18n/write';
import { NewerDatabaseError } from '../services/db/migrations';
import { NothingYet } from '../ui/NothingYet';
import { Page } from '../ui/Page';
import type { Tap } from '../ui/Touchable';

export function Trouble({ title, text, retry }: { title: string; text: string; retry: Tap }) {
  return (
    <Page>
      <NothingYet
        icon="error-outline"
        title={title}
        text={text}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    </Page>
  );
}

export function storageTrouble(failure: unknown) {
  if (failure instanceof NewerDatabaseError) return t('common.storage.newer');
  const cause = writeCause(failure);
  // A browser lends the database's files to one tab at a time.
  return /Access ?Handle|Invalid VFS state/i.test(cause)
    ? t('common.storage.otherTab')
    : t('common.storage.failed', { cause });
}
