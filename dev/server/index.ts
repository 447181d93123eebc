import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import Metro from 'metro';
import sirv from 'sirv';
import { BUNDLE_PATH, renderPage } from './page';
import { closePdfRenderer, handlePdfRequest } from './pdfEndpoint';

const HOST = '127.0.0.1';
const PORT = Number(process.env.PORT ?? 8081);

const STATIC_DIRECTORIES = [
  'dev/public',
  'app/assets/fonts',
  'assets/generated',
  'node_modules/@react-native-vector-icons/material-design-icons/fonts',
  'node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm',
  'node_modules/pdfjs-dist/legacy/build',
];

async function startServer(): Promise<void> {
  const config = await Metro.loadConfig({ config: path.resolve('dev/metro.config.js'), port: PORT });
  await Metro.runServer(config, {
    host: HOST,
    unstable_extraMiddleware: [
      (request: IncomingMessage, response: ServerResponse, next: () => void) => {
        const pathname = request.url?.split('?')[0];
        if (pathname === '/pdf') return handlePdfRequest(request, response);
        if (pathname !== '/') return next();
        response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(renderPage());
      },
      ...STATIC_DIRECTORIES.map((directory) => sirv(directory, { dev: true })),
    ],
  });

  const url = `http://${HOST}:${PORT}`;
  console.log('Building the app. The first build takes about a minute.');
  const bundle = await fetch(url + BUNDLE_PATH);
  if (!bundle.ok) console.error(await bundle.text());
  console.log(`\nOrderfolio is ready.\n  Empty install: ${url}/\n  Demo data:     ${url}/?demo\n`);
}

for (const signal of ['SIGINT', 'SIGTERM']) {
  process.once(signal, () => closePdfRenderer().finally(() => process.exit()));
}

startServer().catch((error) => {
  console.error(error);
  process.exit(1);
});
