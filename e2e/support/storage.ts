/** All that the site keeps of anyone's data in the page's browser, as "place: key = value". */
export const storedIn = (page) =>
  page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve, reject) =>
        Object.assign(request, { onsuccess: () => resolve(request.result), onerror: reject }),
      );
    const found = Object.entries({ ...localStorage, ...sessionStorage }).map(
      ([key, value]) => `${key} = ${value}`,
    );
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([done(store.getAllKeys()), done(store.getAll())]);
        found.push(...keys.map((key, index) => `${name}: ${key} = ${values[index]}`));
      }
      database.close();
    }
    for (const name of await caches.keys())
      for (const { url } of await (await caches.open(name)).keys()) found.push(`${name}: ${url}`);
    return found;
  });
