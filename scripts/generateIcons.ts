// Renders every image in assets/ from the app's illustrations and palette.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from './chromium';
import { marks, renderIcon } from './icons/marks';
import { renderWidgetPreview, WIDGET_PREVIEW_SIZE } from './icons/widgetPreview';
import { palettes } from '../src/theme';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets');

/** Keeps the logo inside the 66 dp circle that every launcher mask leaves of a 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 0.6;
const IOS_ICON_SCALE = 0.95;

interface Asset {
  fileName: string;
  html: string;
  viewport: { width: number; height: number };
}

function createSquareAsset(fileName: string, size: number, html: string): Asset {
  return { fileName, html, viewport: { width: size, height: size } };
}

const assets: Asset[] = [
  createSquareAsset(
    'icon.png',
    1024,
    renderIcon(marks.logo, IOS_ICON_SCALE, palettes.light.primary),
  ),
  createSquareAsset('icon-dark.png', 1024, renderIcon(marks.darkLogo, IOS_ICON_SCALE)),
  createSquareAsset(
    'icon-tinted.png',
    1024,
    renderIcon(marks.logoStencil, IOS_ICON_SCALE, 'black'),
  ),
  createSquareAsset('adaptive-foreground.png', 1024, renderIcon(marks.logo, ADAPTIVE_ICON_SCALE)),
  createSquareAsset(
    'adaptive-monochrome.png',
    1024,
    renderIcon(marks.logoStencil, ADAPTIVE_ICON_SCALE),
  ),
  createSquareAsset('notification-icon.png', 96, renderIcon(marks.wheelStencil, 1)),
  createSquareAsset('splash.png', 1024, renderIcon(marks.lightLogo, 1)),
  createSquareAsset('splash-dark.png', 1024, renderIcon(marks.darkLogo, 1)),
  createSquareAsset('favicon.png', 96, renderIcon(marks.wheel, 1)),
  { fileName: 'widget-preview.png', html: renderWidgetPreview(), viewport: WIDGET_PREVIEW_SIZE },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions);
  try {
    const page = await browser.newPage();
    for (const { fileName, html, viewport } of assets) {
      await page.setViewportSize(viewport);
      await page.setContent(`<!doctype html><body style="margin:0">${html}</body>`);
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
      console.log(`assets/${fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
