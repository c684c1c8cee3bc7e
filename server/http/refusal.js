import { problemText } from "../../rules/problems.js";

/** An answer other than success. The app translates by `code`; `message` is English. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export const notFound = () => new Refusal(404, "not_found", "Not found");

/** `current` is the record as it is now, for the client to put its edit on. */
export const changedElsewhere = (current) =>
  new Refusal(409, "changed_elsewhere", "Changed elsewhere", { current });

export const linkExpired = () =>
  new Refusal(403, "link_expired", "This link is used up or expired");

export const brokenRule = (code, message, details) =>
  new Refusal(422, code, message, details);

/** `problem` is one entry of what `check` in rules/problems.js finds. */
export const invalidInput = (problem) =>
  new Refusal(
    400,
    "invalid_input",
    `${problem.field || "body"}: ${problemText(problem)}`,
    problem,
  );
