import { expect, test } from 'vitest';
import { createServerAddressSchema } from './serverAddress.ts';

const releaseSchema = createServerAddressSchema(false);

test.each([
  'https://rad.example.org',
  'rad.example.org',
  '  Rad.Example.ORG \n',
  'HTTPS://RAD.EXAMPLE.ORG/',
  'rad. example. org',
  'https: //rad.example.org',
  'https//rad.example.org',
  'https:/rad.example.org',
  'rad.example.org:443',
  'rad.example.org.',
  '<https://rad.example.org/app/>',
  '„rad.example.org”,',
  '\u200brad.example.org\u00a0',
  'rad.example.org/app/worklist',
  'https://rad.example.org/app/cases/1?next=http://other.example#top',
])('reads %j as the origin', (text) => {
  expect(releaseSchema.parse(text)).toBe('https://rad.example.org');
});

test.each([
  ['rad.example.org:8443/app', 'https://rad.example.org:8443'],
  ['pacs:8443', 'https://pacs:8443'],
  ['192.0.2.7', 'https://192.0.2.7'],
  ['[2001:db8::1]:8443', 'https://[2001:db8::1]:8443'],
  ['httpserver.example.org', 'https://httpserver.example.org'],
])('reads %j as %s', (text, expected) => {
  expect(releaseSchema.parse(text)).toBe(expected);
});

test.each([
  [' ', 'required'],
  ['my clinic', 'invalid_server_address'],
  ['https://', 'invalid_server_address'],
  ['rad.example.org:99999', 'invalid_server_address'],
  ['sagitta://app/worklist', 'invalid_server_address'],
  ['anna@example.org', 'server_address_has_user'],
  ['https://rad.example.org@other.example', 'server_address_has_user'],
  ['http://rad.example.org', 'server_needs_https'],
  ['http://127.0.0.1:3000', 'server_needs_https'],
])('rejects %j with %s', (text, expectedCode) => {
  expect(releaseSchema.safeParse(text).error.issues).toMatchObject([
    { message: expectedCode },
  ]);
});

test('accepts HTTP in development, and still defaults to HTTPS', () => {
  const schema = createServerAddressSchema(true);
  expect(schema.parse('http://192.0.2.7:3000/app/')).toBe(
    'http://192.0.2.7:3000',
  );
  expect(schema.parse('rad.example.org')).toBe('https://rad.example.org');
});
