import { globSync, readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { catalogue } from './catalogue.ts';

const SCREENS_DIRECTORY = `${import.meta.dirname}/../../../app/src/screens`;

const formatRoute = (name, path) =>
  `${name.split(' ')[0]} /${path.split('?')[0].replace(/:\w+/g, ':id')}`;

test('lists every registered screen at its path @desktop', () => {
  // The registries import React Native, so Node can read but not import them.
  const source = globSync(`${SCREENS_DIRECTORY}/**/screens.ts`)
    .map((path) => readFileSync(path, 'utf8'))
    .join('');
  const registeredRoutes = [
    ...source.matchAll(/name: '(\w+)',\s+path: '(.*?)'/g),
  ].map(([, name, path]) => formatRoute(name, path));
  expect(registeredRoutes).toHaveLength(source.match(/\bpath:/g).length);

  const listedRoutes = Object.values(catalogue)
    .flat()
    .map(({ name, path }) => formatRoute(name, path));
  expect(
    registeredRoutes.filter((route) => !listedRoutes.includes(route)),
  ).toEqual([]);
});
