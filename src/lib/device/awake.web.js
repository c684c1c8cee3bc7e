/** A hidden tab keeps its connection, and so its alerts. */
export const useIsAwake = () => true;
