import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns one description per element that has a serious or critical axe violation. */
export async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(violation => FAILING_IMPACTS.includes(violation.impact ?? ''))
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id} at ${node.target}: ${node.failureSummary}\n${node.html}`),
    );
}
