import { z } from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { emailSchema, nameSchema } from './common';
import type { Membership } from './team';

export const accountEmailSchema = emailSchema.transform(email =>
  email.toLowerCase(),
);

const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH)
  .max(MAX_PASSWORD_LENGTH);

const secretSchema = z.string().trim().min(1).max(200);

export const loginSchema = z.object({
  email: accountEmailSchema,
  password: currentPasswordSchema,
});

export const refreshSchema = z.object({ refreshToken: secretSchema });

export const acceptInviteSchema = z.object({
  inviteCode: secretSchema,
  displayName: nameSchema,
  password: newPasswordSchema,
});

export const changePasswordSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});

export type LoginRequest = z.infer<typeof loginSchema>;
export type AcceptInviteRequest = z.infer<typeof acceptInviteSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordSchema>;

export interface User {
  id: string;
  email: string;
  displayName: string;
  createdAt: string;
}

export interface AuthTokens {
  accessToken: string;
  refreshToken: string;
}

export interface LoginResponse extends AuthTokens {
  user: User;
  /** Active memberships only. */
  memberships: Membership[];
}
