/** Returns a copy of `set` with `member` added or, if it was present, removed. */
export function toggleMember<Member>(set: ReadonlySet<Member>, member: Member): ReadonlySet<Member> {
  const copy = new Set(set);
  if (!copy.delete(member)) copy.add(member);
  return copy;
}
