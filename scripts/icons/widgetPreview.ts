// The picture in Android's widget picker. It follows src/widgets/AndroidBatchesWidget.tsx.
import { readFileSync } from 'node:fs';

import { palettes, radii, spacing } from '../../src/theme';

const PIXELS_PER_DP = 3;
const WIDTH_DP = 320;
const HEIGHT_DP = 168;

export const WIDGET_PREVIEW_SIZE = {
  width: WIDTH_DP * PIXELS_PER_DP,
  height: HEIGHT_DP * PIXELS_PER_DP,
};

const { surface, text, textSecondary, primary, charcuterie } = palettes.light;

const EXAMPLE_ROWS = [
  {
    name: 'Farmhouse cheddar',
    task: 'Turn the wheel · Today, 8:00',
    loss: '10.0%',
    target: 'of 12%',
    color: primary,
  },
  {
    name: 'Coppa',
    task: 'Weigh in · Today, 18:00',
    loss: '27.4%',
    target: 'of 35%',
    color: charcuterie,
  },
  {
    name: 'Washed tomme',
    task: 'Wash the rind · Tomorrow, 18:00',
    loss: '8.2%',
    target: 'of 15%',
    color: primary,
  },
];

/** Embeds a font of the app, so that the image does not depend on the fonts of the machine. */
function renderFontFace(weight: number, variant: string): string {
  const fontPath = require.resolve(
    `@expo-google-fonts/nunito-sans/${variant}/NunitoSans_${variant}.ttf`,
  );
  const source = `data:font/ttf;base64,${readFileSync(fontPath, 'base64')}`;
  return `@font-face { font-family: Preview; font-weight: ${weight}; src: url(${source}) }`;
}

export function renderWidgetPreview(): string {
  const rows = EXAMPLE_ROWS.map(
    ({ name, task, loss, target, color }) => `<section>
      <i style="background: ${color}"></i>
      <div style="flex: 1"><b>${name}</b>${task}</div>
      <div style="text-align: right"><b>${loss}</b>${target}</div>
    </section>`,
  );
  return `<style>
    ${renderFontFace(400, '400Regular')}
    ${renderFontFace(800, '800ExtraBold')}
    main {
      zoom: ${PIXELS_PER_DP}; display: grid; box-sizing: border-box; height: ${HEIGHT_DP}px;
      padding: ${spacing.sm}px ${spacing.lg}px; border-radius: ${radii.card}px;
      background: ${surface}; color: ${textSecondary}; font: 12px Preview;
    }
    section { display: flex; align-items: center; gap: 10px }
    i { width: 6px; height: 30px; border-radius: 3px }
    b { display: block; font-size: 15px; color: ${text} }
  </style><main>${rows.join('')}</main>`;
}
