import { addOverlayPlane } from '../../dev/dicom/addOverlayPlane.ts';
import { buildTestStudy } from '../../dev/dicom/buildTestStudy.ts';

/** The display value of the slice's 40 HU in the default window. */
export const GRAY = 128;

/** Either side of the rectangle's edge, and of the circle's. */
export const SHUTTER_PIXELS = [
  [19, 29],
  [20, 29],
  [33, 50],
  [33, 48],
];

/** A uniform slice of 64 by 64 pixels with two shutters, and `bitmap` as an overlay plane from x 36, y 24. */
export function buildShutteredSlice(bitmap) {
  const attributes = {
    ShutterShape: ['RECTANGULAR', 'CIRCULAR'],
    ShutterLeftVerticalEdge: 21,
    CenterOfCircularShutter: [30, 34],
    RadiusOfCircularShutter: 20,
  };
  const { files } = buildTestStudy({
    series: [{ sliceCount: 1, getPixelValue: () => 40, attributes }],
  });
  return addOverlayPlane(files[0].bytes, { bitmap, origin: [25, 37] });
}
