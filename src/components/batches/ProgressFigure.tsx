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
  return (
    <Text variant={variant} color={isOnFeaturedCard ? 'onPrimary' : 'text'}>
      {progress.figure}
      <Text
        variant={TARGET_VARIANTS[variant]}
        color={isOnFeaturedCard ? 'onPrimarySecondary' : 'textSecondary'}
        style={{ lineHeight: undefined }}
      >
        {joinSuffixWords(progress.targetSuffix)}
      </Text>
    </Text>
  );
}
