import type { PhotoPickers } from './pickPhoto.ts';

/** A phone browser's file dialog offers the camera and the photo library itself. */
export const PHOTO_PICKERS: PhotoPickers = {};
