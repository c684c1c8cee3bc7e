// A phone has one bundle, so only running the module is put off.
export const loadQrCode = async () => require("./QrCode");
