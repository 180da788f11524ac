import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  tablet: { width: 1180, height: 820 },
  phone: { width: 390, height: 844 },
};
const ANIMATION_TIMEOUT_MS = 350;

/** Writes screenshots/NAME.SIZE.THEME.png for every size and theme, and runs axe in each theme. */
export async function captureScreen(page, name, viewports = VIEWPORTS) {
  const initialViewport = page.viewportSize();
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const [size, viewport] of Object.entries(viewports)) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: `screenshots/${name}.${size}.${colorScheme}.png`,
        style: '#dev-panel-handle { display: none }',
      });
    }
    expect.soft(await listSeriousViolations(page), `${name} in ${colorScheme}`).toEqual([]);
  }
  await page.setViewportSize(initialViewport);
}

async function listSeriousViolations(page) {
  // Keyboard focus on a scroll view has no counterpart on a phone.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 120)} ${node.failureSummary}`,
      ),
    );
}
