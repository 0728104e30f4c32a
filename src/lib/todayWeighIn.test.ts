import { createFormatter } from './formatter';
import { formatWeightChange } from './todayWeighIn';
import { TEST_LOCALE } from '../../tests/support/formatter';

it.each([
  [null, 900, 'Starting weight'],
  [1000, 900, 'Down 100 g from 1,000 g'],
  [900, 920, 'Up 20 g from 900 g'],
  [900.001, 900, 'Same as last time'],
])('formatWeightChange describes %j g to %j g as %j', (previousWeightG, weightG, expectedText) => {
  const formatter = createFormatter(TEST_LOCALE);

  expect(formatWeightChange({ previousWeightG, weightG }, formatter)).toBe(expectedText);
});
