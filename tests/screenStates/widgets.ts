import type { ScreenState } from './screenState';
import { clickButton } from '../support/preview';

const openSheet = (page) => clickButton(page, /^Widgets/);

export const widgetsStates: ScreenState[] = [
  {
    name: 'widgets-paid',
    url: '/settings?scenario=sample&plan=pro',
    prepare: openSheet,
    expectedText: 'How to add it',
  },
  {
    name: 'widgets-free',
    url: '/settings?scenario=sample&plan=free',
    prepare: openSheet,
    expectedText: 'Upgrade to show batches',
  },
  {
    name: 'widgets-empty',
    url: '/settings?scenario=empty&plan=pro',
    async prepare(page) {
      await clickButton(page, 'I understand');
      await openSheet(page);
    },
    expectedText: 'No batches aging',
  },
];
