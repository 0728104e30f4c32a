import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Zap from 'lucide-react-native/icons/zap';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecipeCount } from '@/state/recipes/recipeQueries';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Divider';
import { IllustrationTile } from '@/ui/illustrations/IllustrationTile';
import { ListRow } from '@/ui/ListRow';

import { RouteSheet } from '../common/RouteSheet';
import { PaidGate } from '../paywall/PaidGate';
import { UpgradeCard } from '../paywall/UpgradeCard';

const BENEFITS = [
  { key: 'method', icon: BookOpen },
  { key: 'start', icon: Zap },
  { key: 'reminders', icon: Bell },
] as const;

/** What the free plan shows in place of any recipe feature. */
export function RecipesUpgrade() {
  const { t } = useTranslation();
  const { data: recipeCount = 0 } = useRecipeCount();
  return (
    <>
      <UpgradeCard
        feature="recipes"
        title={t('recipes.upgrade.title')}
        message={t('recipes.upgrade.message')}
        illustration={<IllustrationTile subject="cheese" variant="prep" shape="circle" size={96} />}
      />
      {recipeCount > 0 && (
        <Banner message={t('recipes.upgrade.keptRecipes', { count: recipeCount })} />
      )}
      <Card padded={false}>
        {BENEFITS.map(({ key, icon }, index) => (
          <Fragment key={key}>
            {index > 0 && <Divider isInset />}
            <ListRow
              icon={icon}
              title={t(`recipes.upgrade.benefits.${key}.title`)}
              subtitle={t(`recipes.upgrade.benefits.${key}.text`)}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

/** Puts the upgrade offer in place of a sheet that uses a recipe or a batch as a template. */
export function RecipeSheetGate({ title, children }: { title: string; children: ReactNode }) {
  return (
    <PaidGate
      preview={
        <RouteSheet title={title}>
          <RecipesUpgrade />
        </RouteSheet>
      }
    >
      {children}
    </PaidGate>
  );
}
