import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { Footer } from './Footer';
import { NarrowLayoutProvider } from './NarrowLayoutProvider';

interface ScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  /** The tab bar pads the bottom inset itself. */
  hasTabBar?: boolean;
  /** Keeps the content and the footer above the keyboard, for a screen with fields. */
  avoidsKeyboard?: boolean;
}

export function Screen({
  children,
  footer,
  hasTabBar = false,
  avoidsKeyboard = false,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const content = (
    <NarrowLayoutProvider>
      <View style={styles.fill}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </NarrowLayoutProvider>
  );

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: footer || hasTabBar ? 0 : insets.bottom,
        },
      ]}
    >
      {avoidsKeyboard ? (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? -insets.bottom : 0}
          style={styles.fill}
        >
          {content}
        </KeyboardAvoidingView>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
