import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContentHiddenContext } from '@/hooks/useIsContentHidden';
import { useAppLock } from '@/state/lock/useAppLock';

import { LockScreen } from './LockScreen';
import { useDeferredLink } from './useDeferredLink';

/** Mounts `children` at the first unlock and keeps them mounted, so that a typed form survives. */
export function LockGate({ children }: { children: ReactNode }) {
  const { status, requestUnlock } = useAppLock();
  const isHidden = status !== 'unlocked';
  const [hasUnlocked, setHasUnlocked] = useState(!isHidden);
  if (!isHidden && !hasUnlocked) setHasUnlocked(true);
  useDeferredLink(hasUnlocked);

  return (
    <View style={styles.fill}>
      {/* A flattened view would move its native children when it gains a style, and lose focus. */}
      <View
        testID="lock-content"
        collapsable={false}
        aria-hidden={isHidden}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        <ContentHiddenContext value={isHidden}>{hasUnlocked && children}</ContentHiddenContext>
      </View>
      {isHidden && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen status={status} onAction={requestUnlock} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: 'none'` would discard the layout, and with it the scroll position of every list.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
