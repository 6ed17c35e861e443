/** The part of `Map` that the stand-ins use, on the keys of a web `storage` under `namespace`. */
export const createWebStore = (storage, namespace) => {
    const prefix = `${namespace}/`;

    return {
        get: key => JSON.parse(storage.getItem(prefix + key)) ?? undefined,
        set: (key, value) => storage.setItem(prefix + key, JSON.stringify(value)),
        delete: key => storage.removeItem(prefix + key),
        clear: () =>
            Object.keys(storage)
                .filter(key => key.startsWith(prefix))
                .forEach(key => storage.removeItem(key)),
    };
};
