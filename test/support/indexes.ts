import {fieldOverrides, indexes} from '../../firestore.indexes.json';

/**
 * Whether production Firestore could answer a query with our indexes. The emulator answers any.
 * `matched` are the fields tested for equality or containment. `sorted` are [field, direction].
 */
export function hasIndex({collection, matched, sorted}) {
  if (sorted.length === 0 || (sorted.length === 1 && matched.length === 0)) {
    const exempt = fieldOverrides
      .filter(one => one.collectionGroup === collection)
      .map(one => one.fieldPath);
    return [...matched, ...sorted.map(([field]) => field)].every(
      field => !exempt.includes(field.split('.')[0]),
    );
  }
  return indexes.some(({collectionGroup, fields}) => {
    const first = fields.slice(0, matched.length).map(({fieldPath}) => fieldPath);
    const rest = fields.slice(matched.length).map(({fieldPath, order}) => [fieldPath, order]);
    return (
      collectionGroup === collection &&
      `${first.sort()}` === `${[...matched].sort()}` &&
      `${rest}` === `${sorted}`
    );
  });
}

/** From a query as it travels to Firestore. */
export function shapeOf({from: [{collectionId}], where, orderBy = []}) {
  const filters = (where?.compositeFilter?.filters ?? (where ? [where] : [])).map(
    one => one.fieldFilter ?? one.unaryFilter,
  );
  const isRange = ({op}) => /THAN/.test(op);
  const sorted = new Map(filters.filter(isRange).map(({field}) => [field.fieldPath, 'ASCENDING']));
  orderBy.forEach(({field, direction}) => sorted.set(field.fieldPath, direction));
  sorted.delete('__name__');
  const matched = filters.filter(one => !isRange(one)).map(({field}) => field.fieldPath);
  return {collection: collectionId, matched, sorted: [...sorted]};
}
