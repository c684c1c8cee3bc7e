import { FOR_STAFF } from "../../accounts/access.js";
import { wholeList } from "../../http/schemas.js";
import { CATALOGUE, closesByHand, OTHER } from "./index.js";

const LISTED = [...CATALOGUE, OTHER].map((entry) => ({
  ...entry,
  closesByHand: closesByHand(entry),
}));

export default async function catalogueRoutes(app) {
  app.get("/catalogue", { config: FOR_STAFF }, async () => wholeList(LISTED));
}
