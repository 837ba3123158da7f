import type { StaticScreenProps } from '@react-navigation/native';
import { PassageForm } from '../features/logbook/PassageForm';
import { useRecords } from '../hooks/useRecords';
import { readLastPassage, readPassage } from '../services/db/logbook';
import { Page } from '../ui/Page';

const readForForm = async (id: string | null) => ({
  passage: await readPassage(id),
  last: await readLastPassage(),
});

export function PassageFormScreen({ route }: StaticScreenProps<{ id: string | null }>) {
  const records = useRecords('logbook', readForForm, route.params.id);
  return records ? <PassageForm {...records} /> : <Page />;
}
