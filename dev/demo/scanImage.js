import { createHash } from 'node:crypto';
import { PNG } from 'pngjs';

const [WIDTH, HEIGHT] = [640, 480];
const PIXELS_PER_MM = 14;

function echoAt(x, y, nodule) {
  const [across, down] = [x - WIDTH / 2, y + 90];
  const depth = Math.hypot(across, down);
  if (depth < 120 || depth > 550 || Math.abs(across / down) > 0.68) return 0;

  const fromNodule = Math.hypot(x - nodule.x, (y - 230) * 1.4) / nodule.radius;
  if (fromNodule < 1) return 0.14;
  const inGland = Math.hypot(across / 210, (y - 240) / 115) < 1;
  const layers = 0.34 + 0.12 * Math.sin(depth / 9 + Math.sin(x / 50));
  return (inGland ? 0.62 : layers) * (1.25 - depth / 750) + (fromNodule < 1.1 ? 0.2 : 0);
}

/** A synthetic ultrasound picture, as a PNG: a speckled fan with a dark nodule of the given size. */
export function drawScan(seed, noduleMm) {
  const speckle = createHash('shake256', { outputLength: WIDTH * HEIGHT })
    .update(seed)
    .digest();
  const nodule = { x: WIDTH / 2 - 60 + speckle[0] / 2, radius: (noduleMm * PIXELS_PER_MM) / 2 };

  const data = Buffer.alloc(WIDTH * HEIGHT).map((_, at) => {
    const [x, y] = [at % WIDTH, Math.floor(at / WIDTH)];
    const grain = speckle[(y >> 1) * WIDTH + ((x + y * 2) >> 2)] / 255;
    return Math.min(255, echoAt(x, y, nodule) * (150 + 170 * grain));
  });
  const GREY = 0;
  return PNG.sync.write(
    { width: WIDTH, height: HEIGHT, data },
    { colorType: GREY, inputColorType: GREY, inputHasAlpha: false },
  );
}
