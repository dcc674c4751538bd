import { request, type FullConfig } from '@playwright/test';

const BUNDLE_PATH = '/dev/preview.bundle?platform=web&dev=true&minify=false';
const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that no flow's timeout includes Metro's first build. */
export default async function buildBundle(config: FullConfig): Promise<void> {
  const context = await request.newContext({ baseURL: config.projects[0]?.use.baseURL });
  const response = await context.get(BUNDLE_PATH, { timeout: BUILD_TIMEOUT_MS });
  if (!response.ok()) {
    const { message } = await response.json();
    throw new Error(`The preview bundle failed to build: ${message}`);
  }
  await context.dispose();
}
