import { TimeoutError, withTimeout } from "es-toolkit";
import { saveFile } from "../device/saveFile";
import { setOnline } from "../offline/online";
import { forgetSession, getSession } from "../account/session";

const TIMEOUT_MS = 12_000;
const TRANSFER_TIMEOUT_MS = 180_000;

/** `unreachable` means no answer came, so a write may or may not have been saved. */
export class ApiError extends Error {
  constructor(status, { code, message = code, ...details }) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
    this.unreachable = status === 0;
  }
}

function queryString(query) {
  const given = Object.entries(query ?? {}).filter(
    ([, value]) => value != null && value !== "",
  );
  return given.length ? `?${new URLSearchParams(given)}` : "";
}

async function readBytes(response) {
  const { headers } = response;
  const bytes = new Uint8Array(await response.arrayBuffer());
  const promised = headers.has("Content-Encoding")
    ? 0
    : Number(headers.get("Content-Length"));
  if (bytes.length < promised) throw new Error("The answer was cut short");
  return bytes;
}

/** Android gives a body that broke off as if it were whole, so each kind is checked. */
async function readBody(response, wantsBytes) {
  if (response.status === 204) return null;
  if (response.ok && wantsBytes) return readBytes(response);
  const text = await response.text();
  const hasNoBody = text === "" && !response.headers.has("Content-Type");
  if (response.ok && hasNoBody) return null;
  // A proxy refused the upload with its own page, before our server saw it.
  if (response.status === 413 && !text.startsWith("{")) {
    return { code: "too_large" };
  }
  // Anything but our JSON is a proxy or a Wi-Fi sign-in page, not the server.
  const body = JSON.parse(text);
  if (!response.ok && !body.code) throw new Error("Not the server's answer");
  return body;
}

async function exchange(url, init, { timeoutMs, signal, wantsBytes }) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  async function ask() {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const { status, headers } = response;
    return { status, headers, body: await readBody(response, wantsBytes) };
  }
  signal?.addEventListener("abort", abort);
  try {
    // On iOS an aborted fetch or body may never settle, so the timer itself ends the wait.
    return await withTimeout(ask, timeoutMs);
  } catch (error) {
    abort();
    if (signal?.aborted) throw error;
    const code = error instanceof TimeoutError ? "timeout" : "unreachable";
    throw new ApiError(0, { code });
  } finally {
    signal?.removeEventListener("abort", abort);
  }
}

/** Resolves to `{ status, headers, body }` or throws an ApiError. `server` is for calls before sign-in. */
export async function request(method, path, options = {}) {
  const { query, body, signal, wantsBytes, server } = options;
  const session = server ? null : getSession();
  if (!server && !session) {
    throw new ApiError(401, { code: "sign_in_required" });
  }
  const isUpload = body instanceof FormData;
  const isJson = body !== undefined && !isUpload;
  const init = {
    method,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(session && { Authorization: `Bearer ${session.token}` }),
      ...(isJson && { "Content-Type": "application/json" }),
    },
  };
  const url = `${server ?? session.server}${path}${queryString(query)}`;
  const timeoutMs =
    options.timeoutMs ??
    (isUpload || wantsBytes ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS);
  // A late answer to an earlier session says nothing about this one.
  const isCurrent = () => session && session.token === getSession()?.token;

  let answer;
  try {
    answer = await exchange(url, init, { timeoutMs, signal, wantsBytes });
  } catch (error) {
    if (error.unreachable && isCurrent()) setOnline(false);
    throw error;
  }
  if (isCurrent()) setOnline(true);
  if (answer.status < 400) return answer;
  // The token is of no use now, even if the device fails to erase it.
  if (answer.status === 401 && isCurrent()) forgetSession().catch(() => {});
  throw new ApiError(answer.status, answer.body);
}

const sending = (method) => async (path, body, options) =>
  (await request(method, path, { ...options, body })).body;

function fileNameOf(headers) {
  const disposition = headers.get("Content-Disposition") ?? "";
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition)?.[1];
  return encoded
    ? decodeURIComponent(encoded)
    : /filename="([^"]+)"/i.exec(disposition)?.[1];
}

export const api = {
  get: async (path, query, options) =>
    (await request("GET", path, { ...options, query })).body,
  post: sending("POST"),
  put: sending("PUT"),
  patch: sending("PATCH"),
  delete: sending("DELETE"),

  async download(path, query, fallbackName) {
    const options = { query, wantsBytes: true };
    const { headers, body: bytes } = await request("GET", path, options);
    const name = fileNameOf(headers) ?? fallbackName;
    await saveFile({ name, mimeType: headers.get("Content-Type"), bytes });
  },
};
