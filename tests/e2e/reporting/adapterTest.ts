import { test as reportingTest } from './reportingTest.ts';

export { expect, openApp } from './reportingTest.ts';

export const SCRIPT_TEXT =
  'Nodes <5 mm <img src=x onerror="window.hasRun=true"><script>window.hasRun=true</script>';

/** `replaceAdapters` changes the server's transcriber or image analyzer for one test. */
export const test = reportingTest.extend({
  replaceAdapters: async ({ server: { services } }, use) => {
    const { transcriber, imageAnalyzer } = services;
    const replaceAdapters = (adapters) =>
      void Object.assign(services, { transcriber, imageAnalyzer }, adapters);
    await use(replaceAdapters);
    replaceAdapters({});
  },
});
