import canonicalize from 'canonicalize';
import { isEqual } from 'es-toolkit';
import { type EditClocks, getFieldClock } from './editClocks';
import type { RecordEntry } from './recordEntries';

/** The job or an entry as one copy of a record holds it, with that copy's clocks. */
export interface Replica<Owner extends RecordEntry> {
  owner: Owner;
  editClocks: EditClocks;
}

/** Returns the value with the greater canonical JSON, so that both phones break a tie alike. */
export function selectGreaterValue<Value>(left: Value, right: Value): Value {
  if (isEqual(left, right)) return left;
  return (canonicalize(left) ?? '') > (canonicalize(right) ?? '') ? left : right;
}

/** Returns the owner whose `field` wins: the higher edit clock, then the greater canonical JSON. */
export function selectLastEdited<Owner extends RecordEntry>(
  left: Replica<Owner>,
  right: Replica<Owner>,
  field: keyof Owner & string,
): Owner {
  const leftClock = getFieldClock(left.editClocks, left.owner.id, field);
  const rightClock = getFieldClock(right.editClocks, right.owner.id, field);
  if (leftClock !== rightClock) return leftClock > rightClock ? left.owner : right.owner;
  const value = selectGreaterValue(left.owner[field], right.owner[field]);
  return value === left.owner[field] ? left.owner : right.owner;
}

/** Merges each field on its own. */
export function mergeFields<Owner extends RecordEntry>(
  left: Replica<Owner>,
  right: Replica<Owner>,
): Owner {
  const owner = { ...left.owner, ...right.owner };
  for (const field of Object.keys(owner) as (keyof Owner & string)[]) {
    if (left.owner[field] === right.owner[field]) continue;
    owner[field] = selectLastEdited(left, right, field)[field];
  }
  return owner;
}
