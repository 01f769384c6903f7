const SWIPE_DISTANCE = 120;

export async function swipeLeft(locator) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 12 });
  await mouse.up();
}
