import type { IncomingMessage, ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { type Browser, chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from './chromium';

let browserPromise: Promise<Browser> | undefined;

async function renderPdf(html: string): Promise<Buffer> {
  browserPromise ??= chromium.launch(getChromiumLaunchOptions());
  const page = await (await browserPromise).newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.route('**', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await page.close();
  }
}

/** Answers a POST of HTML with the PDF. */
export async function handlePdfRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  if (request.method !== 'POST' || request.headers['sec-fetch-site'] !== 'same-origin') {
    response.writeHead(403).end('Expected a POST from the preview page');
    return;
  }
  try {
    const pdf = await renderPdf(await text(request));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    console.error(error);
    response.writeHead(500).end(String(error));
  }
}

export async function closePdfRenderer(): Promise<void> {
  await (await browserPromise)?.close();
}
