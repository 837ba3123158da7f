import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { COLUMN_DP, SPACE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Hairline } from './Card';
import { FormScroll } from './FormScroll';
import { Header } from './Header';

/** The reading column, for the `contentContainerStyle` of a page's own list. */
export const { pageColumn } = StyleSheet.create({
  pageColumn: {
    width: '100%',
    maxWidth: COLUMN_DP,
    alignSelf: 'center',
    padding: SPACE.lg,
    paddingTop: SPACE.xs,
    gap: SPACE.lg,
  },
});

export function Scroll({ children }: PropsWithChildren) {
  return <FormScroll inside={pageColumn}>{children}</FormScroll>;
}

export function Footer({ children }: PropsWithChildren) {
  return (
    <>
      <Hairline />
      <View style={[pageColumn, styles.footer]}>{children}</View>
    </>
  );
}

type Props = PropsWithChildren<{
  title?: string;
  /** Beside the title. */
  tools?: ReactNode;
  /** Stays in view under the content: the main action. */
  footer?: ReactNode;
  /** The children fill the page and scroll for themselves: a chart or a virtual list. */
  bare?: boolean;
}>;

export function Page({ title, tools, footer, bare, children }: Props) {
  return (
    // Edge to edge, Android no longer resizes the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: usePalette().page }}>
      <Header title={title}>{tools}</Header>
      {bare ? <View style={styles.bare}>{children}</View> : <Scroll>{children}</Scroll>}
      {!!footer && <Footer>{footer}</Footer>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  bare: { flex: 1 },
  footer: { paddingTop: SPACE.sm, paddingBottom: SPACE.sm, gap: SPACE.sm },
});
