import { parseServerUrl } from './server-url';

const INVITE_LINK_PATTERN = /GATELIGHT-INVITE:([\w-]+)@(https?:\/\/\S+)/;

export interface InviteLink {
  serverUrl: string;
  inviteCode: string;
}

export function formatInviteLink({
  serverUrl,
  inviteCode,
}: InviteLink): string {
  return `GATELIGHT-INVITE:${inviteCode}@${serverUrl}`;
}

/** Finds an invite link anywhere in `text`, so that a whole message can be pasted. */
export function parseInviteLink(text: string): InviteLink | null {
  const match = INVITE_LINK_PATTERN.exec(text);
  const serverUrl = match && parseServerUrl(match[2]);
  return serverUrl ? { serverUrl, inviteCode: match[1] } : null;
}
