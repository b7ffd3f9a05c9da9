import { defineConfig } from 'rolldown';

/** The public page of a share link, which must load without the signed-in app. */
export default defineConfig({
  input: 'src/linkPage/main.ts',
  platform: 'browser',
  transform: { target: 'es2022' },
  output: {
    dir: 'dist/linkPage',
    cleanDir: true,
    entryFileNames: 'main-[hash].js',
    format: 'iife',
    minify: true,
  },
});
