import { NO_VALUE } from '@/lib/formatter';
import type { TextVariant } from '@/theme';
import { Text } from '@/ui/Text';

import type { BatchProgress } from './batchText';

const TARGET_VARIANTS = {
  figure: 'figureSmall',
  figureLarge: 'figureSmall',
  figureHero: 'figure',
} satisfies Partial<Record<TextVariant, TextVariant>>;

interface ProgressFigureProps {
  progress: BatchProgress;
  variant: keyof typeof TARGET_VARIANTS;
  isOnFeaturedCard?: boolean;
}

/** Keeps only the leading space breakable, so that " / 35%" wraps as a whole. */
function joinSuffixWords(suffix: string): string {
  return suffix.replace(/(\S) /g, '$1\u00A0');
}

export function ProgressFigure({ progress, variant, isOnFeaturedCard }: ProgressFigureProps) {
  const primaryColor = isOnFeaturedCard ? 'onPrimary' : 'text';
  const secondaryColor = isOnFeaturedCard ? 'onPrimarySecondary' : 'textSecondary';
  return (
    <Text variant={variant} color={progress.figure === NO_VALUE ? secondaryColor : primaryColor}>
      {progress.figure}
      <Text
        variant={TARGET_VARIANTS[variant]}
        color={secondaryColor}
        style={{ lineHeight: undefined }}
      >
        {joinSuffixWords(progress.targetSuffix)}
      </Text>
    </Text>
  );
}
