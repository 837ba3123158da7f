import { Portal } from '@gorhom/portal';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { COLUMN_DP, CORNER, HEADER_DP, SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { IconButton } from './Button';
import { useSheetCovered } from './openSheets';
import { Footer, Scroll } from './Page';
import { Inline } from './Stack';
import { Text } from './Text';
import { useBackButton } from './useBackButton';

type Props = PropsWithChildren<{ title: string; onClose: () => unknown; footer?: ReactNode }>;

export function SheetFrame({ title, onClose, footer, children }: Props) {
  const { page, outline, scrim } = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const covered = useSheetCovered();
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss, []);
  return (
    <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={{ flex: 1, minHeight: top + HEADER_DP }}
      />
      <View
        role="dialog"
        aria-hidden={covered}
        collapsable={false}
        aria-label={title}
        style={[styles.sheet, { backgroundColor: page, borderColor: outline, paddingBottom: bottom }]}
      >
        <View style={[styles.handle, { backgroundColor: outline }]} />
        <Inline style={styles.head}>
          <Text kind="title" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </Inline>
        <Scroll>{children}</Scroll>
        {!!footer && <Footer>{footer}</Footer>}
      </View>
    </KeyboardAvoidingView>
  );
}

/**
 * Open while it is mounted. Not a native modal, which would cover the MOB button and the alarm. Its children are
 * drawn by the shell, so keep a form's state in a component inside it, and call `useNavigation` outside it.
 */
export function Sheet(props: Props) {
  return (
    <Portal>
      <SheetFrame {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_DP,
    alignSelf: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
  },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: SPACE.sm },
  head: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.xs },
  title: { flex: 1 },
});
