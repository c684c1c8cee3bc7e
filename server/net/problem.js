import { SYNC_PROBLEMS } from "../../rules/problems.js";

/** A call or its answer was no good. It never holds the address, which is a secret. */
export class SyncProblem extends Error {
  /** `code` is a key of SYNC_PROBLEMS; `waitMs` is what Retry-After asked for. */
  constructor(code, { httpStatus, waitMs } = {}) {
    super(SYNC_PROBLEMS[code] + (httpStatus ? ` (HTTP ${httpStatus})` : ""));
    this.code = code;
    this.httpStatus = httpStatus;
    this.waitMs = waitMs;
  }

  toJSON() {
    const { code, message, httpStatus } = this;
    return { code, message, httpStatus };
  }
}
