import { Router, type Request } from 'express';
import {
  acceptInviteSchema,
  changePasswordSchema,
  loginSchema,
  refreshSchema,
} from '../../domain/schemas/account';
import { authenticateUser } from '../access/authenticate';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parse-request';
import { acceptInvite, changePassword, logIn } from './accounts';
import { refreshAccessToken, revokeLogin } from './tokens';

/** request.ip is undefined once the client has disconnected. */
function getIpAddress(request: Request): string {
  return request.ip ?? 'unknown';
}

export function createAccountRouter(context: ServerContext): Router {
  const router = Router();

  router.post('/auth/login', async (request, response) => {
    const credentials = parseInput(loginSchema, request.body);
    response.json(await logIn(context, credentials, getIpAddress(request)));
  });

  router.post('/auth/refresh', (request, response) => {
    const { refreshToken } = parseInput(refreshSchema, request.body);
    response.json({ accessToken: refreshAccessToken(context, refreshToken) });
  });

  router.post('/auth/accept-invite', async (request, response) => {
    const invite = parseInput(acceptInviteSchema, request.body);
    response.json(await acceptInvite(context, invite, getIpAddress(request)));
  });

  router.post('/auth/change-password', async (request, response) => {
    const caller = authenticateUser(context, request);
    const passwords = parseInput(changePasswordSchema, request.body);
    await changePassword(context, caller, passwords, getIpAddress(request));
    response.status(204).end();
  });

  router.post('/auth/logout', (request, response) => {
    revokeLogin(context, authenticateUser(context, request));
    response.status(204).end();
  });

  return router;
}
