// One entry for all areas, because each test file loads the whole app and starts a server.
import { readdirSync } from 'node:fs';
import './support/renderApp.tsx';

describe.each(readdirSync(`${__dirname}/areas`))('%s', (fileName) => {
  require(`./areas/${fileName}`);
});
