import { screen, waitFor } from '@testing-library/react-native';
import { parseInviteLink } from '../../domain/invite-link';
import { createClient, createInvite } from '../support/account-fixtures';
import { openEventList } from './support/launch-app';
import { createScenario, type Scenario } from './support/scenario';
import {
  chooseOption,
  fillField,
  pressButton,
  pressControl,
} from './support/user-actions';

let scenario: Scenario;

beforeEach(async () => {
  scenario = await createScenario('volunteer');
});

async function openTeam() {
  await openEventList({ ...scenario, user: scenario.owner });
  await pressButton('Team');
}

async function fetchMembers() {
  const { owner } = scenario;
  return (await owner.request('GET', `/organizations/${owner.orgId}/members`))
    .body.members;
}

async function shareInviteCode() {
  await pressButton('Share invite');
  const [sharedText] = scenario.adapters.shareSheet.shareText.mock.lastCall;
  return parseInviteLink(sharedText)?.inviteCode;
}

function acceptInvite(inviteCode?: string) {
  return createClient(scenario.server).request('POST', '/auth/accept-invite', {
    inviteCode,
    displayName: 'Nia New',
    password: 'a long password',
  });
}

function createPendingInvite() {
  return createInvite(scenario.owner, {
    role: 'volunteer',
    eventIds: [scenario.event.id],
    inviteEmail: 'nia@example.com',
  });
}

test('the shared invite grants the chosen role, event and sessions', async () => {
  const { id, sessions } = scenario.event;
  await openTeam();
  await pressButton('Invite staff');
  await fillField('Email', 'nia@example.com');
  await pressControl('switch', 'All sessions');
  await pressControl('checkbox', 'VIP lounge');

  await pressButton('Create invite');

  const { body } = await acceptInvite(await shareInviteCode());
  expect(body.memberships).toMatchObject([
    { role: 'volunteer', eventIds: [id], sessionIds: [sessions[1].id] },
  ]);
});

test('an invite without an event gets an error at that field', async () => {
  await openTeam();
  await pressButton('Invite staff');
  await fillField('Email', 'nia@example.com');
  await pressControl('checkbox', 'Harbor Summit');

  await pressButton('Create invite');

  expect(
    await screen.findByText('Choose at least one event'),
  ).toBeOnTheScreen();
});

test('the list shows a changed assignment', async () => {
  await openTeam();
  await pressButton('Vera Volunteer');
  await chooseOption('Supervisor');
  await pressControl('switch', 'All events');

  await pressButton('Save');

  expect(await screen.findByText('Supervisor · All events')).toBeOnTheScreen();
});

test('renewing an invite replaces its code', async () => {
  const { inviteCode: previousCode } = await createPendingInvite();
  await openTeam();
  await pressButton('nia@example.com');

  await pressButton('Renew invite');

  const renewedCode = await shareInviteCode();
  expect((await acceptInvite(previousCode)).status).toBe(401);
  expect((await acceptInvite(renewedCode)).body.user.email).toBe(
    'nia@example.com',
  );
});

test('a renewed invite has the assignment that the form shows', async () => {
  await createPendingInvite();
  await openTeam();
  await pressButton('nia@example.com');
  await chooseOption('Supervisor');

  await pressButton('Renew invite');

  const { body } = await acceptInvite(await shareInviteCode());
  expect(body.memberships).toMatchObject([{ role: 'supervisor' }]);
});

test('a withdrawn invite leaves the list', async () => {
  await createPendingInvite();
  await openTeam();
  await pressButton('nia@example.com');

  await pressButton('Withdraw invite');
  await pressButton('Withdraw');

  await screen.findByText('Members');
  await waitFor(() =>
    expect(screen.queryByText('Pending invites')).not.toBeOnTheScreen(),
  );
});

test('access is revoked only after confirmation', async () => {
  const revokedMember = expect.objectContaining({ status: 'revoked' });
  await openTeam();
  await pressButton('Vera Volunteer');

  await pressButton('Revoke access');
  expect(await fetchMembers()).not.toContainEqual(revokedMember);
  await pressButton('Revoke');

  await screen.findByText('Members');
  expect(await fetchMembers()).toContainEqual(revokedMember);
});
