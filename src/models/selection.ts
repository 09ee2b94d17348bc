// Ticking items one by one or a group at once.

export type Checked = boolean | 'mixed';

export function checkedState<Id>(selected: ReadonlySet<Id>, group: readonly Id[]): Checked {
  if (!group.some((id) => selected.has(id))) {
    return false;
  }
  return group.every((id) => selected.has(id)) || 'mixed';
}

/** Clears a group that is wholly selected, and completes any other. */
export function toggleGroup<Id>(selected: ReadonlySet<Id>, group: readonly Id[]): ReadonlySet<Id> {
  const isWhole = checkedState(selected, group) === true;
  return new Set(isWhole ? [...selected].filter((id) => !group.includes(id)) : [...selected, ...group]);
}
