import escapeHtml from 'escape-html';
import { joinDefined } from '@/utils/joinDefined';
import { convertToCalendarDate } from '../calendarDate';
import { formatCustomerAddress } from '../customer';
import { calculateOrderTotals } from '../orderTotals';
import { describeTradeTerms } from '../tradeTerms';
import { CONTENT_WIDTH, estimateLineCount, LINE_HEIGHT } from './pagination';
import type { Block, OrderDocument } from './types';

// The pixel heights in this file mirror stylesheet.ts.

const HEADER_COLUMN_WIDTH = 420;
const CARD_PADDING = 12;
const SIDE_NOTES_WIDTH = 260;
const MAX_SIDE_NOTES_LINE_COUNT = 12;

// Splits at white space where it can, into runs that fit on one page.
const NOTES_RUN_PATTERN = /.{1,1000}(?: |$)|.{1,1000}/gu;

function renderText(className: string, text: string): string {
  return text ? `<div class="${className}">${escapeHtml(text)}</div>` : '';
}

function renderPng(className: string, base64: string): string {
  return `<img class="${className}" alt="" src="data:image/png;base64,${base64}">`;
}

export function renderHeader({ order, supplier, logoPngBase64, t, formatter }: OrderDocument): Block {
  const vatNumber = supplier.vatNumber && t('orderDocument.vatNumber', { vatNumber: supplier.vatNumber });
  const details = joinDefined(
    [
      joinDefined([logoPngBase64 && supplier.name, supplier.address]),
      joinDefined([vatNumber, supplier.email, supplier.phone]),
    ],
    '\n'
  );
  const brandHeight = logoPngBase64 ? 56 : 32 * estimateLineCount(supplier.name, HEADER_COLUMN_WIDTH, 28);
  return {
    html: `<header>
      <div>${logoPngBase64 ? renderPng('logo', logoPngBase64) : renderText('title', supplier.name)}
        ${renderText('muted details', details)}</div>
      <div class="reference">${renderText('title', t('orders.orderNumber', { number: order.number }))}
        ${renderText('muted', formatter.formatDate(order.orderDate, 'long'))}</div>
    </header>`,
    height: brandHeight + 8 + LINE_HEIGHT * estimateLineCount(details, HEADER_COLUMN_WIDTH) + 28,
  };
}

export function renderContinuationHeader({ order, t }: OrderDocument, pageNumber: number, pageCount: number): string {
  return `<div class="continuation muted">${renderText('', t('orders.orderNumber', { number: order.number }))}
    ${renderText('', t('orderDocument.pageNumber', { pageNumber, pageCount }))}</div>`;
}

export function renderParties({ order, customer, agent, t, formatter }: OrderDocument): Block {
  const vatNumber = customer.vatNumber && t('orderDocument.vatNumber', { vatNumber: customer.vatNumber });
  const terms = describeTradeTerms(order, t, formatter);
  const cards = [
    {
      label: t('orderDocument.customer'),
      name: customer.businessName,
      details: joinDefined(
        [formatCustomerAddress(customer), vatNumber, terms.customerCode, customer.phone, customer.email],
        '\n'
      ),
    },
    { label: t('orderDocument.agent'), name: agent.agentName, details: agent.agentDetails },
    {
      label: t(order.deliveryDate || order.deliveryAddress ? 'orderDocument.delivery' : 'orderDocument.terms'),
      name: order.deliveryDate ? formatter.formatDate(order.deliveryDate, 'long') : '',
      details: joinDefined([order.deliveryAddress, terms.paymentTerms, terms.usualDiscount], '\n'),
    },
  ].filter((card) => card.name || card.details);

  const textWidth = CONTENT_WIDTH / cards.length - 3 * CARD_PADDING;
  const textHeights = cards.map(
    ({ name, details }) =>
      20 * estimateLineCount(name, textWidth, 14) + LINE_HEIGHT * (1 + estimateLineCount(details, textWidth))
  );
  const cardsHtml = cards.map(
    ({ label, name, details }) =>
      `<div class="card">${renderText('muted', label)}${renderText('name', name)}${renderText('', details)}</div>`
  );
  return {
    html: `<div class="parties">${cardsHtml.join('')}</div>`,
    height: Math.max(...textHeights) + 2 * CARD_PADDING + 24,
  };
}

function canNotesFitBesideTotals(notes: string): boolean {
  return estimateLineCount(notes, SIDE_NOTES_WIDTH) <= MAX_SIDE_NOTES_LINE_COUNT;
}

/** Returns a block per paragraph of notes that are too long for `renderClosing`, so that they can span pages. */
export function renderNotes({ order, t }: OrderDocument): Block[] {
  if (!order.notes || canNotesFitBesideTotals(order.notes)) return [];
  const container = {
    openingHtml: `<div class="notes">${renderText('muted', t('fields.notes'))}`,
    closingHtml: '</div>',
    height: 20 + LINE_HEIGHT,
  };
  const paragraphs = order.notes.split('\n').flatMap((paragraph) => paragraph.match(NOTES_RUN_PATTERN) ?? [' ']);
  return paragraphs.map((paragraph) => ({
    html: renderText('', paragraph),
    height: LINE_HEIGHT * estimateLineCount(paragraph, CONTENT_WIDTH),
    container,
  }));
}

/** Short notes, the totals and the signature stay on one page, which also shows the end of what is signed for. */
export function renderClosing({ order, signaturePngBase64, t, formatter }: OrderDocument): Block {
  const { subtotalCents, vatByRate, totalCents } = calculateOrderTotals(order.lines);
  const renderAmount = (className: string, label: string, cents: number) =>
    `<div class="${className}">${renderText('label', label)}
      ${renderText('value', formatter.formatMoney(cents, order.currency))}</div>`;
  const vatRows = vatByRate.map(({ vatPercent, vatCents }) =>
    renderAmount('amount', t('orders.vatAtRate', { rate: formatter.formatPercent(vatPercent) }), vatCents)
  );
  const caption = t('orderDocument.signedAt', {
    date: formatter.formatDate(convertToCalendarDate(new Date(order.signedAt)), 'long'),
    time: formatter.formatTime(order.signedAt),
  });
  const notesHtml =
    order.notes && canNotesFitBesideTotals(order.notes)
      ? renderText('muted', t('fields.notes')) + renderText('', order.notes)
      : '';
  return {
    html: `<div class="closing"><div class="side-notes">${notesHtml}</div><div class="totals">
      <div class="card">${renderAmount('amount', t('orders.subtotal'), subtotalCents)}${vatRows.join('')}
        ${renderAmount('amount total', t('orders.total'), totalCents)}</div>
      <div class="signature">${renderPng('', signaturePngBase64)}</div>${renderText('muted', caption)}
    </div></div>`,
    isKeptWithPrevious: true,
    height: 262 + 22 * vatRows.length,
  };
}
