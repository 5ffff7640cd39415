const POLL_MS = 50;

/** Unlike a timer, a message is not delayed while the page is in the background. */
export function nextTask(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(0);
  });
}

/** A page that is out of sight paints nothing, so this does not wait long. */
export async function afterPaint(): Promise<void> {
  if (document.hidden) return;
  await new Promise(resolve => {
    requestAnimationFrame(resolve);
    setTimeout(resolve, POLL_MS);
  });
  await nextTask();
}

/** A frame that is not displayed has no layout, and every measure in it is zero. */
export async function whenDisplayed(): Promise<void> {
  while (document.documentElement.getClientRects().length === 0) {
    await new Promise(resolve => setTimeout(resolve, POLL_MS));
  }
}
