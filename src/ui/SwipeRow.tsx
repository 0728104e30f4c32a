import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { spacing } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { SwipedRowContext } from './swipedRowContext';
import { Text } from './Text';

const ACTION_WIDTH = 76;
const MAX_ACTION_SCALE = 1.5;

export interface SwipeAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  tone?: 'accent' | 'danger';
}

interface SwipeRowProps {
  actions: readonly SwipeAction[];
  /** Identifies the record, so that a recycled row does not stay open for another one. */
  recordKey: string;
  children: ReactNode;
}

/** The actions exist only while the row is swiped, so `children` must also offer them by tap. */
export function SwipeRow({ actions, recordKey, children }: SwipeRowProps) {
  const { colors } = useTheme();
  const actionWidth = ACTION_WIDTH * Math.min(useTextScale(), MAX_ACTION_SCALE);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [openRecordKey, setOpenRecordKey] = useState<string | null>(null);
  const isOpen = openRecordKey === recordKey;
  // Swipeable rebuilds its gesture when a handler changes, which must not happen during a drag.
  const handleOpen = useCallback(() => setOpenRecordKey(recordKey), [recordKey]);
  const handleClose = useCallback(() => setOpenRecordKey(null), []);

  if (openRecordKey !== null && !isOpen) setOpenRecordKey(null);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isOpen ? () => swipeable?.reset() : undefined;
  }, [isOpen]);

  function renderAction({ label, icon, onPress, tone }: SwipeAction) {
    const isDanger = tone === 'danger';
    const color = isDanger ? 'onError' : 'accent';
    return (
      <PressableSurface
        key={label}
        aria-label={label}
        onPress={() => {
          swipeableRef.current?.close();
          onPress();
        }}
        style={[styles.action, { backgroundColor: isDanger ? colors.error : colors.accentSurface }]}
      >
        <Icon icon={icon} color={color} />
        <Text variant="captionStrong" color={color} numberOfLines={1}>
          {label}
        </Text>
      </PressableSurface>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableClose={handleClose}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <View style={[styles.actions, { width: actionWidth * actions.length }]}>
          {isOpen && actions.map(renderAction)}
        </View>
      )}
    >
      <SwipedRowContext value={isOpen}>{children}</SwipedRowContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
