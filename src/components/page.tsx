import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '@/theme/paper-theme';
import { SPACE } from '@/theme/space';
import { layout } from './layout';

/** Keeps a focused field's error in view, under the field. */
const ROOM_FOR_ERROR = 72;

interface SafePageProps {
  children: ReactNode;
  /** The tab bar already keeps clear of the home bar. */
  inTabs?: boolean;
}

export function SafePage({ children, inTabs }: SafePageProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const style = {
    backgroundColor: usePalette().page,
    paddingTop: top,
    paddingBottom: inTabs ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View style={[layout.fill, style]}>{children}</View>;
}

interface PageProps extends SafePageProps {
  header?: ReactNode;
  /** Stays in view, above the keyboard when that is open. */
  footer?: ReactNode;
  gap?: number;
}

export function Page({
  children,
  inTabs,
  header,
  footer,
  gap = SPACE.section,
}: PageProps) {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SafePage inTabs={inTabs}>
      {header && <View style={[layout.column, styles.header]}>{header}</View>}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + ROOM_FOR_ERROR}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={[
          layout.column,
          styles.content,
          { gap },
          !header && styles.underNothing,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          style={{ backgroundColor: palette.page }}
        >
          <View
            style={[layout.column, styles.footer]}
            onLayout={(event) =>
              setFooterHeight(event.nativeEvent.layout.height)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </SafePage>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.tight, paddingBottom: SPACE.hair },
  content: { flexGrow: 1, paddingBottom: SPACE.tight },
  underNothing: { paddingTop: SPACE.inset },
  footer: {
    gap: SPACE.tight,
    paddingTop: SPACE.tight,
    paddingBottom: SPACE.inset,
  },
});
