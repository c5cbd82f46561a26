import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const BYTES_A_PIXEL = 4;

/** Reads the QR in a screenshot, as a scanner would: its text, and its white margin in modules. */
export async function scanScreen(page) {
  const { data, width, height } = PNG.sync.read(await page.screenshot());
  const code = jsQR(new Uint8ClampedArray(data), width, height, {
    inversionAttempts: 'dontInvert',
  });
  if (!code) return null;

  const { topLeftCorner: start, bottomRightCorner: end } = code.location;
  const moduleSize = (end.x - start.x) / (17 + 4 * code.version);
  const isWhite = (x, y) => data[(Math.round(y) * width + Math.round(x)) * BYTES_A_PIXEL] === 255;
  const [middleX, middleY, reach] = [
    (start.x + end.x) / 2,
    (start.y + end.y) / 2,
    4 * moduleSize - 2,
  ];
  const hasMargin =
    isWhite(start.x - reach, middleY) &&
    isWhite(end.x + reach, middleY) &&
    isWhite(middleX, start.y - reach) &&
    isWhite(middleX, end.y + reach);
  return { text: code.data, hasMargin };
}
