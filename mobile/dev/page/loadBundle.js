/* eslint-env browser */

const BUNDLE_URL = '/dev/preview.bundle?platform=web&dev=true&minify=false';

/** Metro describes a failed build in the response body, which a script element cannot read. */
async function showBuildError() {
  const response = await fetch(BUNDLE_URL);
  const { message } = await response.json();
  document.getElementById('loading-status').textContent = `The build failed.\n\n${message}`;
  console.error(`The preview bundle failed to build: ${message}`);
}

const script = document.createElement('script');
script.src = BUNDLE_URL;
script.addEventListener('error', showBuildError);
document.body.append(script);
