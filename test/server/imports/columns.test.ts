import { buildTicketType } from '../../support/server-fixtures';
import { setUpEventFactory } from './import-fixtures';

const createEmptyEvent = setUpEventFactory();

describe('header recognition', () => {
  test.each([
    [
      'a current Eventbrite report',
      'Order ID,Buyer first name,Buyer last name,Buyer email,Attendee first name,Attendee last name,Attendee email,Phone number,Event name,Ticket quantity,Ticket tier,Ticket type',
      'R1,Bo,Buyer,bo@example.com,Ana,Ruiz,ana@example.com,555,Gala,1,Early,VIP',
    ],
    [
      'an older Eventbrite report',
      'Order no.,Attendee #,First Name,Surname,Email,Order Type,Ticket Type,Home Phone,Cell Phone,Guest',
      'R1,101,Ana,Ruiz,ana@example.com,Free Order,VIP,555,,No',
    ],
    [
      'a Tito export',
      'Number,Ticket,Ticket Full Name,Ticket Email,Ticket Company Name,Ticket Phone Number,Void Status,Ticket Reference,Order Reference,Order Name,Order Email',
      '1,VIP,Ana Ruiz,ana@example.com,Acme,555,,R1-1,R1,Bo Buyer,bo@example.com',
    ],
    [
      'a Ticket Tailor export',
      'Order ID,Order cancelled,Name,Email,Mobile number,Ticket code,Ticket type,Attendee first name,Attendee last name,Attendee email',
      'R1,0,Bo Buyer,bo@example.com,555,x7Yq,VIP,Ana,Ruiz,ana@example.com',
    ],
    [
      'a Hi.Events export with custom questions',
      'ID,First Name,Last Name,Email,Status,Product ID,Product Name,Public ID,Phone,Booking ref',
      '7,Ana,Ruiz,ana@example.com,ACTIVE,3,VIP,A-77,555,R1',
    ],
    [
      'a form with remarks in its headers',
      'Name (next of kin),Your name *,E-Mail Address (required),Tel. no.,ticketType,ORDER-REF',
      'Bo Ruiz,Ana Ruiz,ana@example.com,555,VIP,R1',
    ],
    [
      'a list of guests and their buyers',
      'Buyer name,Guest,Email (buyer),Guest email,Mobile,Category,Ticket,Order',
      'Bo Buyer,Ana Ruiz,bo@example.com,ana@example.com,555,Press,VIP,R1',
    ],
    [
      'a Spanish spreadsheet',
      'Nombre;Apellidos;Correo electrónico;Teléfono;Tipo de entrada;Nº de pedido',
      'Ana;Ruiz;ana@example.com;555;VIP;R1',
    ],
    [
      'a German spreadsheet',
      'Name;Vorname;E-Mail-Adresse;Telefon;Ticketart;Bestell-Nr.',
      'Ruiz;Ana;ana@example.com;555;VIP;R1',
    ],
    [
      'a French spreadsheet',
      'Nom du participant;Prénom du participant;Courriel;Téléphone;Type de billet;N° de commande',
      'Ruiz;Ana;ana@example.com;555;VIP;R1',
    ],
    [
      'a list with a full name and a first name for a greeting',
      'Name,First name,Email,Phone,Type,Ref',
      'Ana Ruiz,Ana,ana@example.com,555,VIP,R1',
    ],
  ])('reads the attendee from %s', async (_source, headerRow, row) => {
    const { importFile, listTickets } = await createEmptyEvent();

    await importFile(`${headerRow}\n${row}`);

    expect(listTickets()).toMatchObject([
      {
        name: 'Ana Ruiz',
        email: 'ana@example.com',
        phone: '555',
        ticketType: 'VIP',
        orderRef: 'R1',
      },
    ]);
  });

  test("uses the buyer's values where the attendee's are blank", async () => {
    const { importFile, listTickets } = await createEmptyEvent();

    await importFile(
      'Ticket,Ticket Full Name,Ticket Email,Order Name,Order Email\nVIP,,,Bo Buyer,bo@example.com',
    );

    expect(listTickets()).toMatchObject([
      { name: 'Bo Buyer', email: 'bo@example.com' },
    ]);
  });

  test("does not add the buyer's last name to the attendee's first name", async () => {
    const { importFile, listNames } = await createEmptyEvent();

    await importFile(
      'Attendee first name,Attendee last name,Buyer first name,Buyer last name,Ticket\nKofi,,Bo,Buyer,VIP',
    );

    expect(listNames()).toEqual(['Kofi']);
  });

  test('returns each column with its header, a sample value and its field', async () => {
    const { importFile } = await createEmptyEvent();

    const { columns } = await importFile('Name ,Diet\nAda,\nBo,Vegan');

    expect(columns).toEqual([
      { index: 0, header: 'Name', sampleValue: 'Ada', field: 'name' },
      { index: 1, header: 'Diet', sampleValue: 'Vegan', field: null },
    ]);
  });

  test('returns the columns with the missing_name_column error', async () => {
    const { postFile } = await createEmptyEvent();

    const { body } = await postFile('Vieraat\nNimi;Lippu\nAino;VIP\nEero;VIP');

    expect(body.error.columns).toEqual([
      { index: 0, header: 'Nimi', sampleValue: 'Aino', field: null },
      { index: 1, header: 'Lippu', sampleValue: 'VIP', field: null },
    ]);
  });
});

describe('the columns parameter', () => {
  test('replaces the recognized mapping', async () => {
    const { importFile, listTickets } = await createEmptyEvent();

    await importFile(
      'Name,Email,Plus one,Lippu\nAda,a@example.com,Bo,VIP',
      '?columns=,,name,ticketType',
    );

    expect(listTickets()).toMatchObject([
      { name: 'Bo', email: null, ticketType: 'VIP' },
    ]);
  });

  test('imports the first row of a file without a header row', async () => {
    const { importFile, listNames } = await createEmptyEvent({
      ticketTypes: [buildTicketType()],
    });

    await importFile(
      'Ada,a@example.com\nBo,b@example.com',
      '?columns=name,email',
    );

    expect(listNames()).toEqual(['Ada', 'Bo']);
  });

  test('gives the same tickets when it repeats the recognized mapping', async () => {
    const { importFile } = await createEmptyEvent();
    const file =
      'Email,Attendee name,Attendee email,Product\nbo@example.com,Ana,ana@example.com,VIP';
    const { columns } = await importFile(file);

    const result = await importFile(
      file,
      `?columns=${columns.map(column => column.field).join(',')}`,
    );

    expect(result).toMatchObject({ importedCount: 0, unchangedCount: 1 });
  });

  test('refuses an unknown field', async () => {
    const { postFile } = await createEmptyEvent();

    const { status, body } = await postFile('name\nAda', '?columns=nickname');

    expect([status, body.error.code]).toEqual([400, 'invalid_request']);
  });
});
