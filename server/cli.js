#!/usr/bin/env node
import { program } from 'commander';
import accountCommands from './commands/accounts.js';
import audit from './commands/audit.js';
import backupCommands from './commands/backups.js';
import explainFailure from './commands/explainFailure.js';
import serve from './commands/serve.js';
import version from './version.js';

program.name('tea-grower').description('The server of the Tea Grower leaf book').version(version);
for (const command of [serve, ...accountCommands, ...backupCommands, audit])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  const explanation = explainFailure(error);
  if (!explanation) throw error;
  program.error(explanation);
}
