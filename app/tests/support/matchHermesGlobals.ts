for (const path of require('../../missingInHermes.cjs')) {
  const names = path.split('.');
  const propertyName = names.pop();
  delete names.reduce((object, name) => object[name], globalThis)[propertyName];
}

globalThis.requestIdleCallback = (callback) => setImmediate(callback);
