import { expect, test } from 'vitest';
import { UploadFileList } from './UploadFileList.ts';

test('tells apart omitted files whose names are hidden', () => {
  const list = new UploadFileList();
  list.addStudy({
    files: [],
    excludedFiles: ['IM1', 'IM2'].map((name) => ({
      name,
      byteCount: 200,
      reason: 'dicom_truncated',
      isAmbiguous: true,
    })),
  });
  const expected = [
    { fileName: '', reason: 'dicom_truncated' },
    { fileName: '', reason: 'dicom_truncated', discriminator: '1' },
  ];
  expect(list.listUnsentFiles()).toEqual(expected);
  expect(list.listOmittedFiles()).toEqual(expected);
});
