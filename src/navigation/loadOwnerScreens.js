// A phone has one bundle, so only running these modules is put off.
export const loadOwnerScreens = async () => require("./ownerScreens");
export const loadStatistics = async () =>
  require("../screens/owner/Statistics");
