import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from '@/hooks/useHaptics';
import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { PRODUCT_IDS, type ProductId, type StoreProduct } from '@/lib/billing';
import { useSetting } from '@/state/settings';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Icon } from '@/ui/Icon';
import { PressableSurface } from '@/ui/PressableSurface';
import { Text } from '@/ui/Text';

import { getOfferText } from './offerText';

/** Below this width at a text scale of 1, the options stack. */
const MIN_OPTION_WIDTH = 130;

interface PlanOptionsProps {
  products: StoreProduct[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
  disabled: boolean;
}

export function PlanOptions({ products, selectedId, onSelect, disabled }: PlanOptionsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const entitlement = useSetting('entitlement');
  const flexBasis = MIN_OPTION_WIDTH * useTextScale();

  return (
    <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.options}>
      {products.map((product) => {
        const { name, summary } = getOfferText(product, entitlement);
        const isSelected = product.productId === selectedId;
        return (
          <PressableSurface
            key={product.productId}
            role="radio"
            aria-label={`${name}, ${product.displayPrice}, ${summary}`}
            aria-checked={isSelected}
            disabled={disabled}
            elevation="card"
            onPress={() => {
              playSelection();
              onSelect(product.productId);
            }}
            style={[
              styles.option,
              {
                flexBasis,
                backgroundColor: isSelected ? colors.paidSurface : colors.surface,
                borderColor: isSelected ? colors.paid : colors.outline,
              },
            ]}
          >
            <View style={styles.nameRow}>
              <Text variant="label" color={isSelected ? 'paid' : 'textSecondary'}>
                {name}
              </Text>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'paid' : 'fieldBorder'}
              />
            </View>
            <Text variant="figure">{product.displayPrice}</Text>
            <Text variant="caption" color={isSelected ? 'text' : 'textSecondary'}>
              {summary}
            </Text>
          </PressableSurface>
        );
      })}
    </View>
  );
}

export function PlanOptionsSkeleton() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.track };
  const frame = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('paywall.loadingPrices')}
      aria-busy
      style={styles.options}
    >
      {Object.values(PRODUCT_IDS).map((productId) => (
        <View key={productId} style={[styles.option, styles.skeletonOption, frame]}>
          <View style={[styles.line, fill]} />
          <View style={[styles.line, styles.priceLine, fill]} />
          <View style={[styles.line, styles.summaryLine, fill]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    borderRadius: radii.card,
    borderWidth: OUTLINE_WIDTH,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  skeletonOption: { gap: spacing.md, paddingVertical: spacing.gutter },
  line: { width: '40%', height: 10, borderRadius: radii.pill },
  priceLine: { width: '60%', height: 20 },
  summaryLine: { width: '85%' },
});
