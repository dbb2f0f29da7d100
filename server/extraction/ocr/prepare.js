import sharp from 'sharp';
import { openPicture } from './picture.js';

// About a sheet of A4 at 220 and at 300 dots an inch: Tesseract loses small letters, and gains nothing from huge ones.
const [FEWEST_PIXELS, MOST_PIXELS] = [4_500_000, 9_000_000];
const LARGEST_ZOOM = 3;
const LONGEST_SIDE = 30_000;
const LIGHT_MAP_WIDTH = 48;
const DARKEST_PAPER = 70;

/** Divides each pixel by the brightness around it, which takes the shadows out of a photograph. */
async function evenLighting({ data, info: { width, height } }) {
  const raw = { width, height, channels: 1 };
  const grey = (picture) => picture.toColourspace('b-w').raw().toBuffer({ resolveWithObject: true });
  const small = await grey(sharp(data, { raw }).resize(LIGHT_MAP_WIDTH, LIGHT_MAP_WIDTH, { fit: 'fill' }).median(3));
  const light = await grey(sharp(small.data, { raw: small.info }).resize(width, height, { fit: 'fill' }));
  // A dark area is a shaded cell or light text on black, not paper in shadow.
  return {
    raw,
    data: data.map((value, at) =>
      light.data[at] < DARKEST_PAPER ? value : Math.min(255, (255 * value) / light.data[at]),
    ),
  };
}

/** Grey pixels, `{ data, raw }`, at a size and contrast that suit OCR. */
export async function prepareForOcr(bytes, options) {
  const { picture, width, height } = await openPicture(bytes, options);
  const pixels = width * height;
  const wanted = Math.sqrt(Math.min(Math.max(pixels, FEWEST_PIXELS), MOST_PIXELS) / pixels);
  const side = Math.min(LONGEST_SIDE, Math.ceil(Math.max(width, height) * Math.min(wanted, LARGEST_ZOOM)));
  return evenLighting(
    await picture
      .resize(side, side, { fit: 'inside' })
      .toColourspace('b-w')
      .raw()
      .toBuffer({ resolveWithObject: true }),
  );
}
