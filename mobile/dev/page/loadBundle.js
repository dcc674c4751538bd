/* eslint-env browser */

const BUNDLE_URL = '/dev/preview.bundle?platform=web&dev=true&minify=false';

function showLoadError(message) {
  const statusElement = document.getElementById('loading-status');
  if (statusElement) {
    statusElement.textContent = `The preview failed to load.\n\n${message}`;
    statusElement.role = 'alert';
  }
}

/** Metro describes a failed build in the response body, which a script element cannot read. */
async function showBuildError() {
  const response = await fetch(BUNDLE_URL);
  showLoadError(response.ok ? 'Reload the page.' : (await response.json()).message);
}

window.addEventListener('error', event => showLoadError(event.message));
window.addEventListener('unhandledrejection', event => showLoadError(event.reason));

const script = document.createElement('script');
script.src = BUNDLE_URL;
script.addEventListener('error', showBuildError);
document.body.append(script);
