import type { BrowserContext } from '@playwright/test';

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith('http') && url.hostname !== 'localhost';
}

/**
 * Returns a list that receives each console error, uncaught error and external request of
 * `context`. External requests are blocked before they leave the browser.
 */
export async function collectProblems(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  context.on('console', message => {
    if (message.type() === 'error') {
      problems.push(`Console error: ${message.text()}`);
    }
  });
  context.on('weberror', webError => {
    problems.push(`Page error: ${webError.error().stack}`);
  });
  await context.route(isExternalUrl, route => {
    problems.push(`External request: ${route.request().url()}`);
    return route.abort();
  });
  return problems;
}
