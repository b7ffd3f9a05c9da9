import { globSync } from 'node:fs';
import { rolldown } from 'rolldown';
import { expect, test } from 'vitest';
import { PROJECT_DIRECTORY } from '../dev/config.ts';

const PACKAGE_PATTERN = /^(?![./]|@sagitta\/)/;
const ASSET_PATTERN = /\.(json|png|wav)$/;

test.for([
  ['Node', '{core/src,server/src,gateway/src,dev,bench}/**/*', ['']],
  ['phones', 'app/src/**/*', ['']],
  // From the entry points, because a browser never loads the phone's own modules.
  ['browsers', 'app/{index,src/linkPage/main}', ['.web', '']],
])('has no import cycle at run time on %s', async ([, pattern, suffixes]) => {
  const problems = [];
  await using bundle = await rolldown({
    cwd: PROJECT_DIRECTORY,
    input: globSync(`${PROJECT_DIRECTORY}/${pattern}.{ts,tsx}`).filter(
      (filePath) => !/\.(test|d)\.tsx?$/.test(filePath),
    ),
    external: [PACKAGE_PATTERN, ASSET_PATTERN],
    resolve: {
      extensions: suffixes.flatMap((suffix) => [
        `${suffix}.ts`,
        `${suffix}.tsx`,
      ]),
    },
    checks: { circularDependency: true },
    onLog(_level, { code, message }) {
      if (code === 'CIRCULAR_DEPENDENCY') problems.push(message);
    },
  });
  await bundle.generate();
  expect(problems).toEqual([]);
});
