import sharp from 'sharp';
import { openPicture } from '../extraction/ocr/picture.js';
import { Unreadable } from '../extraction/unreadable.js';

const PAGE_WIDTH = 1400;
// The most that WebP holds.
const LONGEST_SIDE = 16_000;

export async function pictureUrl(picture, width) {
  const fitted = picture.resize(width, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true });
  return `data:image/webp;base64,${(await fitted.webp({ quality: 80, effort: 1 }).toBuffer()).toString('base64')}`;
}

export async function imagePicture(bytes) {
  return { url: await pictureUrl((await openPicture(bytes)).picture, 2 * PAGE_WIDTH), boxes: [] };
}

/** A page as a picture, with the boxes of each match that is in its own text. */
export async function pdfPicture({ withPage }, index, findMatches) {
  const drawn = withPage(index, (page) => ({
    pixels: page.render(Math.min(PAGE_WIDTH / page.width, LONGEST_SIDE / page.height)),
    aspect: page.width / page.height,
    boxes: findMatches(page.text()).map(({ start, end }) => page.boxesOf(start, end)),
  }));
  if (!drawn) throw new Unreadable('damaged');
  const { pixels, aspect, boxes } = drawn;
  return { url: await pictureUrl(sharp(pixels.data, { raw: pixels.raw }).removeAlpha(), PAGE_WIDTH), aspect, boxes };
}
