// Rooms and discounts get a version, as stays have, and a question keeps the words that the model got.
import { columnAdder, startsAt } from "../columns.js";

export async function up(db) {
  const add = columnAdder(db);
  await add("rooms", "version", "integer", startsAt(1));
  await add("discounts", "version", "integer", startsAt(1));
  // Null unless something was taken out of the question.
  await add("assistantRequests", "sentPrompt", "text");
}
