import { expect, test as baseTest } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { collectProblems } from './collectProblems';

export const test = baseTest.extend<{ app: AppDriver }>({
  context: async ({ context }, provide) => {
    const problems = await collectProblems(context);
    await provide(context);
    expect(problems, 'The page must report no error and contact only localhost').toEqual([]);
  },
  app: ({ page }, provide) => provide(new AppDriver(page)),
});

export { expect };
export { buildExportFile, deriveId, repeatTrips } from '../../dev/buildExportFile';
export { buildSampleNetwork } from '../../dev/sampleNetwork';
export type { AppDriver };
