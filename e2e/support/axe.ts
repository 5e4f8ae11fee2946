import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Fails on a serious finding. With SCREENSHOTS=folder it also saves a picture under this name. */
export async function checkAccessibility(page: Page, name: string) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  if (process.env.SCREENSHOTS) {
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
  }
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(
        ({ id, nodes }) => `${name}: ${id} ${nodes[0]?.html} ${nodes[0]?.any[0]?.message}`,
      ),
    )
    .toEqual([]);
}

/** The same for the screen as it is now, in light and in dark. */
export async function checkBothThemes(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(
      () => new Promise(drawn => requestAnimationFrame(() => requestAnimationFrame(drawn))),
    );
    await checkAccessibility(page, `${colorScheme}-${name}`);
  }
}
