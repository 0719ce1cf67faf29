export function memoryStorage(values = new Map()) {
  // Through UTF-8, as on a phone, where half of a surrogate pair does not survive.
  const set = (key, value) => values.set(key, Buffer.from(value).toString());
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async key => values.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, values.get(key) ?? null])),
    setItem: async (key, value) => set(key, value),
    setMany: async entries => Object.entries(entries).forEach(entry => set(...entry)),
    removeItem: async key => values.delete(key),
    removeMany: async keys => keys.forEach(key => values.delete(key)),
  };
}

export default memoryStorage();
