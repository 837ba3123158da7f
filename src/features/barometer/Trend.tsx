import { writeTendency } from '../../i18n/writeWeather';
import { tendencyOf, type Tendency } from '../../lib/barometer/tendency';
import { Icon, type IconName } from '../../ui/Icon';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const ARROWS: Record<Tendency, IconName> = {
  risingVeryRapidly: 'north',
  risingQuickly: 'north',
  rising: 'north-east',
  risingSlowly: 'north-east',
  steady: 'east',
  fallingSlowly: 'south-east',
  falling: 'south-east',
  fallingQuickly: 'south',
  fallingVeryRapidly: 'south',
};

/** The 3 h change as an arrow and the Met Office's words. */
export function Trend({ changeHpa }: { changeHpa: number | null }) {
  return (
    <Inline gap="xs">
      {changeHpa !== null && <Icon name={ARROWS[tendencyOf(changeHpa)]} ink="accent" size={20} />}
      <Text kind="strong" ink={changeHpa === null ? 'quiet' : 'text'}>
        {writeTendency(changeHpa)}
      </Text>
    </Inline>
  );
}
