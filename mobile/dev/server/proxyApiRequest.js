const http = require('node:http');
const https = require('node:https');
const { readSetting } = require('./readSetting');

/** Forwards `request` to `API_BASE_URL`, so that the server needs no CORS rule for the preview. */
function proxyApiRequest(request, response, apiPath) {
  const url = new URL(readSetting('API_BASE_URL').replace(/\/$/, '') + apiPath);
  const client = url.protocol === 'https:' ? https : http;
  const options = { method: request.method, headers: { ...request.headers, host: url.host } };
  const upstreamRequest = client.request(url, options, upstreamResponse => {
    response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
    upstreamResponse.on('error', () => response.destroy()).pipe(response);
  });
  // The app then sees a network error, as it does on a phone when the server is down.
  upstreamRequest.on('error', () => response.destroy());
  response.on('close', () => upstreamRequest.destroy());
  request.pipe(upstreamRequest);
}

module.exports = { proxyApiRequest };
