import { createContext, useContext, type Context } from 'react';
import type { PlatformAdapters } from '../platform/adapters';
import type { AccountServices } from '../services/auth/account-services';
import type { AuthService } from '../services/auth/auth-service';
import type { EventServices } from '../services/check-in/open-event';

export const AdaptersContext = createContext<PlatformAdapters | null>(null);
export const AuthServiceContext = createContext<AuthService | null>(null);
export const AccountServicesContext = createContext<AccountServices | null>(
  null,
);
export const EventServicesContext = createContext<EventServices | null>(null);

function useRequiredContext<Value>(
  context: Context<Value | null>,
  name: string,
): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error(`${name} has no provider above this component`);
  }
  return value;
}

export function useAdapters(): PlatformAdapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useAuthService(): AuthService {
  return useRequiredContext(AuthServiceContext, 'AuthServiceContext');
}

export function useAccountServices(): AccountServices {
  return useRequiredContext(AccountServicesContext, 'AccountServicesContext');
}

export function useEventServices(): EventServices {
  return useRequiredContext(EventServicesContext, 'EventServicesContext');
}
