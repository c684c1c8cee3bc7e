// The desktop app talks to the server that it was loaded from.
export const CAN_CHOOSE_SERVER = false;

export const suggestedServer = () => window.location.origin;

export async function restoreServer() {}

export async function rememberServer() {}
