import type { Block } from './types';

// WebKit on iOS does not repeat <thead>, so pages are filled from estimated heights. It lays A4 out at 744 × 1052 CSS
// pixels, and Chromium at 794 × 1123. The dimensions below are those of the smaller page, less its padding.
export const CONTENT_WIDTH = 648;
export const LINE_HEIGHT = 16;
const CONTENT_HEIGHT = 950;
const CONTINUATION_HEADER_HEIGHT = 32;
const BODY_FONT_SIZE = 11.5;

/** Returns an upper estimate, in em, of the width of `word` in Roboto or Helvetica. */
function estimateWordWidth(word: string): number {
  let width = 0;
  for (const character of word) {
    if (/[MWmw@%]|[^ -\u052f€’]/.test(character)) width += 1;
    else width += character === character.toLowerCase() ? 0.57 : 0.75;
  }
  return width;
}

export function estimateTextWidth(text: string, fontSize = BODY_FONT_SIZE): number {
  return estimateWordWidth(text) * fontSize;
}

export function estimateLineCount(text: string, columnWidth: number, fontSize = BODY_FONT_SIZE): number {
  const spaceWidth = 0.3 * fontSize;
  let lineCount = 0;
  for (const paragraph of text.split('\n')) {
    let usedWidth = 0;
    lineCount += 1;
    for (const word of paragraph.split(' ')) {
      const wordWidth = estimateTextWidth(word, fontSize);
      if (usedWidth > 0 && usedWidth + wordWidth > columnWidth) {
        lineCount += 1;
        usedWidth = 0;
      }
      lineCount += Math.floor(wordWidth / columnWidth);
      usedWidth += (wordWidth % columnWidth) + spaceWidth;
    }
  }
  return lineCount;
}

function joinBlocks(blocks: Block[]): string {
  return blocks
    .map(({ html, container }, index) => {
      const openingHtml = container && container !== blocks[index - 1]?.container ? container.openingHtml : '';
      const closingHtml = container && container !== blocks[index + 1]?.container ? container.closingHtml : '';
      return openingHtml + html + closingHtml;
    })
    .join('');
}

function calculateAddedHeight(block: Block, previousBlock: Block | undefined): number {
  return block.height + (block.container && block.container !== previousBlock?.container ? block.container.height : 0);
}

/** Returns the HTML of each page. */
export function paginateBlocks(blocks: Block[]): string[] {
  const pages: Block[][] = [[]];
  let usedHeight = 0;
  for (const block of blocks) {
    const page = pages[pages.length - 1];
    usedHeight += calculateAddedHeight(block, page.at(-1));
    if (page.length === 0 || usedHeight <= CONTENT_HEIGHT) {
      page.push(block);
      continue;
    }
    const nextPage = block.isKeptWithPrevious && page.length > 1 ? [...page.splice(-1), block] : [block];
    pages.push(nextPage);
    usedHeight = nextPage.reduce(
      (height, nextBlock, index) => height + calculateAddedHeight(nextBlock, nextPage[index - 1]),
      CONTINUATION_HEADER_HEIGHT
    );
  }
  return pages.map(joinBlocks);
}
