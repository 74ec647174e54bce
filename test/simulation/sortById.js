/** A seeded choice among `records` needs an order that does not depend on their arrival. */
export default function sortById(records) {
  return records.toSorted((first, second) => (first.id < second.id ? -1 : 1));
}
