/** `isOpen` of an OpeningState at `nowMs`. A stored state says nothing about the time after its next change. */
export function resolveIsOpen({ isOpen, nextChangeAt }, nowMs) {
  return nextChangeAt && Date.parse(nextChangeAt) <= nowMs ? null : isOpen;
}
