import { renderClosing, renderContinuationHeader, renderHeader, renderNotes, renderParties } from './blocks';
import { renderLineTable } from './lineTable';
import { paginateBlocks } from './pagination';
import { STYLESHEET } from './stylesheet';
import type { OrderDocument } from './types';

/** Renders a signed order as self-contained HTML whose pages break explicitly. */
export function renderOrderHtml(orderDocument: OrderDocument): string {
  const pages = paginateBlocks([
    renderHeader(orderDocument),
    renderParties(orderDocument),
    ...renderLineTable(orderDocument),
    ...renderNotes(orderDocument),
    renderClosing(orderDocument),
  ]);
  const sections = pages.map((pageHtml, pageIndex) => {
    const header = pageIndex > 0 ? renderContinuationHeader(orderDocument, pageIndex + 1, pages.length) : '';
    return `<section class="page">${header}${pageHtml}</section>`;
  });
  return `<!doctype html><html lang="${orderDocument.formatter.locale}"><head><meta charset="utf-8">
    <style>${STYLESHEET}</style></head><body>${sections.join('')}</body></html>`;
}
