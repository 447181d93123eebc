/** Resolves when the page has rendered the same markup, with every image loaded, for several consecutive frames. */
export function waitUntilStable(page) {
  return page.evaluate(async () => {
    const { document } = globalThis;
    const deadline = Date.now() + 3000;
    await document.fonts.ready;
    let previousMarkup = '';
    let stableFrameCount = 0;
    while (stableFrameCount < 12 && Date.now() < deadline) {
      await new Promise(requestAnimationFrame);
      const markup = document.body.innerHTML;
      const isLoaded = Array.from(document.images).every((image) => image.complete);
      stableFrameCount = markup === previousMarkup && isLoaded ? stableFrameCount + 1 : 0;
      previousMarkup = markup;
    }
  });
}
