import { createAction } from '@reduxjs/toolkit';
import type { Account } from '../services/auth/account-services';
import type { SignOutReason } from '../services/auth/auth-service';

export const signedIn = createAction<Account>('auth/signedIn');

/** Every slice except settings resets on this action. */
export const signedOut = createAction<SignOutReason>('auth/signedOut');
