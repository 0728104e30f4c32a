import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { motion, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';
import { PINNED_TEXT_SCALES } from './TextScaleLimit';

const MAX_BADGE_COUNT = 99;
const BAR_PADDING = spacing.xs;
const TAB_PADDING_TOP = 10;

export interface Tab<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconComponent;
  badgeCount?: number;
  accessibilityLabel?: string;
}

interface TabBarProps<Key extends string> {
  tabs: readonly Tab<Key>[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({ tabs, selectedKey, onSelect }: TabBarProps<Key>) {
  const { colors, isDark, isMotionReduced, textScale } = useTheme();
  const { playSelection } = useHaptics();
  const insets = useSafeAreaInsets();
  const tabWidth = (useWindowDimensions().width - 2 * BAR_PADDING) / tabs.length;
  const pillSize = { width: 56 * textScale, height: 30 * textScale };
  const selectedIndex = Math.max(
    tabs.findIndex((tab) => tab.key === selectedKey),
    0,
  );
  const indicatorIndex = useSharedValue(selectedIndex);
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: indicatorIndex.get() * tabWidth }],
  }));

  useEffect(() => {
    indicatorIndex.set(
      isMotionReduced ? selectedIndex : withSpring(selectedIndex, motion.indicatorSpring),
    );
  }, [indicatorIndex, isMotionReduced, selectedIndex]);

  return (
    <View style={{ backgroundColor: colors.background }}>
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: colors.tabBar, paddingBottom: insets.bottom },
          // The dark bar has the fill of the cards that scroll behind it.
          isDark && { boxShadow: `0px -${OUTLINE_WIDTH}px 0px ${colors.outline}` },
        ]}
      >
        <Animated.View
          style={[
            styles.indicator,
            pillSize,
            {
              left: BAR_PADDING + (tabWidth - pillSize.width) / 2,
              backgroundColor: colors.primary,
            },
            indicatorStyle,
          ]}
        />
        {tabs.map(({ key, label, icon, badgeCount = 0, accessibilityLabel }) => {
          const isSelected = key === selectedKey;
          return (
            <PressableSurface
              key={key}
              role="tab"
              aria-label={accessibilityLabel ?? label}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => {
                if (!isSelected) playSelection();
                onSelect(key);
              }}
              style={styles.tab}
            >
              <View style={[styles.iconArea, pillSize]}>
                <Icon icon={icon} color={isSelected ? 'onPrimary' : 'onTabBar'} />
                {badgeCount > 0 && (
                  <View
                    style={[
                      styles.badge,
                      { backgroundColor: colors.paper, borderColor: colors.tabBar },
                    ]}
                  >
                    <Text
                      variant="label"
                      color="ink"
                      allowFontScaling={false}
                      style={styles.badgeText}
                    >
                      {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                    </Text>
                  </View>
                )}
              </View>
              <Text
                variant="captionStrong"
                color={isSelected ? 'primary' : 'onTabBar'}
                numberOfLines={1}
                maxFontSizeMultiplier={PINNED_TEXT_SCALES.control / textScale}
              >
                {label}
              </Text>
            </PressableSurface>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: BAR_PADDING,
    borderTopLeftRadius: radii.featuredCard,
    borderTopRightRadius: radii.featuredCard,
  },
  indicator: { position: 'absolute', top: TAB_PADDING_TOP, borderRadius: radii.pill },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: TAB_PADDING_TOP,
    paddingBottom: spacing.sm,
  },
  iconArea: { alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -6,
    left: '60%',
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
  },
  badgeText: { letterSpacing: 0 },
});
