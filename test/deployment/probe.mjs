import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import express from 'express';

// Calls the package in the working directory. This file is JavaScript, because a TypeScript loader
// would change how the package's modules load.

const backend = createRequire(import.meta.url)(process.cwd());
const [shipperId] = process.argv.slice(2);

async function callApp(name, input) {
  const response = await backend.app.run({ auth: { uid: shipperId }, data: { name, input } });
  return response.result;
}

/** Together these calls load every place data file, opencc-js and chrono-node. */
async function checkLazyImports() {
  const { places } = await callApp('searchPlaces', { text: '佛山順德樂從鎮' });
  assert.equal(places[0].code, '440606');

  const route = await callApp('estimateRoute', {
    origin: { code: '440606', address: '', pin: null },
    dest: { code: '430100', address: '', pin: null },
  });
  assert.ok(route.distance_km > 600, `distance_km=${route.distance_km}`);

  const posting = await callApp('readPosting', { text: '明天装 佛山到长沙 瓷砖18吨' });
  assert.ok(posting.load_from > Date.now(), `load_from=${posting.load_from}`);
}

async function checkConsolePage() {
  const server = express().use(backend.console).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const pageUrl = `http://127.0.0.1:${server.address().port}/`;

  const response = await fetch(pageUrl);
  assert.match(response.headers.get('Content-Security-Policy'), /default-src 'self'/);
  const [, scriptPath] = /<script [^>]*src="(\.\/[^"]+)"/.exec(await response.text());
  const scriptResponse = await fetch(new URL(scriptPath, pageUrl));
  assert.match(scriptResponse.headers.get('Content-Type'), /javascript/);
  server.close().closeAllConnections();
}

await checkLazyImports();
await checkConsolePage();
