import { use, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONT } from '../../theme/fonts';
import { CORNER, SPACE, TOUCH_DP } from '../../theme/sizes';
import { usePalette, useThemeName } from '../../theme/theme';
import { Icon } from '../Icon';
import { Inline, Stack } from '../Stack';
import { Text } from '../Text';
import { FocusedField, type Field } from './focusedField';

export type FieldWords = { label: string; hint?: string; error?: string; grow?: boolean };

type Props = FieldWords &
  Omit<TextInputProps, 'onChange' | 'onChangeText' | 'value'> & {
    value: string;
    onChange: (text: string) => void;
  };

export function TextField({ label, hint, error, grow, onChange, ...input }: Props) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const fieldRef = useRef<Field>(null);
  const focusedRef = use(FocusedField);
  function focus(on: boolean) {
    setFocused(on);
    if (focusedRef) focusedRef.current = on ? fieldRef.current : null;
  }
  const edge = palette[error ? 'danger' : focused ? 'accent' : 'outline'];
  return (
    <Stack ref={fieldRef} collapsable={false} gap="xs" grow={grow}>
      {/* Not in capitals: to a sailor "M" is miles. */}
      <Text kind="chip" ink="quiet" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onChangeText={onChange}
        onFocus={() => focus(true)}
        onBlur={() => focus(false)}
        keyboardAppearance={useThemeName() === 'light' ? 'light' : 'dark'}
        placeholderTextColor={palette.quiet}
        cursorColor={palette.accent}
        selectionColor={palette.outline}
        selectionHandleColor={palette.accent}
        style={[
          styles.input,
          input.multiline && styles.lines,
          {
            color: palette.text,
            backgroundColor: palette.panel,
            borderColor: edge,
            outlineColor: edge,
            outlineWidth: focused ? 1 : 0,
          },
        ]}
        {...input}
      />
      {error ? (
        <Inline gap="xs" align="flex-start" role="alert">
          <Icon name="error" ink="danger" size={18} />
          <Text kind="hint" ink="danger" style={styles.error}>
            {error}
          </Text>
        </Inline>
      ) : (
        !!hint && <Text kind="hint">{hint}</Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_DP,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: CORNER.control,
    outlineStyle: 'solid',
    fontFamily: FONT.regular,
    fontSize: 16,
  },
  lines: { minHeight: 2 * TOUCH_DP, textAlignVertical: 'top' },
  error: { flex: 1 },
});
