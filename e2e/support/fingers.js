/** Fingers on a phone's screen, each known by a number. Playwright's own can only tap. */
export default async ({ context, page }) => {
  const devtools = await context.newCDPSession(page);
  const places = new Map();
  const send = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  const placeOn = async (id, control) => {
    const { x, y, width, height } = await control.boundingBox();
    places.set(id, { id, x: x + width / 2, y: y + height / 2 });
  };
  return {
    async down(id, control) {
      await placeOn(id, control);
      await send('touchStart', [...places.values()]);
    },
    async slide(id, control) {
      await placeOn(id, control);
      await send('touchMove', [...places.values()]);
    },
    async up(id) {
      await send('touchEnd', [places.get(id)]);
      places.delete(id);
    },
  };
};
