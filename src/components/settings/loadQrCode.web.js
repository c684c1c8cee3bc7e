export const loadQrCode = () => import("./QrCode");
