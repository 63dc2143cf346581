export const API_PROXY_PATH = '/api';
export const SAMPLE_TICKETS_PATH = '/sample-tickets';

export interface SampleTicket {
  label: string;
  caption: string;
  qrPayload: string;
}

/** The response of SAMPLE_TICKETS_PATH. */
export interface SampleTickets {
  /** The session in which each ticket gives the result that its label names. */
  sessionName: string;
  validTickets: SampleTicket[];
  refusedTickets: SampleTicket[];
}
