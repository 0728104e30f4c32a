import { type Html, markup } from './html';
import type { RecordCover, RecordFact, RecordTarget } from './recordModel';
import { getColumnWidth, SIZES, TEXT_STYLES } from './recordStyles';
import { measureHeight } from './textLines';

const { title: titleStyle, figure: figureStyle, body, small, strong } = TEXT_STYLES;
const CARD_INSET = SIZES.cardPadding + SIZES.cardBorder;
const TARGET_HEIGHT = SIZES.cardPadding + strong.lineHeight + SIZES.itemGap + SIZES.progressBar;

export function measureCover({ title, figures, targets }: RecordCover, width: number): number {
  const titleWidth = width - SIZES.illustration - SIZES.columnGap;
  const titleHeight = body.lineHeight + measureHeight(title, titleStyle, titleWidth);
  const figureWidth = getColumnWidth(width - 2 * CARD_INSET, figures.length);
  const valueHeights = figures.map(({ value }) => measureHeight(value, figureStyle, figureWidth));
  const figureHeight = 2 * small.lineHeight + Math.max(...valueHeights);
  const cardHeight = 2 * CARD_INSET + figureHeight + targets.length * TARGET_HEIGHT;
  const headingHeight = Math.max(titleHeight, SIZES.illustration) + SIZES.cardPadding;
  return SIZES.sectionGap + headingHeight + cardHeight;
}

function renderFigure({ label, value, detail = '' }: RecordFact): Html {
  return markup`<div>
    <p class="small muted">${label}</p>
    <p class="figure">${value}</p>
    <p class="small muted">${detail}</p>
  </div>`;
}

function renderTarget({ title, detail, fraction }: RecordTarget): Html {
  return markup`<div class="target">
    <div class="spread"><p class="strong">${title}</p><p class="body muted">${detail}</p></div>
    <div class="track"></div>
    <div class="bar" style="width: ${Math.round(fraction * 100)}%"></div>
  </div>`;
}

export function renderCover(cover: RecordCover, illustrationUri: string): Html {
  return markup`<section>
    <div class="spread cover-title">
      <div><p class="body muted">${cover.subtitle}</p><h1 class="title">${cover.title}</h1></div>
      <img alt="" src="${illustrationUri}">
    </div>
    <div class="card">
      <div class="columns">${cover.figures.map(renderFigure)}</div>
      ${cover.targets.map(renderTarget)}
    </div>
  </section>`;
}
