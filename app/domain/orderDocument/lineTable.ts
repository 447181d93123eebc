import escapeHtml from 'escape-html';
import { joinDefined } from '@/utils/joinDefined';
import { formatDiscount } from '../discount';
import type { OrderLine } from '../order';
import { CONTENT_WIDTH, estimateLineCount, estimateTextWidth, LINE_HEIGHT } from './pagination';
import type { Block, OrderDocument } from './types';

const CELL_HORIZONTAL_PADDING = 10;
const ROW_VERTICAL_PADDING = 15;
const PRODUCT_COLUMN_INDEX = 1;

const COLUMNS = [
  { key: 'code', maxWidth: 100, isNumeric: false },
  { key: 'product', maxWidth: 0, isNumeric: false },
  { key: 'quantity', maxWidth: 90, isNumeric: true },
  { key: 'price', maxWidth: 125, isNumeric: true },
  { key: 'discount', maxWidth: 90, isNumeric: true },
  { key: 'vat', maxWidth: 56, isNumeric: true },
  { key: 'amount', maxWidth: 155, isNumeric: true },
] as const;

function formatCells(line: OrderLine, { order, t, formatter }: OrderDocument): string[] {
  return [
    line.code,
    joinDefined([line.name, line.note && t('orderDocument.lineNote', { note: line.note })], '\n'),
    joinDefined([formatter.formatNumber(line.quantity), line.unit], ' '),
    formatter.formatMoney(line.unitPriceCents, order.currency),
    line.isFreeGoods ? t('orders.freeGoods') : formatDiscount(line, formatter),
    formatter.formatPercent(line.vatPercent),
    formatter.formatMoney(line.lineTotalCents, order.currency),
  ];
}

/** Each column fits its widest cell, up to its maximum; the product column takes the remainder. */
function calculateColumnWidths(rows: string[][]): number[] {
  const widths = COLUMNS.map(({ maxWidth }, columnIndex) => {
    const textWidth = Math.max(...rows.map((cells) => estimateTextWidth(cells[columnIndex])));
    return Math.min(Math.ceil(textWidth) + CELL_HORIZONTAL_PADDING + 1, maxWidth);
  });
  widths[PRODUCT_COLUMN_INDEX] = CONTENT_WIDTH - widths.reduce((sum, width) => sum + width);
  return widths;
}

function renderRow(cells: string[], tag: 'th' | 'td'): string {
  const cellsHtml = cells.map(
    (text, columnIndex) =>
      `<${tag}${COLUMNS[columnIndex].isNumeric ? ' class="numeric"' : ''}>${escapeHtml(text)}</${tag}>`
  );
  return `<tr>${cellsHtml.join('')}</tr>`;
}

export function renderLineTable(orderDocument: OrderDocument): Block[] {
  const headings = COLUMNS.map(({ key }) => orderDocument.t(`orderDocument.columns.${key}`));
  const rows = orderDocument.order.lines.map((line) => formatCells(line, orderDocument));
  const widths = calculateColumnWidths([headings, ...rows]);
  const estimateRowHeight = (cells: string[]) =>
    ROW_VERTICAL_PADDING +
    LINE_HEIGHT *
      Math.max(...cells.map((text, index) => estimateLineCount(text, widths[index] - CELL_HORIZONTAL_PADDING)));

  const columnsHtml = widths.map((width, index) =>
    index === PRODUCT_COLUMN_INDEX ? '<col>' : `<col style="width:${width}px">`
  );
  const container = {
    openingHtml: `<table><colgroup>${columnsHtml.join('')}</colgroup><thead>${renderRow(headings, 'th')}</thead><tbody>`,
    closingHtml: '</tbody></table>',
    height: estimateRowHeight(headings),
  };
  return rows.map((cells) => ({ html: renderRow(cells, 'td'), height: estimateRowHeight(cells), container }));
}
