const password = 'gatelight-demo';

export interface DemoLogin {
  email: string;
  password: string;
  displayName: string;
}

export const DEMO_LOGINS = {
  owner: { email: 'owner@example.com', password, displayName: 'Marta Okafor' },
  supervisor: {
    email: 'supervisor@example.com',
    password,
    displayName: 'Daniel Reyes',
  },
  volunteer: {
    email: 'volunteer@example.com',
    password,
    displayName: 'Priya Nair',
  },
  /** Owns an organization without events. */
  newOwner: {
    email: 'new-owner@example.com',
    password,
    displayName: 'Jonas Lindqvist',
  },
} satisfies Record<string, DemoLogin>;
