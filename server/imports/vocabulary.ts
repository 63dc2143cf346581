import removeAccents from 'remove-accents';
import type { ImportField } from '../../domain/schemas/import';

const FILLER_WORDS = new Set(
  'of the your s de del la du des der di da do van'.split(' '),
);
const NUMBER_WORDS = new Set('n no nr num nro numero nummer'.split(' '));

/** Maps spellings of a term, such as `Order #` and `order_no`, to one key. */
export function normalizeTerm(term: string): string {
  return removeAccents(term.normalize('NFKC').toLowerCase())
    .replaceAll('#', ' number ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(word => !FILLER_WORDS.has(word))
    .map(word => (NUMBER_WORDS.has(word) ? 'number' : word))
    .join('');
}

function parseTerms(commaSeparatedTerms: string): string[] {
  return commaSeparatedTerms.split(',').map(normalizeTerm);
}

/**
 * Headers in English, Spanish, German, French, Italian, Portuguese and Dutch.
 * When a file has several for one field, the earlier term is preferred.
 */
export const HEADER_TERMS_BY_FIELD: Record<ImportField, string[]> = {
  name: parseTerms(`
    full name, name, names, first and last name, first & last name,
    name and surname, name on ticket, display name, nombre completo,
    nombre y apellidos, nombre y apellido, nombres y apellidos,
    apellidos y nombre, nombre, nombres, vollständiger name, vor- und nachname,
    nom complet, nom et prénom, prénom et nom, nom, nome completo,
    nome e cognome, nome, volledige naam, naam`),
  firstName: parseTerms(`
    first name, first names, given name, given names, forename, first, fname,
    nombre de pila, vorname, prénom, primeiro nome, voornaam`),
  lastName: parseTerms(`
    last name, family name, surname, last, lname, apellidos, apellido, nachname,
    familienname, nom de famille, cognome, sobrenome, apelido, achternaam`),
  email: parseTerms(`
    email, email address, email id, mail, correo electrónico,
    dirección de correo electrónico, correo, e-mail-adresse, adresse e-mail,
    adresse mail, courriel, indirizzo email, endereço de email, e-mailadres`),
  phone: parseTerms(`
    phone, phone number, mobile, mobile phone, mobile number,
    mobile phone number, cell, cell phone, cell number, cell phone number,
    telephone, telephone number, tel, tel number, contact number, home phone,
    work phone, móvil, teléfono móvil, celular, teléfono, número de teléfono,
    handy, handynummer, mobil, mobilnummer, telefon, telefonnummer, portable,
    numéro de téléphone, cellulare, telemóvel, telefone, mobiel, telefoon,
    telefoonnummer`),
  ticketType: parseTerms(`
    ticket type, ticket type name, type of ticket, ticket name, ticket title,
    ticket class, ticket class name, ticket category, product name,
    product title, product, release title, release, admission type, pass type,
    registration type, tipo de entrada, tipo de boleto, tipo de ticket, entrada,
    boleto, producto, tickettyp, ticketart, ticketkategorie, produkt,
    type de billet, billet, tarif, produit, tipo di biglietto, biglietto,
    prodotto, tipo de bilhete, tipo de ingresso, bilhete, ingresso, ticketsoort,
    nombre del ticket, nom du ticket, ticketnaam, ticket, ticket description,
    ticket tier, item name, item, type, category, tipo, categoría, kategorie,
    catégorie`),
  orderRef: parseTerms(`
    order ref, order reference, order code, order number, order id, order,
    booking reference, booking ref, booking code, booking number, booking id,
    registration reference, confirmation number, confirmation code,
    número de pedido, código de pedido, id de pedido, referencia de pedido,
    pedido, número de orden, localizador, bestellnummer, bestell-nr, bestellung,
    buchungsnummer, numéro de commande, référence de commande, commande,
    numero ordine, ordine, encomenda, ordernummer, reference, reference number,
    ref, referencia, referenz`),
  status: parseTerms(`
    status, approval status, rsvp status, rsvp, ticket state, payment status,
    estado, bestellstatus, statut, stato`),
  quantity: parseTerms(`
    quantity, qty, number of tickets, ticket count, tickets purchased, tickets,
    cantidad, número de entradas, entradas, anzahl, anzahl tickets, menge,
    quantité, nombre de billets, quantità, quantidade, aantal`),
};

/** Words for the attendee, alone or as part of a header: `Guest email`. */
export const ATTENDEE_TERMS = parseTerms(`
  attendee, participant, guest, delegate, visitor, registrant, ticket holder,
  holder, asistente, participante, invitado, teilnehmer, teilnehmer*in, gast,
  partecipante, deelnemer`);

/** Words for the buyer, alone or as part of a header: `Purchaser name`. */
export const BUYER_TERMS = parseTerms(`
  buyer, ticket buyer, purchaser, customer, comprador, cliente, käufer,
  besteller, kunde, acheteur, client, acquirente, koper`);

/** Other words that attribute a column to the buyer: `Order email`. */
export const ORDER_TERMS = parseTerms(`
  order, booking, registration, billing, invoice address, contact, pedido,
  contacto, commande`);

/** Headers of a status column in which "yes" means that the ticket is void. */
export const CANCELLATION_FLAG_TERMS = parseTerms(`
  void status, void, voided, cancelled, canceled, refunded, order cancelled,
  order canceled`);

export const AFFIRMATIVE_TERMS = parseTerms('true, yes, y, x, 1');

export const INACTIVE_STATUS_TERMS = parseTerms(`
  refunded, cancelled, canceled, voided, void, declined, not attending, expired,
  waitlist, waitlisted, invited, pending, pending approval, awaiting payment,
  reembolsado, reembolsada, cancelado, cancelada, anulado, anulada, rechazado,
  rechazada, caducado, caducada, expirado, lista de espera, pendiente,
  erstattet, storniert, abgesagt, abgelehnt, abgelaufen, warteliste, ausstehend,
  remboursé, remboursée, annulé, annulée, refusé, expiré, en attente,
  rimborsato, annullato, scaduto, in attesa, pendente, terugbetaald,
  geannuleerd, verlopen`);
