import { parsePaywallParams } from './paywallParams';

it.each(['/', '/batches/new', '/batches/new?recipeId=a&kind=cheese'])('accepts next %s', (next) => {
  expect(parsePaywallParams({ next }).next).toBe(next);
});

it.each([
  ['https://site.example'],
  ['//site.example'],
  ['/\\site.example'],
  ['/\t/site.example'],
  ['tel:123'],
  ['batches/new'],
  ['/paywall?next=/paywall'],
  [''],
  [['/recipes', '/settings']],
])('drops next %j', (next) => {
  expect(parsePaywallParams({ next }).next).toBeUndefined();
});

it('drops an unknown feature and keeps next', () => {
  expect(parsePaywallParams({ feature: 'other', next: '/recipes' })).toEqual({ next: '/recipes' });
});
