export const beforeSignOut = async () => true;
