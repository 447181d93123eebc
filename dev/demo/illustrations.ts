// Draws the demo's pictures on a 100 × 100 grid and returns them as base64.

type Layer = [pathData: string, color: string];

const LABEL_COLOR = '#FFFDF5';

const drawRectangle = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

const drawEllipse = (x: number, y: number, radiusX: number, radiusY = radiusX) =>
  `M${x - radiusX} ${y}a${radiusX} ${radiusY} 0 1 0 ${2 * radiusX} 0a${radiusX} ${radiusY} 0 1 0 ${-2 * radiusX} 0`;

const PACKAGES = {
  bottle: {
    body: 'M46.5 20h7v11c0 7 8 7 8 15v38q0 4-4 4h-15q-4 0-4-4v-38c0-8 8-8 8-15z',
    cap: drawRectangle(45.5, 13, 9, 8),
    label: drawRectangle(38.5, 54, 23, 22),
  },
  jar: {
    body: 'M41 38h18q8 0 8 8v36q0 6-6 6h-22q-6 0-6-6v-36q0-8 8-8z',
    cap: drawRectangle(35, 29, 30, 9),
    label: drawRectangle(33, 54, 34, 22),
  },
  bag: { body: 'M35 24h30l3 64h-36z', cap: drawRectangle(35, 20, 30, 6), label: drawRectangle(39, 54, 22, 22) },
};

export type PackageShape = keyof typeof PACKAGES;

function renderLayers(layers: Layer[], sidePixels: number, mimeType: string): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: sidePixels, height: sidePixels });
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  context.scale(sidePixels / 100, sidePixels / 100);
  for (const [pathData, color] of layers) {
    context.fillStyle = color;
    context.fill(new Path2D(pathData));
  }
  return canvas.toDataURL(mimeType, 0.9).split(',')[1];
}

export function drawProductJpeg(
  shape: PackageShape,
  color: string,
  sidePixels: number,
  backgroundColor = color
): string {
  const { body, cap, label } = PACKAGES[shape];
  const background = drawRectangle(0, 0, 100, 100);
  const layers: Layer[] = [
    [background, '#FFFFFF'],
    [background, `${backgroundColor}22`],
    [drawEllipse(50, 88, 22, 2.4), '#00000022'],
    [body, color],
    [cap, color],
    [cap, '#00000066'],
    [label, LABEL_COLOR],
    [drawEllipse(50, 62, 3.8), color],
    [drawRectangle(43, 69, 14, 1.6), '#3A3226'],
  ];
  return renderLayers(layers, sidePixels, 'image/jpeg');
}

const EMBLEMS = {
  leaf: 'M76 24C72 58 58 72 38 70l-5 9-4-2c6-14 14-26 29-35C46 46 38 52 31 63 22 36 50 30 76 24z',
  glass: 'M36 22h28c4 20-2 31-11.5 33v18h10v5h-25v-5h10v-18c-9.5-2-15.5-13-11.5-33z',
  cup: 'M28 30h44q8 0 8 8v6q0 8-8 8v-5q3 0 3-3v-6q0-3-3-3h-5v19q0 12-12 12h-15q-12 0-12-12zM24 71h48v5h-48z',
};

export type Emblem = keyof typeof EMBLEMS;

export function drawLogoPng(emblem: Emblem, color: string): string {
  const tile = 'M20 0h60q20 0 20 20v60q0 20-20 20h-60q-20 0-20-20v-60q0-20 20-20z';
  return renderLayers(
    [
      [tile, `${color}26`],
      [EMBLEMS[emblem], color],
    ],
    240,
    'image/png'
  );
}

export function drawSignaturePng(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 170 });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  Object.assign(context, { strokeStyle: '#14213D', lineWidth: 4, lineCap: 'round' });
  context.stroke(
    new Path2D(
      'M10 130C90 30 80-20 55 50S50 150 110 85c20-25 0 70 35 20s10 30 55-5 10 40 60-30 20-70 5-20 0 70 40 45 30 25 160-25M80 155q170-28 370-16'
    )
  );
  return canvas.toDataURL('image/png').split(',')[1];
}
