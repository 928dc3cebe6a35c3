#!/usr/bin/env node
import { program } from 'commander';
import accountCommands from './commands/accounts.js';
import OperatorError from './commands/OperatorError.js';
import serve from './commands/serve.js';
import version from './version.js';

program.name('tea-grower').description('The server of the Tea Grower leaf book').version(version);
program.addCommand(serve);
accountCommands.forEach((command) => program.addCommand(command));

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  program.error(error.message);
}
