import escapeHtml from 'escape-html';
import moment from 'moment-timezone';
import { renderPage } from './page-layout';
import type { PageText } from './page-text';
import type { PublicTicket } from './public-ticket';
import { renderQrSvg } from './qr-image';

export async function renderTicketPage(
  ticket: PublicTicket,
  text: PageText,
): Promise<string> {
  const isActive = ticket.status === 'active';
  const title = isActive ? text.ticket : text.cancelledTitle;
  return renderPage(
    text,
    `${title} · ${ticket.eventName}`,
    `<main>
      <header>
        <p class="label">${text.ticket}</p>
        <h1 dir="auto">${escapeHtml(ticket.eventName)}</h1>
      </header>
      <section>
        ${isActive ? await renderQrCode(ticket, text) : renderCancellation(text)}
        <h2 dir="auto">${escapeHtml(ticket.attendeeName)}</h2>
        <p class="ticket-type" dir="auto">${escapeHtml(ticket.ticketTypeName)}</p>
        ${isActive ? `<p class="hint">${text.instructions}</p>` : ''}
      </section>
      ${renderDetails(ticket, text)}
    </main>
    ${isActive ? `<p class="hint screen-only">${text.privacy}</p>` : ''}`,
  );
}

export function renderNotFoundPage(text: PageText): string {
  return renderPage(
    text,
    text.notFoundTitle,
    `<main>
      <section>
        <h1>${text.notFoundTitle}</h1>
        <p class="hint">${text.notFoundBody}</p>
      </section>
    </main>`,
  );
}

async function renderQrCode(
  ticket: PublicTicket,
  text: PageText,
): Promise<string> {
  const svg = await renderQrSvg(ticket);
  return `<div class="qr-code" role="img" aria-label="${text.qrCode}">${svg}</div>`;
}

function renderCancellation(text: PageText): string {
  return `<div class="cancellation">
    <svg width="56" height="56" fill="none" stroke="currentColor" stroke-width="4" stroke-linecap="round" aria-hidden="true">
      <circle cx="28" cy="28" r="25"/><path d="M19 19l18 18M37 19L19 37"/>
    </svg>
    <h2>${text.cancelledTitle}</h2>
    <p>${text.cancelledBody}</p>
  </div>`;
}

function renderDetails(ticket: PublicTicket, text: PageText): string {
  const timezoneName = escapeHtml(ticket.timezone)
    .replaceAll('_', ' ')
    .replaceAll('/', '/<wbr>');
  const venue = escapeHtml(ticket.venue);
  return `<dl>
    <dt>${text.date}</dt>
    <dd>
      ${formatEventDates(ticket, text.language)}
      <small>${text.timezone} (${timezoneName})</small>
    </dd>
    ${venue && `<dt>${text.venue}</dt><dd>${venue}</dd>`}
    <dt>${text.order}</dt>
    <dd>${escapeHtml(ticket.orderRef)}</dd>
  </dl>`;
}

/** moment applies the zone, because Intl rejects zones that are newer than Node. */
function formatEventDates(
  { startsAt, endsAt, timezone }: PublicTicket,
  language: string,
): string {
  const getLocalTimeAsUtc = (timestamp: string) =>
    moment.tz(timestamp, timezone).utc(true).toDate();
  return new Intl.DateTimeFormat(language, {
    timeZone: 'UTC',
    weekday: 'short',
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  }).formatRange(getLocalTimeAsUtc(startsAt), getLocalTimeAsUtc(endsAt));
}
