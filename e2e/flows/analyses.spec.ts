import { expect, test } from '../support/app';

const DISTANCE_PATTERN = /^[\d.]+\skm$/;

/** The list reuses its cells, so their sequence in the document is not their sequence on screen. */
function readDistancesKm(page) {
  return page
    .getByText(DISTANCE_PATTERN)
    .filter({ visible: true })
    .evaluateAll((labels) =>
      labels
        .toSorted((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
        .map((label) => parseFloat(label.textContent))
    );
}

test('sorts the results by distance', async ({ app, page }) => {
  await app.open({ isDemo: true });
  await app.openTab('Analyses');
  await app.getText(DISTANCE_PATTERN).waitFor();
  const expectedDistancesKm = (await readDistancesKm(page)).toSorted((left, right) => left - right);

  await app.pressButton('Sort: By date');
  await app.pressButton('Nearest');

  await expect.poll(() => readDistancesKm(page)).toEqual(expectedDistancesKm);
});
