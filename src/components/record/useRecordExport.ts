import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { CurveKind } from '@/lib/curves';
import type { ChartImages } from '@/lib/record/chartRows';
import type { RecordSource } from '@/lib/record/recordModel';
import { printRecord, shareRecord, SharingUnavailableError } from '@/state/pdf/recordExport';
import { useApp } from '@/state/useApp';

import { createRecordGraphics } from './recordGraphics';

/** The mounted charts of the preview. */
export type ChartViews = Map<CurveKind, View>;

export type ExportProblem = 'failed' | 'shareFailed' | 'unavailable';

async function captureCharts(chartViews: ChartViews): Promise<ChartImages> {
  const images: ChartImages = {};
  for (const [kind, view] of chartViews) {
    // On iOS, useRenderInContext draws the layers themselves, also when they are scrolled out of view.
    images[kind] = await captureRef(view, { result: 'data-uri', useRenderInContext: true });
  }
  return images;
}

function getProblem(printError: Error | null, shareError: Error | null): ExportProblem | null {
  if (printError) return printError instanceof SharingUnavailableError ? 'unavailable' : 'failed';
  return shareError && 'shareFailed';
}

export function useRecordExport(source: RecordSource) {
  const app = useApp();
  const [chartViews] = useState<ChartViews>(() => new Map());
  // A second tap can arrive before the button renders as busy.
  const isPrinting = useRef(false);
  const print = useMutation({
    async mutationFn() {
      const graphics = createRecordGraphics(source.batch, await captureCharts(chartViews));
      return printRecord(app, source, graphics);
    },
    onSettled() {
      isPrinting.current = false;
    },
  });
  const share = useMutation({ mutationFn: (fileUri: string) => shareRecord(app, fileUri) });

  function exportRecord() {
    if (isPrinting.current) return;
    isPrinting.current = true;
    share.reset();
    // A callback of `mutate` does not run after unmount, so leaving the screen cancels the sharing.
    print.mutate(undefined, { onSuccess: (fileUri) => share.mutate(fileUri) });
  }

  return {
    chartViews,
    exportRecord,
    isPrinting: print.isPending,
    isSharing: share.isPending,
    problem: getProblem(print.error, share.error),
  };
}
