import path from 'node:path';
import { chromium } from '@playwright/test';
import { BRAND_MARK_SIZE, BRAND_MARK_STROKES } from '../../constants/brand';
import { LIGHT_COLORS } from '../../constants/colors';
import { findChromium, REPOSITORY_ROOT, runScript } from '../environment';

const ICONS = [
  { name: 'icon', sizePx: 1024, markScale: 0.72, background: LIGHT_COLORS.accent },
  // Android masks an adaptive icon to its central two thirds.
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.5, background: 'none' },
  { name: 'splash-icon', sizePx: 512, markScale: 1, background: 'none' },
  { name: 'notification-icon', sizePx: 96, markScale: 1, background: 'none' },
];

void runScript(async () => {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking'],
  });
  const paths = BRAND_MARK_STROKES.map(
    (stroke) => `<path d="${stroke.path}" stroke-width="${stroke.width}"/>`,
  ).join('');
  for (const { name, sizePx, markScale, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${sizePx * markScale}" viewBox="0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}" fill="none"
          stroke="${LIGHT_COLORS.onAccent}" stroke-linecap="round" stroke-linejoin="round">${paths}</svg>
      </body>`);
    await page.screenshot({
      path: path.join(REPOSITORY_ROOT, 'assets', 'images', `${name}.png`),
      omitBackground: background === 'none',
    });
  }
  await browser.close();
});
