#!/usr/bin/env node
import { program } from 'commander';
import OperatorError from './platform/OperatorError.js';
import { readSettings } from './platform/settings.js';
import { description, version } from './platform/version.js';

// All that this process writes, the database and its backups too, is private.
process.umask(0o077);

// A reader that has gone, such as `head` or a server's logger, stops no work.
process.stdout.on('error', (error) => {
  if (error.code !== 'EPIPE') throw error;
});

/** An action that loads only its own code. */
const run =
  (file, name) =>
  async (...args) => {
    const settings = readSettings(process.env);
    const command = (await import(`./commands/${file}.js`))[name];
    await command(settings, ...args);
  };

program.name('liquor-search').description(description).version(version);

program
  .command('start')
  .description('serve the API and the app, and run the mail and refresh jobs')
  .action(run('start', 'start'));

const imports = program.command('import').description('import a data file');
imports
  .command('licenses <file-or-url>')
  .description("import the regulator's license file")
  .option('--force', 'accept a file that was refused for changing too much')
  .action(run('imports', 'licenses'));
imports
  .command('violations <file>')
  .description('import public cases: permit number, date, category, outcome')
  .action(run('imports', 'violations'));
imports
  .command('addresses <file>')
  .description('import address points, and place the businesses again')
  .action(run('imports', 'addresses'));
imports
  .command('streets <path...>')
  .description(
    "import the Census Bureau's ADDRFEAT and ROADS zips, or folders of them, and place the businesses again",
  )
  .action(run('imports', 'streets'));
imports
  .command('aliases <file>')
  .description('import other names: Name, with Permit Number or Holder ID')
  .action(run('imports', 'aliases'));

const reviewer = program.command('reviewer').description('manage reviewers');
reviewer
  .command('add <email>')
  .description('add a reviewer, or set the role and counties of one')
  .option(
    '--supervisor',
    'sees all, decides claims, and reads the audit record',
  )
  .option(
    '--counties <names>',
    'sees only these, as in Travis,Hays',
    (names, earlier) => (earlier === undefined ? names : `${earlier},${names}`),
  )
  .action(run('reviewers', 'add'));
reviewer
  .command('remove <email>')
  .description('take the role away')
  .action(run('reviewers', 'remove'));
reviewer
  .command('reset <email>')
  .description('forget a second factor, as after a lost phone')
  .action(run('reviewers', 'reset'));
reviewer
  .command('list')
  .description('list the reviewers')
  .action(run('reviewers', 'list'));

const token = program
  .command('token')
  .description("manage bearer tokens for the agency's other systems");
token
  .command('add <name>')
  .description('make a token, and print it this once')
  .option('--write', 'let it change reports too')
  .action(run('tokens', 'add'));
token
  .command('remove <name>')
  .description('end a token')
  .action(run('tokens', 'remove'));
token
  .command('list')
  .description('list the tokens')
  .action(run('tokens', 'list'));

program
  .command('purge')
  .description('erase closed reports that are not on hold')
  .requiredOption('--before <date>', 'those closed before this day')
  .option('--dry-run', 'only count them')
  .action(run('purge', 'purge'));

program
  .command('check')
  .description('list what stands between this installation and service')
  .option('--mail-to <email>', 'send a test e-mail there')
  .action(run('check', 'check'));

program
  .command('backup <file>')
  .description('write a consistent copy of the embedded database')
  .action(run('backup', 'backup'));

program
  .command('restore [file]')
  .description('load a backup into an empty database, and end every sign-in')
  .option('--finish', 'after pg_restore: do all of that but the loading')
  .action(run('restore', 'restore'));

program
  .command('key')
  .description('manage the key that the stored reports are encrypted under')
  .command('save <file>')
  .description('write a copy, to be kept apart from the backups')
  .action(run('key', 'save'));

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exitCode = 1;
}
