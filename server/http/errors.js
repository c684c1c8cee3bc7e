import { Refusal } from "./refusal.js";

const isDiskError = ({ code }) =>
  code === "ENOSPC" || /^SQLITE_(FULL|IOERR)/.test(code);

function refusalFor(error) {
  if (error instanceof Refusal) return error;
  if (isDiskError(error)) {
    return new Refusal(
      507,
      "disk_full",
      "Nothing was saved: the server's disk is full or cannot be written",
    );
  }
  if (error.statusCode === 413) {
    return new Refusal(413, "too_large", "The request is larger than allowed");
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new Refusal(error.statusCode, "bad_request", error.message);
  }
  return new Refusal(500, "server_error", "The server failed; try again");
}

export function answerError(error, request, reply) {
  const { status, code, message, details } = refusalFor(error);
  if (status >= 500 && !(error instanceof Refusal)) {
    request.log.error({ err: error, req: request }, "request failed");
  }
  return reply.code(status).send({ ...details, code, message });
}
