/** Returns the URL of the public ticket page. */
export function getTicketUrl(publicUrl: string, ticketCode: string): string {
  return `${publicUrl}/tickets/${ticketCode}`;
}
