import { create } from 'zustand';
import { t } from '../i18n';
import { Button } from './Button';
import { SheetFrame } from './Sheet';
import { Text } from './Text';

type Question = { title: string; text?: string; yes: string; no?: string; destructive?: boolean };

const useAsked = create<{ asked: (Question & { answer: (yes: boolean) => void }) | null }>(() => ({
  asked: null,
}));

/** Takes an open question as answered "no". */
export const withdrawQuestion = () => useAsked.getState().asked?.answer(false);

export function confirm(question: Question): Promise<boolean> {
  withdrawQuestion();
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useAsked.setState({ asked: null });
      resolve(yes);
    };
    useAsked.setState({ asked: { ...question, answer } });
  });
}

export const confirmDiscard = () =>
  confirm({
    title: t('common.discard.title'),
    yes: t('common.discard.yes'),
    no: t('common.discard.no'),
    destructive: true,
  });

export function QuestionLayer() {
  const { asked } = useAsked();
  if (!asked) return null;
  const { title, text, yes, no, destructive, answer } = asked;
  return (
    <SheetFrame title={title} onClose={() => answer(false)}>
      {!!text && <Text>{text}</Text>}
      <Button look={destructive ? 'danger' : 'filled'} label={yes} onPress={() => answer(true)} />
      <Button look="outlined" label={no ?? t('common.cancel')} onPress={() => answer(false)} />
    </SheetFrame>
  );
}
