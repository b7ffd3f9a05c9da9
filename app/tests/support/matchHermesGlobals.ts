for (const path of require('../../missingInHermes.cjs')) {
  const names = path.split('.');
  const propertyName = names.pop();
  delete names.reduce((object, name) => object[name], globalThis)[propertyName];
}

globalThis.requestIdleCallback = (callback) => setImmediate(callback);
// The preset's mock would record each of React's many calls.
performance.now = Date.now;
