import { existsSync } from 'node:fs';
import { program } from 'commander';
import pino from 'pino';
import { z } from 'zod';
import {
  accountEmailSchema,
  newPasswordSchema,
} from '../../domain/schemas/account';
import { nameSchema } from '../../domain/schemas/common';
import { resetPassword } from '../accounts/accounts';
import {
  createApiKey,
  createOwnerAccount,
  getOwnedOrganizationId,
  revokeApiKeys,
} from '../accounts/organizations';
import { listDiagnosticReports } from '../anonymous-data/diagnostic-reports';
import { listGateLocations } from '../anonymous-data/gate-locations';
import { readDatabasePath } from '../config';
import { createContext, type ServerContext } from '../context';
import { openDatabase } from '../database/open-database';
import {
  OperatorError,
  parseOperatorInput,
  reportFatalError,
} from '../operator-error';
import { copyDatabase, restoreDatabase } from './backups';
import { readPassword } from './read-password';

const credentialsSchema = z.object({
  email: accountEmailSchema,
  password: newPasswordSchema,
});
const newOwnerSchema = credentialsSchema.extend({
  name: nameSchema,
  organization: nameSchema,
});
const ownerEmailSchema = z.object({ ownerEmail: accountEmailSchema });

const databasePath = readDatabasePath(process.env);

function openContext({ shouldCreateDatabase = false } = {}): ServerContext {
  if (!shouldCreateDatabase && !existsSync(databasePath)) {
    throw new OperatorError(`DATABASE_PATH ${databasePath} does not exist`);
  }
  const database = openDatabase(databasePath);
  process.on('exit', () => database.close());
  // No admin command logs or builds a ticket URL.
  return createContext({
    database,
    logger: pino({ enabled: false }),
    publicUrl: '',
  });
}

function openOrganization(options: object) {
  const { ownerEmail } = parseOperatorInput(ownerEmailSchema, options);
  const context = openContext();
  return {
    context,
    orgId: getOwnedOrganizationId(context.database, ownerEmail),
  };
}

function printJsonLines(values: readonly object[]): void {
  values.forEach(value => console.log(JSON.stringify(value)));
}

program
  .name('npm run admin --')
  .description('Administers the Gatelight database at DATABASE_PATH.');

program
  .command('create-owner')
  .description(
    'create an organization and its owner; reads the password from stdin',
  )
  .requiredOption('--email <email>', "the owner's email address")
  .requiredOption('--name <name>', "the owner's display name")
  .requiredOption('--organization <name>', "the organization's name")
  .action(async options => {
    const { email, password, name, organization } = parseOperatorInput(
      newOwnerSchema,
      { ...options, password: await readPassword() },
    );
    await createOwnerAccount(openContext({ shouldCreateDatabase: true }), {
      email,
      password,
      displayName: name,
      organizationName: organization,
    });
    console.log(`Created ${organization} with the owner ${email}`);
  });

program
  .command('reset-password')
  .description("set a password from stdin and revoke the user's tokens")
  .requiredOption('--email <email>', "the user's email address")
  .action(async options => {
    const credentials = parseOperatorInput(credentialsSchema, {
      ...options,
      password: await readPassword(),
    });
    await resetPassword(openContext(), credentials);
    console.log(`Reset the password of ${credentials.email}`);
  });

program
  .command('create-api-key')
  .description("print a new sales API key for the owner's organization")
  .requiredOption('--owner-email <email>', "the owner's email address")
  .action(options => {
    const { context, orgId } = openOrganization(options);
    console.log(createApiKey(context, orgId));
  });

program
  .command('revoke-api-keys')
  .description("revoke every sales API key of the owner's organization")
  .requiredOption('--owner-email <email>', "the owner's email address")
  .action(options => {
    const { context, orgId } = openOrganization(options);
    console.log(`Revoked API keys: ${revokeApiKeys(context.database, orgId)}`);
  });

program
  .command('backup')
  .description('write a consistent copy, also while the server runs')
  .requiredOption('--output <file>', 'a file that does not exist yet')
  .action(({ output }) => {
    copyDatabase(databasePath, output);
    console.log(`Wrote ${output}`);
  });

program
  .command('restore')
  .description('replace the database with a backup, with the server stopped')
  .requiredOption('--input <file>', 'the backup')
  .action(({ input }) => {
    const archivePath = restoreDatabase(databasePath, input);
    console.log(
      `Restored ${input} and revoked its tokens, API keys and invites`,
    );
    if (archivePath) {
      console.log(`The replaced database is ${archivePath}`);
    }
  });

program
  .command('print-diagnostics')
  .description('print the crash and latency reports, one JSON object a line')
  .action(() => printJsonLines(listDiagnosticReports(openContext())));

program
  .command('print-gate-locations')
  .description('print the gate locations, one JSON object a line')
  .action(() => printJsonLines(listGateLocations(openContext())));

program.parseAsync().catch(reportFatalError);
