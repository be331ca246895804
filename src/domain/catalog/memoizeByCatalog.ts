import type { Catalog } from './types';

/** Defers `createValue` to its first use, and then keeps one result for each catalog. */
export function memoizeByCatalog<Value>(createValue: (catalog: Catalog) => Value): (catalog: Catalog) => Value {
  const values = new WeakMap<Catalog, Value>();
  return (catalog) => {
    const value = values.get(catalog) ?? createValue(catalog);
    values.set(catalog, value);
    return value;
  };
}
