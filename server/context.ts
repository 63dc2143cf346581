import type { Database } from 'better-sqlite3';
import type { Logger } from 'pino';
import { PasswordAttemptLimiter } from './accounts/password-attempt-limiter';
import { DEFAULT_SCRYPT_COST } from './accounts/passwords';
import { systemClock, type Clock } from './clock';
import { ChangeNotifier } from './sync/change-notifier';

/** The dependencies of every route and admin command. */
export interface ServerContext {
  database: Database;
  logger: Logger;
  /** The base of ticket URLs, without a trailing slash. */
  publicUrl: string;
  clock: Clock;
  /** The scrypt parameter N for new password hashes. */
  scryptCost: number;
  changeNotifier: ChangeNotifier;
  passwordAttemptLimiter: PasswordAttemptLimiter;
}

type ContextOptions = Pick<ServerContext, 'database' | 'logger' | 'publicUrl'> &
  Partial<Pick<ServerContext, 'clock' | 'scryptCost'>>;

export function createContext({
  clock = systemClock,
  scryptCost = DEFAULT_SCRYPT_COST,
  ...options
}: ContextOptions): ServerContext {
  return {
    ...options,
    clock,
    scryptCost,
    changeNotifier: new ChangeNotifier(),
    passwordAttemptLimiter: new PasswordAttemptLimiter(clock),
  };
}
