import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import QRCode from 'qrcode';

const WIDTH = 640;
const HEIGHT = 480;
const MODULE_PIXELS = 7;
const [INK, PAPER, NO_COLOUR] = [40, 210, 128];

/** One frame of raw video with a QR code in the middle. */
const videoOf = (text) => {
  const { modules } = QRCode.create(text);
  const moduleAt = (pixel, length) =>
    Math.floor((pixel - length / 2) / MODULE_PIXELS + modules.size / 2);
  const isInside = (index) => index >= 0 && index < modules.size;
  const light = Buffer.alloc(WIDTH * HEIGHT).map((_, pixel) => {
    const row = moduleAt(Math.floor(pixel / WIDTH), HEIGHT);
    const column = moduleAt(pixel % WIDTH, WIDTH);
    return isInside(row) && isInside(column) && modules.get(row, column) ? INK : PAPER;
  });
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), light, Buffer.alloc(light.length / 2, NO_COLOUR)]);
};

/** A camera for one `test`. Give startWorld its `browserArgs`, and `show` a code before it opens. */
export default (test) => {
  const folder = mkdtempSync(join(tmpdir(), 'tea-camera-'));
  const file = join(folder, 'camera.y4m');
  test.after(() => rmSync(folder, { recursive: true }));
  const show = (text) => writeFileSync(file, videoOf(text));
  show('nothing yet');
  return {
    show,
    browserArgs: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      `--use-file-for-fake-video-capture=${file}`,
    ],
  };
};
