import { PHOTO_LIMITS } from '@menu/contract';
import sharp from 'sharp';
import { PhotoError } from '../photo-error';
import { renderPipeline, type GreyImage } from './grey-image';

// libvips selects a decoder by content, whatever the Content-Type says.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

function throwInvalidPhoto(): never {
  throw new PhotoError('invalid_photo', 'body is not a complete JPEG, PNG or WebP image');
}

/** Decodes a photo to greyscale, upright, and scaled so that its longer side is `PHOTO_LIMITS.sideLength`. */
export async function decodePhoto(photo: Uint8Array): Promise<GreyImage> {
  if (photo.length === 0) throwInvalidPhoto();
  const pipeline = sharp(photo, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await pipeline.metadata().catch(throwInvalidPhoto);
  if (width * height > PHOTO_LIMITS.pixelCount) {
    const message = `The image must have at most ${PHOTO_LIMITS.pixelCount} pixels, received ${width * height}`;
    throw new PhotoError('payload_too_large', message);
  }
  const { sideLength } = PHOTO_LIMITS;
  return renderPipeline(
    pipeline.flatten({ background: 'white' }).resize(sideLength, sideLength, { fit: 'inside' }),
  ).catch(throwInvalidPhoto);
}
