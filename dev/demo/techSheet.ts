import type { ProductFields } from '@/domain/product';

function drawText(text: string, fontSize: number, x: number, y: number): string {
  return `BT /F1 ${fontSize} Tf ${x} ${y} Td (${text.replace(/[\\()]/g, '\\$&')}) Tj ET`;
}

/** Returns a one-page A4 PDF as base64. The product's text must be Latin-1. */
export function buildTechSheetPdf({ name, code, category, unit }: ProductFields): string {
  const facts = Object.entries({
    Code: code,
    Category: category ?? '',
    'Sold by': unit,
    Origin: 'Italy',
    Storage: 'Cool and dry, away from light',
  });
  const content = [
    drawText(name, 26, 56, 760),
    drawText('Technical sheet', 14, 56, 732),
    ...facts.flatMap(([label, value], index) => {
      const y = 670 - index * 40;
      return [drawText(label, 15, 56, y), drawText(value, 15, 220, y), `0.8 G 56 ${y - 14} m 539 ${y - 14} l S`];
    }),
  ].join('\n');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return btoa(body + crossReferences + trailer);
}
