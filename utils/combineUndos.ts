import type { Undo } from '../services/sync';

/** Returns one Undo that reverses the edits of `undos`, the last edit first. */
export function combineUndos(undos: Undo[]): Undo {
  return () => [...undos].reverse().forEach(undo => undo());
}
