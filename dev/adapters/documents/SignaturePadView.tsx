import { type CSSProperties, type PointerEvent, useImperativeHandle, useRef, useState } from 'react';
import type { SignaturePadProps } from '@/platform/documents';

type Stroke = { x: number; y: number }[];

const LINE_WIDTH = 2.5;
const EXPORT_SCALE = 2;
const EXPORT_MARGIN = 4;

const PAD_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', touchAction: 'none' };

function buildPathData(strokes: Stroke[]): string {
  return strokes.map((stroke) => `M${[stroke[0], ...stroke].map(({ x, y }) => `${x} ${y}`).join('L')}`).join('');
}

function exportPng(path: SVGPathElement, inkColor: string): string {
  const bounds = path.getBBox();
  const canvas = Object.assign(document.createElement('canvas'), {
    width: (bounds.width + 2 * EXPORT_MARGIN) * EXPORT_SCALE,
    height: (bounds.height + 2 * EXPORT_MARGIN) * EXPORT_SCALE,
  });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  Object.assign(context, { strokeStyle: inkColor, lineWidth: LINE_WIDTH, lineCap: 'round', lineJoin: 'round' });
  context.scale(EXPORT_SCALE, EXPORT_SCALE);
  context.translate(EXPORT_MARGIN - bounds.x, EXPORT_MARGIN - bounds.y);
  context.stroke(new Path2D(path.getAttribute('d') ?? ''));
  return canvas.toDataURL('image/png').split(',')[1];
}

export function SignaturePadView({ ref, inkColor }: SignaturePadProps) {
  const pathRef = useRef<SVGPathElement>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  useImperativeHandle(ref, () => ({
    clear: () => setStrokes([]),
    readSignature: async () => (strokes.length > 0 && pathRef.current ? exportPng(pathRef.current, inkColor) : null),
  }));

  function startStroke({ currentTarget, pointerId, nativeEvent }: PointerEvent) {
    currentTarget.setPointerCapture(pointerId);
    const point = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    setStrokes((previous) => [...previous, [point]]);
  }

  function extendStroke({ currentTarget, pointerId, nativeEvent }: PointerEvent) {
    if (!currentTarget.hasPointerCapture(pointerId)) return;
    const point = { x: nativeEvent.offsetX, y: nativeEvent.offsetY };
    setStrokes((previous) => [...previous.slice(0, -1), [...previous[previous.length - 1], point]]);
  }

  return (
    <svg data-testid="signature-pad" style={PAD_STYLE} onPointerDown={startStroke} onPointerMove={extendStroke}>
      <path
        ref={pathRef}
        d={buildPathData(strokes)}
        fill="none"
        stroke={inkColor}
        strokeWidth={LINE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
