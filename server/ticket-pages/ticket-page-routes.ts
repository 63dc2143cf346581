import { Router } from 'express';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { selectPageText } from './page-text';
import { findPublicTicket } from './public-ticket';
import { renderQrPng } from './qr-image';
import { renderNotFoundPage, renderTicketPage } from './ticket-page';

export function createTicketPageRouter({ database }: ServerContext): Router {
  const router = Router();

  router.use('/tickets', (_request, response, next) => {
    response.set('X-Robots-Tag', 'noindex, nofollow');
    next();
  });

  router.get('/tickets/:code', async (request, response) => {
    const ticket = findPublicTicket(database, request.params.code);
    const text = selectPageText(request);
    if (ticket) {
      response.send(await renderTicketPage(ticket, text));
    } else if (request.accepts('json', 'html') === 'html') {
      response.status(404).send(renderNotFoundPage(text));
    } else {
      throw new ApiError('not_found', 'No ticket has this code');
    }
  });

  router.get('/tickets/:code/qr.png', (request, response) => {
    const ticket = findPublicTicket(database, request.params.code);
    if (ticket?.status !== 'active') {
      throw new ApiError('not_found', 'No active ticket has this code');
    }
    // Webmail embeds the image from another origin.
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    response.type('png').send(renderQrPng(ticket));
  });

  return router;
}
