import type { Page } from '@playwright/test';

import type { ScreenState } from './screenState';
import { clickButton } from '../support/preview';

const SAMPLE = 'scenario=sample&plan=pro';
const COPPA_URL = `/batches/coppa/record?${SAMPLE}`;

function createShareStep(outcome: string) {
  return async (page: Page) => {
    await page.evaluate((value) => (window.rindbookServices.pdf.outcome = value), outcome);
    await clickButton(page, 'Share PDF');
  };
}

function createScrollStep(text: string) {
  return (page: Page) =>
    page.getByText(text, { exact: true }).evaluate((element) => {
      const scrollArea = element.closest('[tabindex="0"]');
      scrollArea.scrollTop += element.getBoundingClientRect().top - 100;
    });
}

export const pdfStates: ScreenState[] = [
  { name: 'pdf-preview', url: COPPA_URL, expectedText: 'Stage history' },
  {
    name: 'pdf-curves',
    url: COPPA_URL,
    prepare: createScrollStep('Curves'),
    expectedText: 'Curves',
  },
  {
    name: 'pdf-notes',
    url: COPPA_URL,
    prepare: createScrollStep('Tasks done'),
    expectedText: 'Fennel coppa',
  },
  {
    name: 'pdf-many-readings',
    url: '/batches/batch-1/record?scenario=large&batchCount=1&readingCount=2000&plan=pro',
    prepare: createScrollStep('And 1,988 more in the PDF'),
    expectedText: 'And 1,988 more in the PDF',
  },
  {
    name: 'pdf-no-readings',
    url: `/batches/camembert/record?${SAMPLE}`,
    expectedText: 'No readings yet',
  },
  {
    name: 'pdf-preparing',
    url: COPPA_URL,
    prepare: createShareStep('pending'),
    expectedText: 'Preparing the PDF…',
  },
  {
    name: 'pdf-failure',
    url: COPPA_URL,
    prepare: createShareStep('printFailure'),
    expectedText: 'The PDF could not be made',
  },
  {
    name: 'pdf-sharing-unavailable',
    url: COPPA_URL,
    prepare: createShareStep('unavailable'),
    expectedText: 'Sharing is not available',
  },
  {
    name: 'pdf-free',
    url: '/batches/coppa/record?scenario=sample&plan=free',
    expectedText: 'A record worth keeping',
  },
];
