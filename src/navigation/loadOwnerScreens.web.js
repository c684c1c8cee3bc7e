export const loadOwnerScreens = () => import("./ownerScreens");
// Its charts are twice the size of all the others.
export const loadStatistics = () => import("../screens/owner/Statistics");
