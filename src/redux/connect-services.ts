import type { AccountServices } from '../services/auth/account-services';
import type { AuthService } from '../services/auth/auth-service';
import { signedIn, signedOut } from './actions';
import { serverQueries } from './server-queries';
import {
  eventListLoaded,
  eventRemoved,
  selectEventSummary,
} from './slices/account-slice';
import { conflictReported, revocationReported } from './slices/notices-slice';
import { syncStatusChanged } from './slices/sync-slice';
import type { AppStore } from './store';

function removeEvent({ dispatch, getState }: AppStore, eventId: string) {
  const event = selectEventSummary(getState(), eventId);
  // An owner loses an event only by deleting it, which needs no notice.
  if (event && event.role !== 'owner') {
    dispatch(revocationReported(event.name));
  }
  dispatch(eventRemoved(eventId));
}

function connectAccount(store: AppStore, services: AccountServices) {
  const { dispatch } = store;
  const { serverUrl, user, syncEngine, conflictNotifier } = services;
  dispatch(signedIn({ serverUrl, user }));
  dispatch(syncStatusChanged(syncEngine.getStatus()));
  syncEngine
    .on('statusChanged', status => dispatch(syncStatusChanged(status)))
    .on('eventListLoaded', eventList => dispatch(eventListLoaded(eventList)))
    .on('accessRevoked', eventId => removeEvent(store, eventId));
  conflictNotifier.on('noticeCreated', conflict =>
    dispatch(conflictReported(conflict)),
  );
}

/** Turns the services' events into actions. Services never import the store. */
export function connectServices(store: AppStore, authService: AuthService) {
  authService.on('signedIn', services => connectAccount(store, services));
  authService.on('signedOut', reason => {
    store.dispatch(serverQueries.util.resetApiState());
    store.dispatch(signedOut(reason));
  });
}
