import axe from 'axe-core';

/** axe-core's findings on a Playwright page, as "rule: element". */
export async function listAccessibilityViolations(page) {
  // Unlike a script tag, evaluate is not subject to the page's security policy.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}
