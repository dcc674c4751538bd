const fs = require('node:fs');
const path = require('node:path');
const { proxyApiRequest } = require('./proxyApiRequest');

const PAGE_DIRECTORY = path.resolve(__dirname, '../page');
const FONT_DIRECTORY = path.resolve(__dirname, '../../assets/fonts');
const API_PREFIX = '/preview/api';
const PAGE_FILE_NAMES = { '/preview': 'frame.html', '/preview/app': 'app.html' };
const CONTENT_TYPES = {
  '.css': 'text/css; charset=utf-8',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.ttf': 'font/ttf',
};

/** Declares one font family per font file, named by the file's base name as on a phone. */
function buildFontStylesheet() {
  return fs
    .readdirSync(FONT_DIRECTORY)
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(
      fileName =>
        `@font-face { font-family: '${path.parse(fileName).name}'; src: url('${fileName}'); }`,
    )
    .join('\n');
}

function sendContent(response, extension, content) {
  response.writeHead(200, { 'Content-Type': CONTENT_TYPES[extension] }).end(content);
}

function sendFile(response, fileName) {
  const extension = path.extname(fileName);
  const filePath = path.join(extension === '.ttf' ? FONT_DIRECTORY : PAGE_DIRECTORY, fileName);
  if (extension in CONTENT_TYPES && fs.existsSync(filePath)) {
    sendContent(response, extension, fs.readFileSync(filePath));
  } else {
    response.writeHead(404).end(`No preview file is named ${fileName}.`);
  }
}

/** React Navigation writes the current screen to the address, which a reload then requests. */
function isScreenRequest(request, pathname) {
  return request.headers.accept?.startsWith('text/html') && path.extname(pathname) === '';
}

/** Connect middleware for the preview's pages, files and API requests. */
function servePreview(request, response, next) {
  const pathname = request.url.replace(/\/?(\?.*)?$/, '');
  if (pathname.startsWith(`${API_PREFIX}/`)) {
    proxyApiRequest(request, response, request.url.slice(API_PREFIX.length));
  } else if (pathname === '/preview/fonts.css') {
    sendContent(response, '.css', buildFontStylesheet());
  } else if (pathname === '/preview' || pathname.startsWith('/preview/')) {
    sendFile(response, PAGE_FILE_NAMES[pathname] ?? path.basename(pathname));
  } else if (isScreenRequest(request, pathname)) {
    sendFile(response, 'app.html');
  } else {
    next();
  }
}

module.exports = { servePreview };
