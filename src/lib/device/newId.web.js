// expo-crypto calls the browser's `randomUUID`, which a plain-HTTP address does not have.
export { v4 as newId } from "uuid";
