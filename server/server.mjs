import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream';

/** @type {Record<string, string>} */
const CONTENT_TYPES = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.ico': 'image/x-icon',
};

/**
 * The file that a request names, or the app itself for one of its routes.
 * @param {string} root
 * @param {string} url
 */
function fileFor(root, url) {
  const wanted = path.posix.normalize(decodeURIComponent(new URL(url, 'http://localhost').pathname).replaceAll('\\', '/'));
  const file = path.extname(wanted) ? path.join(root, wanted) : path.join(root, 'index.html');
  if (!statSync(file).isFile()) throw new Error('Not a file');
  return file;
}

/**
 * Serves the built app in `root` on loopback. Port 0 takes any free one.
 * @param {string} root
 * @param {number} port
 * @returns {Promise<{ url: string, close(): void }>}
 */
export function serve(root, port) {
  const server = createServer((request, response) => {
    try {
      const file = fileFor(root, request.url ?? '/');
      // Expo puts a hash of the content in the name of each script and asset.
      const caching = /[0-9a-f]{32}/.test(path.basename(file)) ? 'max-age=31536000, immutable' : 'no-cache';
      response.writeHead(200, {
        'Content-Type': CONTENT_TYPES[path.extname(file)] ?? 'application/octet-stream',
        'Cache-Control': caching,
      });
      pipeline(createReadStream(file), response, () => undefined);
    } catch {
      response.writeHead(404).end('Not found');
    }
  });
  return new Promise((resolve, reject) => {
    server.once('error', reject).listen(port, '127.0.0.1', () => {
      const address = /** @type {import('node:net').AddressInfo} */ (server.address());
      resolve({ url: `http://127.0.0.1:${address.port}`, close: () => server.close().closeAllConnections() });
    });
  });
}
