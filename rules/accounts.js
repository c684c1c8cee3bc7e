import { z } from "zod";
import { email } from "./fields.js";
import { LIMITS } from "./limits.js";

const ROLES = ["owner", "staff"];

const password = z.string().min(1).max(LIMITS.passwordMax);
const newPassword = password.min(LIMITS.passwordMin);

export const signInSchema = z.object({ email, password });

export const signUpSchema = z.object({
  email,
  password: newPassword,
  token: z.string().max(LIMITS.code).optional(),
});

export const passwordChangeSchema = z.object({
  current: password,
  next: newPassword,
});

export const forgottenPasswordSchema = z.object({ email });

export const passwordResetSchema = z.object({
  token: z.string().max(LIMITS.code),
  password: newPassword,
});

export const inviteSchema = z.object({
  email,
  role: z.enum(ROLES).default("staff"),
});

export const roleChangeSchema = z.object({ role: z.enum(ROLES) });
