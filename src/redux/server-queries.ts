import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ConflictPage, Dashboard } from '../../domain/schemas/dashboard';
import type { Membership } from '../../domain/schemas/team';
import type { AccountServices } from '../services/auth/account-services';
import type { AuthService } from '../services/auth/auth-service';
import { getFailureCode, type FailureCode } from './failure-code';

export interface RefreshedDashboard extends Dashboard {
  refreshedAt: string;
}

type ServiceRequest = (services: AccountServices) => Promise<unknown>;

const runServiceRequest: BaseQueryFn<
  ServiceRequest,
  unknown,
  FailureCode
> = async (sendRequest, { extra }) => {
  const services = (extra as AuthService).getAccountServices();
  try {
    return services
      ? { data: await sendRequest(services) }
      : { error: 'invalid_token' };
  } catch (error) {
    return { error: getFailureCode(error) };
  }
};

/** Server data that is loaded for one screen and is not part of the event cache. */
export const serverQueries = createApi({
  reducerPath: 'serverQueries',
  baseQuery: runServiceRequest,
  keepUnusedDataFor: 0,
  endpoints: builder => ({
    getMembers: builder.query<{ members: Membership[] }, string>({
      query: orgId => services => services.teamApi.getMembers(orgId),
    }),
    getDashboard: builder.query<RefreshedDashboard, string>({
      query:
        eventId =>
        async ({ eventApi, serverClock }) => ({
          ...(await eventApi.getDashboard(eventId)),
          refreshedAt: new Date(serverClock.getTimeMs()).toISOString(),
        }),
    }),
    getConflicts: builder.infiniteQuery<ConflictPage, string, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      query:
        ({ queryArg: eventId, pageParam: cursor }) =>
        services =>
          services.eventApi.getConflicts(eventId, cursor || null),
    }),
  }),
});

export const {
  useGetMembersQuery,
  useGetDashboardQuery,
  useGetConflictsInfiniteQuery,
} = serverQueries;
