import { createContext, type RefObject, useCallback, useRef } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native';

import { spacing } from '@/theme';

/** Receives the view of the field that gained focus, or null when it lost focus. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => {});

/** Keeps the focused field in view when the keyboard shrinks the scroll view, which iOS does not. */
export function useFocusedFieldScroll(scrollRef: RefObject<ScrollView | null>) {
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToField = useCallback(() => {
    if (!contentRef.current || viewportRef.current.height === 0) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, fieldHeight) => {
      const { offset, height } = viewportRef.current;
      const minOffset = top + fieldHeight + spacing.md - height;
      if (offset < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
      else if (offset > top) scrollRef.current?.scrollTo({ y: top });
    });
  }, [scrollRef]);

  const setFocusedField = useCallback(
    (field: View | null) => {
      fieldRef.current = field;
      scrollToField();
    },
    [scrollToField],
  );

  function handleLayout(event: LayoutChangeEvent) {
    const { height } = event.nativeEvent.layout;
    const hasShrunk = height < viewportRef.current.height;
    viewportRef.current.height = height;
    if (hasShrunk) scrollToField();
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  }

  return { contentRef, setFocusedField, handleLayout, handleScroll };
}
