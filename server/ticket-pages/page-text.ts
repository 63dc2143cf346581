import type { Request } from 'express';

const ENGLISH_TEXT = {
  language: 'en',
  ticket: 'Your ticket',
  qrCode: 'Ticket QR code',
  instructions:
    'Show this code at the gate. A screenshot or printout works too.',
  date: 'When',
  venue: 'Where',
  order: 'Order',
  timezone: 'Local time',
  privacy: 'Keep this link to yourself: anyone who has it can use your ticket.',
  cancelledTitle: 'This ticket was cancelled',
  cancelledBody:
    'It won’t get you in. If you think this is a mistake, contact the organizer.',
  notFoundTitle: 'Ticket not found',
  notFoundBody:
    'Check that you opened the whole link, or ask the organizer to send it again.',
};

export type PageText = typeof ENGLISH_TEXT;

const SPANISH_TEXT: PageText = {
  language: 'es',
  ticket: 'Tu entrada',
  qrCode: 'Código QR de la entrada',
  instructions:
    'Muestra este código en la puerta. También sirve en captura o en papel.',
  date: 'Cuándo',
  venue: 'Dónde',
  order: 'Pedido',
  timezone: 'Hora local',
  privacy: 'No compartas este enlace: quien lo tenga puede usar tu entrada.',
  cancelledTitle: 'Esta entrada está cancelada',
  cancelledBody:
    'Ya no permite el acceso. Si crees que es un error, contacta con la organización.',
  notFoundTitle: 'Entrada no encontrada',
  notFoundBody:
    'Comprueba que el enlace esté completo o pide a la organización que lo reenvíe.',
};

export function selectPageText(request: Request): PageText {
  const language = request.acceptsLanguages('en', 'es');
  return language === 'es' ? SPANISH_TEXT : ENGLISH_TEXT;
}
