import { type ReactNode, type RefObject, useEffect, useState } from 'react';
import {
  Keyboard,
  Pressable,
  type ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Modal from 'react-native-modal';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useTheme } from '@/hooks/useTheme';
import { motion, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { animations } from './animations';
import { DiscardPrompt, type DiscardPromptTexts } from './DiscardPrompt';
import { Footer } from './Footer';
import { NarrowLayoutProvider } from './NarrowLayoutProvider';
import { SheetHeader } from './SheetHeader';
import { SheetScrollView } from './SheetScrollView';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;

// react-native-modal has no spring and no option to skip its entrance, so it gets an identity one.
const IDENTITY_ANIMATION = { from: { opacity: 1 }, to: { opacity: 1 } };

// react-native-modal lets the back event through only for a null handler, which its types omit.
const NO_BACK_HANDLER = null as unknown as () => void;

export interface SheetProps {
  title: string;
  eyebrow?: string;
  children: ReactNode;
  footer?: ReactNode;
  closeLabel: string;
  /** Without it, the sheet cannot be dismissed. */
  onClose?: () => void;
  /** False while another route or the lock covers the sheet, so that it ignores Android back. */
  isActive?: boolean;
  /** False when the child is a list that scrolls and pads itself; the sheet then has full height. */
  isScrollable?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  /** When given, every way of dismissing the sheet asks first. */
  discardPrompt?: DiscardPromptTexts;
}

export function Sheet({
  title,
  eyebrow,
  children,
  footer,
  closeLabel,
  onClose,
  isActive = true,
  isScrollable = true,
  scrollRef,
  discardPrompt,
}: SheetProps) {
  const { colors, isMotionReduced } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  // The footer pads the bottom inset, which the keyboard covers.
  const keyboardPadding = Math.max(useKeyboardHeight() - insets.bottom, 0);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const translateY = useSharedValue(isMotionReduced ? 0 : windowHeight / 2);
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: translateY.get() }],
  }));
  const isPromptVisible = isCloseRequested && discardPrompt !== undefined;

  useEffect(() => {
    translateY.set(withSpring(0, motion.sheetSpring));
  }, [translateY]);

  function requestClose() {
    if (!onClose) return;
    Keyboard.dismiss();
    if (discardPrompt) setIsCloseRequested(true);
    else onClose();
  }

  function hidePrompt() {
    setIsCloseRequested(false);
  }

  const handleBack = isPromptVisible ? hidePrompt : requestClose;

  const dragGesture = Gesture.Pan()
    .enabled(onClose !== undefined)
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => translateY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isDismissal =
        isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY);
      const restoreAnimation = withSpring(0, motion.sheetSpring);
      // The exit ends with restoreAnimation, so that the sheet returns if onClose leaves it mounted.
      translateY.set(
        isDismissal && !discardPrompt
          ? withSequence(withSpring(windowHeight, motion.sheetSpring), restoreAnimation)
          : restoreAnimation,
      );
      if (isDismissal) requestClose();
    });

  const footerContent =
    isPromptVisible && onClose ? (
      <DiscardPrompt {...discardPrompt} onKeep={hidePrompt} onDiscard={onClose} />
    ) : (
      footer
    );

  return (
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn={IDENTITY_ANIMATION}
      animationInTiming={1}
      useNativeDriver
      onBackButtonPress={isActive && onClose ? handleBack : NO_BACK_HANDLER}
      style={styles.modal}
    >
      <Animated.View style={[styles.fill, animations.fadeIn, { backgroundColor: colors.scrim }]}>
        <View
          style={[
            styles.viewport,
            { paddingTop: insets.top + spacing.md, paddingBottom: keyboardPadding },
          ]}
        >
          <Pressable
            testID="sheet-backdrop"
            accessible={false}
            tabIndex={-1}
            onPress={handleBack}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View
            role="dialog"
            aria-label={title}
            onAccessibilityEscape={handleBack}
            style={[
              styles.panel,
              !isScrollable && styles.fill,
              {
                backgroundColor: colors.background,
                borderColor: colors.outline,
                paddingBottom: footerContent ? 0 : insets.bottom,
              },
              translationStyle,
            ]}
          >
            <View
              collapsable={false}
              aria-hidden={isPromptVisible}
              style={isScrollable ? styles.shrink : styles.fill}
            >
              <GestureDetector gesture={dragGesture}>
                <View collapsable={false}>
                  <SheetHeader
                    title={title}
                    eyebrow={eyebrow}
                    closeLabel={closeLabel}
                    onClose={onClose && requestClose}
                  />
                </View>
              </GestureDetector>
              <NarrowLayoutProvider>
                {isScrollable ? (
                  <SheetScrollView scrollRef={scrollRef}>{children}</SheetScrollView>
                ) : (
                  <View style={styles.fill}>{children}</View>
                )}
              </NarrowLayoutProvider>
              {isPromptVisible && (
                <Pressable
                  accessible={false}
                  tabIndex={-1}
                  onPress={hidePrompt}
                  style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
                />
              )}
            </View>
            {footerContent ? <Footer>{footerContent}</Footer> : null}
          </Animated.View>
        </View>
      </Animated.View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  viewport: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
});
