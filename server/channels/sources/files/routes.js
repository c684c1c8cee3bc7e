import multipart from "@fastify/multipart";
import { findOwned } from "../../../db/owned.js";
import { Refusal } from "../../../http/refusal.js";
import { idParams } from "../../../http/schemas.js";
import { FileProblem } from "../../readers/files/problems.js";
import { importFile } from "./importFile.js";
import { readUpload, UPLOAD_LIMITS } from "./upload.js";

const consumes = ["multipart/form-data"];

function refusalOf({ code, message, details }) {
  const isOverLimit = "limit" in details || code === "file_too_heavy";
  return new Refusal(isOverLimit ? 413 : 422, code, message, details);
}

export default async function fileRoutes(app) {
  await app.register(multipart, { limits: UPLOAD_LIMITS });
  const progressByUser = new Map();

  async function answerImport(request, channel) {
    const { property, userId } = request.caller;
    const onProgress = (progress) => progressByUser.set(userId, progress);
    try {
      const upload = await readUpload(request);
      return await importFile(app, {
        property,
        channel,
        onProgress,
        ...upload,
      });
    } catch (error) {
      throw error instanceof FileProblem ? refusalOf(error) : error;
    } finally {
      progressByUser.delete(userId);
    }
  }

  app.post(
    "/channels/:id/import",
    { schema: { params: idParams, consumes } },
    async (request) => {
      const { caller, params } = request;
      return answerImport(
        request,
        await findOwned(app.db, "channels", caller.propertyId, params.id),
      );
    },
  );

  app.post("/reservations/import", { schema: { consumes } }, (request) =>
    answerImport(request, null),
  );

  app.get(
    "/imports/progress",
    ({ caller }) =>
      progressByUser.get(caller.userId) ?? { done: 0, total: null },
  );
}
