import { defineConfig } from 'rolldown';

export default defineConfig({
  cwd: import.meta.dirname,
  input: 'src/main.ts',
  platform: 'node',
  output: { file: 'dist/sagitta-gateway.mjs', codeSplitting: false },
});
