import express, { type Request, Router } from 'express';
import { MAX_CSV_BYTES } from '../../domain/limits';
import { importQuerySchema } from '../../domain/schemas/import';
import { authorizeEvent } from '../access/authorize';
import type { ServerContext } from '../context';
import { parseInput } from '../http/parse-request';
import { importAttendees } from './import-attendees';
import { createInvalidCsvError } from './import-errors';

/** Accepts every content type, because clients label CSV files inconsistently. */
const readRawBody = express.raw({ type: () => true, limit: MAX_CSV_BYTES });

function getFileBytes(request: Request): Buffer {
  const body: unknown = request.body ?? Buffer.alloc(0);
  if (!Buffer.isBuffer(body)) {
    throw createInvalidCsvError(
      'not_csv',
      "The body is JSON. Send the file's bytes with Content-Type: text/csv.",
    );
  }
  return body;
}

export function createImportRouter(context: ServerContext): Router {
  return Router().post(
    '/events/:eventId/attendees/import',
    (request, _response, next) => {
      authorizeEvent(context, request, 'manageAttendees');
      next();
    },
    readRawBody,
    (request, response) => {
      // Checked again, because the event can be deleted during a long upload.
      const { eventId } = authorizeEvent(context, request, 'manageAttendees');
      const query = parseInput(importQuerySchema, request.query);
      response.json(
        importAttendees(context, eventId, getFileBytes(request), query),
      );
    },
  );
}
