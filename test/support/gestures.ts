const MOVE_COUNT = 15;
const FRAME_MS = 16;

/** A real touch drag from the centre of `locator`. */
export async function dragByTouch(locator, { deltaX = 0, deltaY = 0, holdMs = 0 }) {
  const page = locator.page();
  const box = await locator.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [start]);
  await page.waitForTimeout(holdMs);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    const progress = moveIndex / MOVE_COUNT;
    await sendTouch('touchMove', [
      { x: start.x + deltaX * progress, y: start.y + deltaY * progress },
    ]);
    await page.waitForTimeout(FRAME_MS);
  }
  await sendTouch('touchEnd', []);
  await devTools.detach();
}
