export const MEASUREMENT_KINDS = [
  'distance',
  'angle',
  'ellipse',
  'probe',
  'key_image',
] as const;
export type MeasurementKind = (typeof MEASUREMENT_KINDS)[number];

/** An angle's second point is its vertex. An ellipse has two opposite corners of its bounding box. */
export const POINT_COUNTS: Record<MeasurementKind, number> = {
  distance: 2,
  angle: 3,
  ellipse: 2,
  probe: 1,
  key_image: 0,
};
