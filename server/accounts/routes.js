import {
  forgottenPasswordSchema,
  passwordChangeSchema,
  passwordResetSchema,
  signInSchema,
  signUpSchema,
} from "../../rules/accounts.js";
import { callThrottle, failureThrottle } from "../http/throttle.js";
import { FOR_ANY_ACCOUNT, FOR_ANYONE } from "./access.js";
import {
  canMailLinks,
  mailPasswordLink,
  redeemPasswordLink,
} from "./passwordLinks.js";
import { authenticate, changePassword } from "./passwords.js";
import { endSessions, startSession } from "./sessions.js";
import { signUp } from "./signUp.js";

export default async function accountRoutes(app) {
  const byAddress = failureThrottle(app, { max: 50 });
  const byAddressAndEmail = failureThrottle(app, {
    max: 10,
    keyOf: (request) => `${request.ip} ${request.body.email}`,
  });
  const bySession = failureThrottle(app, {
    max: 10,
    keyOf: (request) => request.caller.tokenHash,
  });
  const throttled = (request, attempt) =>
    byAddress(request, () => byAddressAndEmail(request, attempt));

  app.post(
    "/auth/sign-up",
    { config: FOR_ANYONE, schema: { body: signUpSchema } },
    async (request, reply) => {
      const userId = await throttled(request, () => signUp(app, request.body));
      return reply.code(201).send(await startSession(app.db, userId));
    },
  );

  app.post(
    "/auth/sign-in",
    { config: FOR_ANYONE, schema: { body: signInSchema } },
    async (request) => {
      const user = await throttled(request, () =>
        authenticate(app.db, request.body),
      );
      return startSession(app.db, user.id);
    },
  );

  // Addresses are looked up on a timer, so no request takes longer for one that has an account.
  const askedFor = new Set();
  app.jobs.add("passwordLinks", {
    everyMs: 2000,
    async work() {
      for (const email of askedFor) {
        askedFor.delete(email);
        await mailPasswordLink(app, email);
      }
    },
  });

  app.post(
    "/auth/forgot-password",
    {
      config: FOR_ANYONE,
      schema: { body: forgottenPasswordSchema },
      preHandler: callThrottle(app, { max: 10 }),
    },
    async ({ body }) => {
      const canMail = await canMailLinks(app);
      if (canMail) askedFor.add(body.email);
      return { canMail };
    },
  );

  app.post(
    "/auth/reset-password",
    { config: FOR_ANYONE, schema: { body: passwordResetSchema } },
    async (request) => {
      const userId = await byAddress(request, () =>
        redeemPasswordLink(app, request.body),
      );
      return startSession(app.db, userId);
    },
  );

  app.post(
    "/auth/sign-out",
    { config: FOR_ANY_ACCOUNT },
    async ({ caller }, reply) => {
      await endSessions(app, (sessions) =>
        sessions.where("tokenHash", "=", caller.tokenHash),
      );
      return reply.code(204).send();
    },
  );

  app.get("/auth/me", { config: FOR_ANY_ACCOUNT }, ({ caller }) => {
    const { userId, email, role, property } = caller;
    return { userId, email, role, property };
  });

  app.post(
    "/auth/password",
    { config: FOR_ANY_ACCOUNT, schema: { body: passwordChangeSchema } },
    async (request, reply) => {
      await bySession(request, () =>
        changePassword(app, request.caller, request.body),
      );
      return reply.code(204).send();
    },
  );
}
