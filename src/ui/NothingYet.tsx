import { SPACE } from '../theme/sizes';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Remedy } from './Notice';
import { Stack } from './Stack';
import { Text } from './Text';

type Props = { icon: IconName; title: string; text: string; action?: Remedy };

/** An empty state, which says what to do next. */
export function NothingYet({ icon, title, text, action }: Props) {
  return (
    <Stack style={{ alignItems: 'center', paddingVertical: SPACE.xxl, paddingHorizontal: SPACE.lg }}>
      <Icon name={icon} ink="quiet" size={44} />
      <Text kind="section" centred>
        {title}
      </Text>
      <Text ink="quiet" centred>
        {text}
      </Text>
      {action && <Button {...action} style={{ paddingHorizontal: SPACE.xl }} />}
    </Stack>
  );
}
