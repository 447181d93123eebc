/** Opens the Events tab of a customer's page, from the Customers tab. */
export async function openTimeline(app, customerName = 'Alimentari Centrale') {
  await app.pressButton(new RegExp(customerName));
  await app.pressButton(/^Events/, 'tab');
}

/** Returns a file for `chooseFiles`: a second of an animated canvas. */
export async function createVideoFile(page) {
  const bytes = await page.evaluate(async () => {
    const canvas = globalThis.document.createElement('canvas');
    const context = canvas.getContext('2d');
    const recorder = new globalThis.MediaRecorder(canvas.captureStream());
    recorder.start();
    for (let frameIndex = 0; frameIndex < 60; frameIndex++) {
      context.fillStyle = `hsl(${140 + frameIndex} 50% 45%)`;
      context.fillRect(0, 0, canvas.width, canvas.height);
      await new Promise(requestAnimationFrame);
    }
    const { data } = await new Promise((resolve) => {
      recorder.ondataavailable = resolve;
      recorder.stop();
    });
    return Array.from(new Uint8Array(await data.arrayBuffer()));
  });
  return { name: 'shelf.webm', mimeType: 'video/webm', buffer: Buffer.from(bytes) };
}
