// Without a push service, a closed browser cannot be woken.
export const canCheckInBackground = async () => false;

export async function startBackgroundCheck() {}
