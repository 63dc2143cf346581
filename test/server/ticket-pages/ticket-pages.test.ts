import { renderQrSvg } from '../../../server/ticket-pages/qr-image';
import { createClient, createOwner } from '../../support/account-fixtures';
import { findQrCode } from '../../support/decode-qr-picture';
import {
  buildTicketType,
  createAttendee,
  createEvent,
  updateAttendee,
} from '../../support/server-fixtures';
import { startTestServer, type TestServer } from '../../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function requestPublicPath(path: string, headers = {}) {
  return createClient(server).request('GET', path, undefined, { headers });
}

async function issueTicket(attendeeFields = {}, eventFields = {}) {
  const owner = await createOwner(server);
  const event = await createEvent(owner, eventFields);
  const ticket = await createAttendee(owner, event, attendeeFields);
  return {
    event,
    ticket,
    pagePath: new URL(ticket.ticketUrl).pathname,
    cancelTicket: () =>
      updateAttendee(owner, event, ticket, { ticketStatus: 'cancelled' }),
  };
}

describe('the ticket page', () => {
  test.each(['Ada Lovelace', 'General', 'Harbor Summit', 'Pier 36', 'A-1001'])(
    'shows %s without a login',
    async text => {
      const { pagePath } = await issueTicket({ orderRef: 'A-1001' });

      const { headers, body } = await requestPublicPath(pagePath);

      expect(headers['content-type']).toBe('text/html; charset=utf-8');
      expect(body).toContain(text);
    },
  );

  test("contains the ticket's QR code", async () => {
    const { event, ticket, pagePath } = await issueTicket();

    const { body } = await requestPublicPath(pagePath);

    expect(body).toContain(
      await renderQrSvg({ eventId: event.id, ticketCode: ticket.code! }),
    );
  });

  test("shows the dates in the event's time zone", async () => {
    const { pagePath } = await issueTicket();

    const { body } = await requestPublicPath(pagePath);

    expect(body).toMatch(/Feb 10, 2027, 9:00\sAM\s–\s6:00\sPM/);
  });

  test('omits the email address and phone number', async () => {
    const { pagePath } = await issueTicket({
      email: 'ada@example.com',
      phone: '555-0143',
    });

    const { body } = await requestPublicPath(pagePath);

    expect(body).not.toMatch(/ada@example|555-0143/);
  });

  test('escapes all user text', async () => {
    const markup = '</title><script>alert(1)</script>';
    const { pagePath } = await issueTicket(
      { name: markup, orderRef: markup },
      {
        name: markup,
        venue: markup,
        ticketTypes: [buildTicketType({ name: markup })],
      },
    );

    const { body } = await requestPublicPath(pagePath);

    expect(body).not.toContain('<script>');
    expect(body).toContain('&lt;script&gt;');
  });

  test('has a notice in place of the QR code for a cancelled ticket', async () => {
    const { pagePath, cancelTicket } = await issueTicket();
    await cancelTicket();

    const { body } = await requestPublicPath(pagePath);

    expect(body).toContain('This ticket was cancelled');
    expect(body).not.toContain('Ticket QR code');
  });

  test('is in Spanish for a browser that prefers it', async () => {
    const { pagePath } = await issueTicket();

    const { body } = await requestPublicPath(pagePath, {
      'accept-language': 'es-MX,en;q=0.5',
    });

    expect(body).toContain('Tu entrada');
  });

  test('forbids indexing, caching and sending the referrer', async () => {
    const { pagePath } = await issueTicket();

    const { headers } = await requestPublicPath(pagePath);

    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });
});

describe('an unknown code', () => {
  test('gets the not_found error in an API client', async () => {
    const { status, body } = await requestPublicPath('/tickets/unknown', {
      accept: '*/*',
    });

    expect([status, body.error.code]).toEqual([404, 'not_found']);
  });

  test('gets a page in a browser', async () => {
    const { status, body } = await requestPublicPath('/tickets/unknown', {
      accept: 'text/html,*/*;q=0.8',
    });

    expect(status).toBe(404);
    expect(body).toContain('Ticket not found');
  });
});

describe('qr.png', () => {
  async function downloadQrCode(pagePath: string) {
    const { bytes } = await requestPublicPath(`${pagePath}/qr.png`);
    return findQrCode(bytes)!;
  }

  test("encodes the ticket's payload", async () => {
    const { ticket, pagePath } = await issueTicket();

    const { data } = await downloadQrCode(pagePath);

    expect(data).toBe(ticket.qrPayload);
  });

  test('has a quiet zone of 4 modules', async () => {
    const { pagePath } = await issueTicket();

    const { location, version } = await downloadQrCode(pagePath);

    const { topLeftCorner, topRightCorner } = location;
    const moduleWidth =
      (topRightCorner.x - topLeftCorner.x) / (17 + 4 * version);
    expect(topLeftCorner.x / moduleWidth).toBeCloseTo(4, 0);
  });

  test('can be embedded from another origin', async () => {
    const { pagePath } = await issueTicket();

    const { headers } = await requestPublicPath(`${pagePath}/qr.png`);

    expect(headers).toMatchObject({
      'content-type': 'image/png',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  test('is not found for a cancelled ticket', async () => {
    const { pagePath, cancelTicket } = await issueTicket();
    await cancelTicket();

    const { status } = await requestPublicPath(`${pagePath}/qr.png`);

    expect(status).toBe(404);
  });
});
