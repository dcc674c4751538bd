import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** The exact texts of warnings that a library emits only in a browser, each with its cause. */
const ALLOWED_WARNINGS = new Set([
  // react-native-web, because FlashList's sticky headers use the native driver, as a phone should.
  'Animated: `useNativeDriver` is not supported because the native animated module is missing. Falling back to JS-based animation. To resolve this, add `RCTAnimation` module to this app, or remove `useNativeDriver`. Make sure to run `bundle exec pod install` first. Read more about autolinking: https://github.com/react-native-community/cli/blob/master/docs/autolinking.md',
]);

function isConsoleProblem(message: ConsoleMessage): boolean {
  const isWarning = message.type() === 'warning' && !ALLOWED_WARNINGS.has(message.text());
  return isWarning || message.type() === 'error';
}

function isExternalUrl(url: URL): boolean {
  return url.protocol.startsWith('http') && url.hostname !== 'localhost';
}

/**
 * Returns a list that receives each console error or warning, uncaught error and external request
 * of `context`. External requests are blocked before they leave the browser.
 */
export async function collectProblems(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  context.on('console', message => {
    if (isConsoleProblem(message)) {
      problems.push(`Console ${message.type()}: ${message.text()}`);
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
