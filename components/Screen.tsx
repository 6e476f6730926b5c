import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './DoubleTapGuard';
import { CONTENT_COLUMN_STYLE, SCREEN_PADDING } from './theme/metrics';
import { useColors } from './theme/ThemeProvider';

const GAP = 12;

interface ScreenProps {
  children: ReactNode;
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned under the content. In a `form`, it stays above the keyboard. */
  footer?: ReactNode;
  hasFooterDivider?: boolean;
  /**
   * `scroll` pads and scrolls the children. `form` also keeps the focused input above the
   * keyboard. `list` leaves scrolling and padding to a virtualized list (see `LIST_CONTENT_STYLE`).
   */
  layout?: 'scroll' | 'form' | 'list';
  /** Edges that no navigation bar or tab bar protects. */
  safeEdges?: readonly ('top' | 'bottom')[];
  /** The scroll view of the `scroll` layout. */
  scrollRef?: Ref<ScrollView>;
}

/** The `contentContainerStyle` of a virtualized list in a `list` screen. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SCREEN_PADDING,
  paddingBottom: SCREEN_PADDING,
};

export function Screen({
  children,
  header,
  footer,
  hasFooterDivider = true,
  layout = 'scroll',
  safeEdges = ['bottom'],
  scrollRef,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = safeEdges.includes('bottom') ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;
  const scrollProps = {
    contentContainerStyle: [
      styles.content,
      { paddingBottom: (footer ? GAP : SCREEN_PADDING) + contentInset },
    ],
    keyboardShouldPersistTaps: 'handled' as const,
    // Lets a hardware keyboard scroll content that holds no control.
    tabIndex: 0 as const,
  };
  const footerBar = footer ? (
    <View
      style={[
        hasFooterDivider ? styles.dividedFooter : styles.plainFooter,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: GAP + bottomInset,
        },
      ]}
    >
      <View style={styles.footerContent}>{footer}</View>
      <DoubleTapGuard />
    </View>
  ) : null;

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingTop: safeEdges.includes('top') ? insets.top : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header ? <View style={styles.header}>{header}</View> : null}
      {layout === 'list' && (
        <View style={[styles.list, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {layout === 'scroll' && (
        <ScrollView ref={scrollRef} {...scrollProps}>
          {children}
        </ScrollView>
      )}
      {layout === 'form' ? (
        <>
          <KeyboardAwareScrollView
            keyboardDismissMode="interactive"
            bottomOffset={Math.max(footerHeight - bottomInset, 0) + 2 * GAP}
            {...scrollProps}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView
            offset={{ opened: bottomInset }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footerBar}
          </KeyboardStickyView>
        </>
      ) : (
        footerBar
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...CONTENT_COLUMN_STYLE, paddingHorizontal: SCREEN_PADDING },
  content: {
    ...CONTENT_COLUMN_STYLE,
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
  },
  list: { ...CONTENT_COLUMN_STYLE, flex: 1 },
  dividedFooter: { paddingTop: GAP, borderTopWidth: StyleSheet.hairlineWidth },
  // Overlaps the content's bottom padding, so that the gap also shows while the content scrolls.
  plainFooter: { paddingTop: 8, marginTop: -8 },
  footerContent: { ...CONTENT_COLUMN_STYLE, gap: GAP, paddingHorizontal: SCREEN_PADDING },
});
