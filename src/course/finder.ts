// Look-up by id, where a miss is a fault in the content.

export function finder<Item extends { id: string | number }>(
  items: readonly Item[],
  kind: string,
): (id: Item['id']) => Item {
  const byId = new Map(items.map((item) => [item.id, item]));
  return (id) => {
    const item = byId.get(id);
    if (!item) {
      throw new Error(`The course has no ${kind} ${id}.`);
    }
    return item;
  };
}
