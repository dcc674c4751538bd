import type { Page } from '@playwright/test';
import { captureScene, expect, test } from './support';

async function relaunchWithRecord(page: Page, key: string, text: string): Promise<void> {
  await page.evaluate(
    record => {
      window.previewControls.terminateApp();
      window.previewControls.writeRecord(record.key, record.text);
      window.previewControls.relaunchApp();
    },
    { key, text },
  );
}

/** React logs the error that a boundary catches. Any other console error still fails the test. */
async function relaunchWithCrash(page: Page): Promise<void> {
  await page.evaluate(() => {
    const logError = console.error;
    console.error = (...args: unknown[]) => {
      if (!args.some(arg => arg instanceof Error && arg.message.startsWith('Simulated crash'))) {
        logError(...args);
      }
    };
    window.previewControls.relaunchWithCrash();
  });
}

test('the launch screen', async ({ app, page }) => {
  await app.open({ switches: { pausesSettingsReads: true } });
  await expect(page.getByRole('img', { name: 'Opening Timepoint' })).toBeVisible();

  await captureScene(page, 'opening');
});

test('a launch that cannot write to the storage', async ({ app, page }) => {
  await app.open({ switches: { failsStorageWrites: true } });

  await app.reinstall();
  await expect(app.getButton('Retry')).toBeVisible();

  await captureScene(page, 'storage-failure');
});

test('a crash, with the export of every route', async ({ app, page }) => {
  const exportButton = app.getButton('Export my routes');
  await app.open({ data: 'sample' });

  await relaunchWithCrash(page);
  const file = await app.captureSharedFile(exportButton);
  expect(JSON.parse(file.text).routes).toHaveLength(5);

  await captureScene(page, 'crash', { scrollTo: exportButton });
});

test('a launch with data from a newer version', async ({ app, page }) => {
  await app.open({ data: 'sample' });

  await relaunchWithRecord(page, 'storageVersion', '999');
  await expect(app.getText(/^Update Timepoint/)).toBeVisible();

  await captureScene(page, 'newer-version');
});

test('Home after a launch with an unreadable record', async ({ app, page }) => {
  await app.open({ data: 'sample' });

  await relaunchWithRecord(page, 'record/route/truncated', '{"kind":');
  await expect(app.getText('1 saved item couldn’t be read')).toBeVisible();

  await captureScene(page, 'unreadable-data');
});

test('Home after a launch that cannot update the widgets', async ({ app, page }) => {
  const bannerTitle = app.getText('Couldn’t update your widgets');
  await app.open({ data: 'sample', switches: { failsWidgetWrites: true } });
  await expect(bannerTitle).toBeVisible();

  await captureScene(page, 'widget-failure', { scrollTo: bannerTitle });
});
