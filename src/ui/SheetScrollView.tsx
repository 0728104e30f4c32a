import { type ReactNode, type RefObject, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FocusedFieldContext, useFocusedFieldScroll } from '@/hooks/useFocusedFieldScroll';
import { spacing } from '@/theme';

interface SheetScrollViewProps {
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function SheetScrollView({ scrollRef, children }: SheetScrollViewProps) {
  const defaultScrollRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? defaultScrollRef;
  const { contentRef, setFocusedField, handleLayout, handleScroll } = useFocusedFieldScroll(ref);

  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={handleScroll}
      scrollEventThrottle={32}
      style={styles.scrollView}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.gutter,
  },
});
