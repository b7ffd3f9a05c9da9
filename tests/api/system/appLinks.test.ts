import { expect, test } from 'vitest';
import { parseDevConfig } from '../../../dev/config.ts';
import { startTestServer } from '../../../dev/startTestServer.ts';

const FINGERPRINT = Array(32).fill('AB').join(':');

test('serves both association files as JSON, without a redirect', async () => {
  await using server = await startTestServer({
    settings: {
      IOS_APP_ID: 'ABCDE12345.org.example.Rad',
      ANDROID_PACKAGE: 'org.example.rad',
      ANDROID_CERTIFICATE_FINGERPRINTS: `${FINGERPRINT}, ${'0c'.repeat(32)}`,
    },
  });
  async function fetchFile(name) {
    const response = await fetch(`${server.url}/.well-known/${name}`, {
      redirect: 'error',
    });
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    return response.json();
  }

  expect(await fetchFile('apple-app-site-association')).toEqual({
    applinks: {
      details: [
        {
          appIDs: ['ABCDE12345.org.example.Rad'],
          components: [{ '/': '/app/*' }],
        },
      ],
    },
  });
  expect(await fetchFile('assetlinks.json')).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'org.example.rad',
        sha256_cert_fingerprints: [FINGERPRINT, Array(32).fill('0C').join(':')],
      },
    },
  ]);
});

test.each([
  ['IOS_APP_ID', 'org.example.rad'],
  ['ANDROID_PACKAGE', 'rad'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'ab'.repeat(20)],
])('rejects %s=%s by name', (name, value) => {
  expect(() => parseDevConfig({ [name]: value })).toThrow(name);
});
