import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits.js';
import { Unreadable } from '../unreadable.js';

sharp.cache(false);

/** A sharp pipeline of the picture, upright by its EXIF tag and on white. What there is of a truncated one is read. */
export async function openPicture(bytes, options) {
  const picture = sharp(bytes, { ...options, limitInputPixels: false, failOn: 'none' });
  const { width, height } = await picture.metadata();
  if (width * height > LIMITS.pixels) throw new Unreadable('too_large');
  return { picture: picture.rotate().flatten({ background: 'white' }), width, height };
}
