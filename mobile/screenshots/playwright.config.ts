import path from 'node:path';
import { defineConfig } from '@playwright/test';
import flowConfig from '../playwright.config';

export default defineConfig({
  ...flowConfig,
  testDir: '.',
  outputDir: path.join('..', flowConfig.outputDir!),
  globalSetup: '../e2e/support/buildBundle.ts',
  timeout: 240_000,
});
