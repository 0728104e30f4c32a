import type { PdfService, PrintRequest } from '@/services/pdf/pdfService';

interface FakePdf extends PdfService {
  /** With `pending`, printing lasts until `finishPrinting`. */
  outcome: 'succeed' | 'pending' | 'printFailure' | 'shareFailure' | 'unavailable';
  lastRequest: PrintRequest | null;
  sharedUris: string[];
  finishPrinting(): void;
}

/** Keeps the HTML that a phone would print. */
export function createFakePdf(): FakePdf {
  let resolvePrint: (() => void) | undefined;
  const fake: FakePdf = {
    outcome: 'succeed',
    lastRequest: null,
    sharedUris: [],
    finishPrinting: () => resolvePrint?.(),

    isSharingAvailable: async () => fake.outcome !== 'unavailable',

    async printToFile(request) {
      if (fake.outcome === 'printFailure') throw new Error('Simulated failure of printToFile');
      if (fake.outcome === 'pending') {
        await new Promise<void>((resolve) => {
          resolvePrint = resolve;
        });
      }
      fake.lastRequest = request;
      return `file:///records/${request.fileName}`;
    },

    async shareFile(fileUri) {
      if (fake.outcome === 'shareFailure') throw new Error('Simulated failure of shareFile');
      fake.sharedUris.push(fileUri);
    },
  };
  return fake;
}
