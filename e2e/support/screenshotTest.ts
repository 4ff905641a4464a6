import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page, test as baseTest } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../build/screenshots');
const ANIMATION_DURATION_MS = 400;

/** The browser has no system font scale, so this scales the text in place, with the limits of theme/typography.ts. */
function applyFontScale(fontScale: number) {
  const elements = document.querySelectorAll<HTMLElement>(
    '[style*="font-size"]:not([data-is-scaled], [role=tab] *, [role=img] *)',
  );
  for (const { style, dataset } of elements) {
    const fontSize = parseFloat(style.fontSize);
    const scale = fontSize >= 20 ? Math.min(fontScale, 1.4) : fontScale;
    style.fontSize = `${fontSize * scale}px`;
    style.lineHeight = `${parseFloat(style.lineHeight) * scale}px`;
    dataset.isScaled = 'true';
  }
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The preview has no frames, so axe needs no second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // The rule concerns scrolling with a browser's keyboard, which a phone does not do.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

interface ScreenshotFixtures {
  fontScale: number;
  /** Writes build/screenshots/<variant>/<name>.png and checks the page with axe. */
  capture(name: string): Promise<void>;
}

export const test = baseTest.extend<ScreenshotFixtures>({
  fontScale: [1, { option: true }],
  capture: async ({ page, fontScale }, provide, { project }) => {
    await provide(async name => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.evaluate(applyFontScale, fontScale);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
    });
  },
});

export { expect };
