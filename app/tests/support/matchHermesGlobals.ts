for (const path of require('../../missingInHermes.cjs')) {
  const names = path.split('.');
  const propertyName = names.pop();
  delete names.reduce((object, name) => object[name], globalThis)[propertyName];
}

// As on a phone whose zone data is older than 2022.
Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(DateTimeFormat, [locale, options]) {
    if (['Europe/Kyiv', 'America/Ciudad_Juarez'].includes(options?.timeZone))
      throw new RangeError('Invalid timezone name!');
    return new DateTimeFormat(locale, options);
  },
});

globalThis.requestIdleCallback = (callback) => setImmediate(callback);
// The preset's mock would record each of React's many calls.
performance.now = Date.now;
