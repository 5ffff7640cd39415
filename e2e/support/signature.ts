export async function sign(page) {
  const pad = page.frameLocator('iframe[title="Signature pad"]').locator('canvas');
  await pad.waitFor();
  const { x, y } = await pad.boundingBox();
  const finger = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    finger.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: x + 50, y: y + 130 });
  for (let step = 1; step <= 40; step++)
    await touch('touchMove', {
      x: x + 50 + step * 5 + Math.cos(step) * 14,
      y: y + 110 + Math.sin(step) * 30,
    });
  await touch('touchEnd');
}
