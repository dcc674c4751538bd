import { expect, test as baseTest } from '@playwright/test';
import { SERVER_START_TIMEOUT_MS, startGoServer, type GoServer } from '../../dev/sync/goServer';
import { AppDriver } from './AppDriver';
import { collectProblems } from './collectProblems';

const PROBLEMS_MESSAGE = 'The page must report no error or warning, and contact only localhost';

interface TestFixtures {
  app: AppDriver;
  /** Another device, in a browser context of its own. */
  secondApp: AppDriver;
}

export const test = baseTest.extend<TestFixtures, { goServer: GoServer }>({
  context: async ({ context }, provide) => {
    const problems = await collectProblems(context);
    await provide(context);
    expect(problems, PROBLEMS_MESSAGE).toEqual([]);
  },
  app: ({ page }, provide) => provide(new AppDriver(page)),
  secondApp: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const problems = await collectProblems(context);
    await provide(new AppDriver(await context.newPage()));
    await context.close();
    expect(problems, PROBLEMS_MESSAGE).toEqual([]);
  },
  goServer: [
    async ({}, provide) => {
      const goServer = await startGoServer();
      await provide(goServer);
      await goServer.stop();
    },
    { scope: 'worker', timeout: SERVER_START_TIMEOUT_MS },
  ],
});

export { expect };
export { buildExportFile, deriveId, repeatTrips } from '../../dev/buildExportFile';
export { buildSampleNetwork } from '../../dev/sampleNetwork';
export type { AppDriver };
