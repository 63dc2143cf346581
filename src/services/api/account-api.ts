import type { ChangePasswordRequest } from '../../../domain/schemas/account';
import type { SendRequest } from './authorized-client';

export function createAccountApi(sendRequest: SendRequest) {
  return {
    changePassword: (data: ChangePasswordRequest) =>
      sendRequest<void>({ method: 'post', url: '/auth/change-password', data }),

    revokeLogin: () =>
      sendRequest<void>({ method: 'post', url: '/auth/logout' }),
  };
}
