export const loadOwnerScreens = () => import("./ownerScreens");
