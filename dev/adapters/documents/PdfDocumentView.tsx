import type * as PdfJs from 'pdfjs-dist';
import { type CSSProperties, useEffect, useEffectEvent, useRef } from 'react';
import { useColors } from '@/config/theme';
import type { PdfDocumentProps } from '@/platform/documents';

/** Loaded by the page as a module script. */
declare const pdfjsLib: typeof PdfJs;

const RENDER_SCALE = 2;

const CONTAINER_STYLE: CSSProperties = { flex: '1 1 0', overflowY: 'auto', padding: 12 };

async function renderPages(uri: string): Promise<HTMLCanvasElement[]> {
  pdfjsLib.GlobalWorkerOptions.workerSrc = '/pdf.worker.min.mjs';
  const data = await (await fetch(uri)).arrayBuffer();
  const pdf = await pdfjsLib.getDocument({ data }).promise;
  const canvases = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    const page = await pdf.getPage(pageNumber);
    const viewport = page.getViewport({ scale: RENDER_SCALE });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      role: 'img',
      ariaLabel: `PDF page ${pageNumber}`,
    });
    canvas.style.cssText = 'display: block; width: 100%; margin-bottom: 12px; box-shadow: 0 1px 4px #0003';
    await page.render({ canvas, viewport }).promise;
    canvases.push(canvas);
  }
  await pdf.destroy();
  return canvases;
}

export function PdfDocumentView({ uri, onError }: PdfDocumentProps) {
  const colors = useColors();
  const containerRef = useRef<HTMLDivElement>(null);
  const handleError = useEffectEvent(onError);
  useEffect(() => {
    renderPages(uri).then(
      (canvases) => containerRef.current?.replaceChildren(...canvases),
      () => handleError()
    );
  }, [uri]);
  return <div ref={containerRef} tabIndex={0} style={{ ...CONTAINER_STYLE, background: colors.card }} />;
}
