import type { Batch } from '@/lib/model';
import type { ChartImages } from '@/lib/record/chartRows';
import type { RecordGraphics } from '@/lib/record/recordHtml';
import { palettes } from '@/theme';
import { ARTWORK_SIZE, type Artwork, artworks } from '@/ui/illustrations/artwork';

function createSvgUri({ transform = '', paths }: Artwork): string {
  const pathElements = paths.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ARTWORK_SIZE} ${ARTWORK_SIZE}">` +
    `<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round">` +
    `${pathElements.join('')}</g></svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}

/** The PDF takes the light palette in both themes. */
export function createRecordGraphics(
  { kind, stage }: Pick<Batch, 'kind' | 'stage'>,
  chartImages: ChartImages,
): RecordGraphics {
  const { ink, textSecondary, divider, accent, primary, charcuterie } = palettes.light;
  const highlight = kind === 'cheese' ? primary : charcuterie;
  const tint = palettes.light[`${kind}Tile`];
  return {
    colors: { ink, textSecondary, divider, accent, highlight, tint },
    illustrationUri: createSvgUri(artworks[kind][stage]),
    chartImages,
  };
}
