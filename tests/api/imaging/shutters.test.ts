import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createUid, TRANSFER_SYNTAX_UIDS } from '../../../dev/dicom/uids.ts';
import { uploadTestStudy } from '../../../dev/fixtures/studies.ts';
import { buildImage } from '../uploads/testFiles.ts';
import { fetchSeries, uploadSeries } from './frameRequests.ts';
import { test } from './sharedTenantTest.ts';

const MIGRATION_URL = new URL(
  '../../../server/migrations/1810_stored_shutters.sql',
  import.meta.url,
);
const NOT_APPLIED = { hasDisplayShutter: true, shutters: [] };

/** 8 rows and 10 columns. */
const buildShutteredImage = (attributes, transferSyntaxUid) =>
  buildImage(
    { Rows: 8, Columns: 10, ...attributes },
    { pixelData: new Uint16Array(80), transferSyntaxUid },
  );

const buildRectangle = (left, right, upper, lower) => ({
  ShutterShape: 'RECTANGULAR',
  ShutterLeftVerticalEdge: left,
  ShutterRightVerticalEdge: right,
  ShutterUpperHorizontalEdge: upper,
  ShutterLowerHorizontalEdge: lower,
});

const buildCircle = (row, column, radius) => ({
  ShutterShape: 'CIRCULAR',
  CenterOfCircularShutter: [row, column],
  RadiusOfCircularShutter: radius,
});

const buildPolygon = (...vertices) => ({
  ShutterShape: 'POLYGONAL',
  VerticesOfThePolygonalShutter: vertices.flat(),
});

test.for([
  [
    'a circle and a polygon',
    {
      ...buildCircle(3, 5, 2),
      ...buildPolygon([1, 2], [8, 2], [8, 7]),
      ShutterShape: ['CIRCULAR', 'POLYGONAL'],
    },
    {
      hasDisplayShutter: true,
      shutters: [
        { center: [4.5, 2.5], radius: 2 },
        {
          points: [
            [1.5, 0.5],
            [1.5, 7.5],
            [6.5, 7.5],
          ],
        },
      ],
    },
  ],
  [
    'a rectangle',
    buildRectangle(2, 7, 3, 6),
    {
      shutters: [
        {
          points: [
            [1, 2],
            [7, 2],
            [7, 6],
            [1, 6],
          ],
        },
      ],
    },
  ],
  [
    'a rectangle around the whole image',
    buildRectangle(1, 4096, 1, 4096),
    { hasDisplayShutter: false, shutters: [] },
  ],
  ['a circle without a centre', { ShutterShape: 'CIRCULAR' }, NOT_APPLIED],
  ['an empty rectangle', buildRectangle(0, 0, 0, 0), NOT_APPLIED],
  ['a polygon without area', buildPolygon([1, 1], [2, 2], [5, 5]), NOT_APPLIED],
  ['a rectangle beside the image', buildRectangle(11, 90, 1, 8), NOT_APPLIED],
  ['a circle below the image', buildCircle(50, 5, 20), NOT_APPLIED],
  [
    'two shapes that share no pixel',
    {
      ...buildRectangle(1, 3, 1, 8),
      ...buildCircle(4, 8, 2),
      ShutterShape: ['RECTANGULAR', 'CIRCULAR'],
    },
    NOT_APPLIED,
  ],
])('reads %s', async ([, attributes, expected], { tenant }) => {
  const files = [buildShutteredImage(attributes)];
  expect((await uploadSeries(tenant, files)).frames).toMatchObject([expected]);
});

test("reads the shutters of images that version 0.2 stored, and never lends them another image's", async ({
  server: { ownerDb },
  tenant,
  api,
}) => {
  const SeriesInstanceUID = createUid();
  const { id } = await uploadTestStudy(
    tenant,
    [
      [buildCircle(3, 5, 2)],
      [{}],
      [buildCircle(4, 4, 3), TRANSFER_SYNTAX_UIDS.implicitLittleEndian],
      [buildRectangle(2, 7, 3, 6), TRANSFER_SYNTAX_UIDS.deflated],
    ].map(([attributes, transferSyntaxUid], index) =>
      buildShutteredImage(
        { ...attributes, SeriesInstanceUID, InstanceNumber: index + 1 },
        transferSyntaxUid,
      ),
    ),
  );
  const fetchFrames = async () => (await fetchSeries(api, id))[0].frames;
  const expectedFrames = await fetchFrames();
  await sql`
    WITH stored AS (
      UPDATE instances SET frames = replace((frames::jsonb #- '{0,shutters}')::text, ' ', '')::json
      WHERE case_id = ${id} AND frames -> 0 ->> 'instanceNumber' <> '1')
    UPDATE series SET instance_revision = instance_revision + 1 WHERE case_id = ${id}
  `.execute(ownerDb);
  expect(await fetchFrames()).toMatchObject([
    { shutters: [{ radius: 2 }] },
    { hasDisplayShutter: false, shutters: [] },
    NOT_APPLIED,
    NOT_APPLIED,
  ]);

  await sql.raw(await readFile(MIGRATION_URL, 'utf8')).execute(ownerDb);
  await expect.poll(fetchFrames).toEqual(expectedFrames);
});
