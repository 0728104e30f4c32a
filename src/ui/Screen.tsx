import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';

import { Footer } from './Footer';

interface ScreenProps {
  children: ReactNode;
  footer?: ReactNode;
  /** The tab bar pads the bottom inset itself. */
  hasTabBar?: boolean;
}

export function Screen({ children, footer, hasTabBar = false }: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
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
      <View style={styles.fill}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
