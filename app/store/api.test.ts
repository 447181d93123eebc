import { PAGING_OPTIONS } from './api';

function listPages(rowCount) {
  const pages = [];
  for (let page = PAGING_OPTIONS.initialPageParam; page;) {
    pages.push(page);
    const rows = new Array(Math.min(page.limit, rowCount - page.offset));
    page = PAGING_OPTIONS.getNextPageParam(rows, [], page);
  }
  return pages;
}

test('requests adjacent pages of doubling size until one is incomplete', () => {
  expect(listPages(130)).toEqual([
    { offset: 0, limit: 40 },
    { offset: 40, limit: 80 },
    { offset: 120, limit: 160 },
  ]);
});

test('limits a page to 640 rows', () => {
  expect(listPages(10_000).at(-1).limit).toBe(640);
});
