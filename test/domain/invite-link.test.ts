import { formatInviteLink, parseInviteLink } from '../../domain/invite-link';

const invite = { serverUrl: 'https://example.com/gate', inviteCode: 'Ab3dE6' };

test('parses a formatted link', () => {
  expect(parseInviteLink(formatInviteLink(invite))).toEqual(invite);
});

test('finds a link inside a message', () => {
  const message = `Join our team:\n${formatInviteLink(invite)}\nSee you!`;

  expect(parseInviteLink(message)).toEqual(invite);
});

test.each([
  ['no prefix', 'Ab3dE6@https://example.com'],
  ['no code', 'GATELIGHT-INVITE:@https://example.com'],
  ['user info', 'GATELIGHT-INVITE:Ab3dE6@https://example.com@example.org'],
])('rejects a link with %s', (_, text) => {
  expect(parseInviteLink(text)).toBeNull();
});
