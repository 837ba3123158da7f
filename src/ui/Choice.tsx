import { StyleSheet } from 'react-native';
import { CORNER, SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Option> = {
  label: string;
  /** The label is still read out. */
  hideLabel?: boolean;
  options: readonly Option[];
  nameOf: (option: Option) => string;
  value: Option | null;
  onChange: (option: Option) => unknown;
};

/** One of a few, as pills. */
export function Choice<Option>({ label, hideLabel, options, nameOf, value, onChange }: Props<Option>) {
  const { accent, outline, panel } = usePalette();
  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Text kind="chip" ink="quiet">
          {label}
        </Text>
      )}
      <Inline wrap role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const chosen = option === value;
          const surface = {
            backgroundColor: chosen ? accent : panel,
            borderColor: chosen ? accent : outline,
          };
          return (
            <Touchable
              key={nameOf(option)}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(option)}
              style={[styles.pill, surface]}
            >
              <Text kind="chip" ink={chosen ? 'onFill' : 'text'} centred>
                {nameOf(option)}
              </Text>
            </Touchable>
          );
        })}
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexGrow: 1,
    maxWidth: '50%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: CORNER.round,
  },
});
