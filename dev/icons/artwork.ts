// The mark is a signed order on top of a second sheet. Coordinates are those of Android's adaptive icon: a canvas of
// 108 units, of which launchers show the central 72, and never mask the central circle of 66.

const ROSE = '#D01040';
const ROSE_ON_DARK = '#FF6B87';
const WHITE = '#FFFFFF';

const BACK_SHEET = '<rect x="34" y="34.5" width="26" height="39" rx="5" transform="rotate(-11 50 54)"/>';
const FRONT_SHEET = '<path d="M45 33h19.5l9.5 9.5V71a5 5 0 0 1-5 5H45a5 5 0 0 1-5-5V38a5 5 0 0 1 5-5z"/>';
const ORDER_LINES = '<path d="M47 42h12M47 48.5h20" stroke-width="2.8"/>';
const SIGNATURE = `<path stroke-width="2.3" d="M46 68.5c4.5-2.5 9-8 8.3-11.3c-.5-2.2-3.3-1.2-3.9 2.3
  c-.6 3.6-.3 9.3 2.4 9.3c2.7 0 3.6-5.6 5.5-5.6c1.7 0 .6 4.7 2.9 4.7c1.9 0 3.2-3.2 7-3.2"/>`;

/** One colour, with the writing cut out, so that it also serves where the system reads only the alpha channel. */
function drawMark(color: string): string {
  return `
    <mask id="mark">
      <g fill="white" opacity="0.55">${BACK_SHEET}</g>
      <g stroke="black" stroke-width="3.4" stroke-linejoin="round">${FRONT_SHEET}</g>
      <g fill="white">${FRONT_SHEET}</g>
      <g fill="none" stroke="black" stroke-linecap="round" stroke-linejoin="round">${ORDER_LINES}${SIGNATURE}</g>
    </mask>
    <rect width="108" height="108" fill="${color}" mask="url(#mark)" transform="translate(0.8 -0.5)"/>`;
}

function drawTile(cornerRadius: number): string {
  return `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${ROSE}"/>${drawMark(WHITE)}`;
}

/** Shows the central `viewSize` units of the canvas. */
function createSvg(viewSize: number, content: string): string {
  const origin = (108 - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">${content}</svg>`;
}

export const ARTWORK = {
  square: createSvg(68, drawTile(0)),
  darkForeground: createSvg(68, drawMark(ROSE_ON_DARK)),
  roundedSquare: createSvg(78, drawTile(16)),
  circle: createSvg(78, drawTile(36)),
  adaptiveForeground: createSvg(108, drawMark(WHITE)),
  notification: createSvg(50, drawMark(WHITE)),
  // At 288 dp the tile is 108 dp wide, inside the circle of 192 dp to which Android masks a launch icon.
  launch: createSvg(192, drawTile(16)),
};
