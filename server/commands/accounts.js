import { Command, InvalidArgumentError } from 'commander';
import { spacedCode } from '../../domain/accountForms.js';
import { MINUTE_MS } from '../../domain/calendar.js';
import describeProblem from '../../domain/describeProblem.js';
import DISTRICTS from '../../domain/districts.js';
import normalisePhone from '../../domain/phone.js';
import Problem from '../../domain/Problem.js';
import users from '../../domain/records/users.js';
import passOnAccount from '../accounts/passOnAccount.js';
import { issueResetCode } from '../accounts/passwordRoutes.js';
import { issueSetupLink } from '../accounts/setup.js';
import { dataOption, locationOf, withStore } from './dataFolder.js';
import OperatorError from './OperatorError.js';

const parsePhone = (typed) => {
  const phone = normalisePhone(typed);
  if (!phone) throw new InvalidArgumentError('Give a Sri Lankan number, such as 0771234567.');
  return phone;
};

const parseDistricts = (typed) => {
  const districts = typed.split(',').map((name) => {
    const district = DISTRICTS.find((one) => one.toLowerCase() === name.trim().toLowerCase());
    if (!district) throw new InvalidArgumentError(`Choose from ${DISTRICTS.join(', ')}.`);
    return district;
  });
  return [...new Set(districts)];
};

const parseAddress = (typed) => {
  if (!/^https?:\/\//.test(typed) || !URL.canParse(typed)) {
    throw new InvalidArgumentError('Give an address such as https://leaf.example.org.');
  }
  return typed;
};

/** A command about the account of a phone number. `work(tx, user, options)` gives what to print. */
const accountCommand = (name, description, work) =>
  new Command(name)
    .description(description)
    .argument('<phone>', 'the account’s phone number', parsePhone)
    .addOption(dataOption())
    .action(async (phone, options) => {
      const perform = async (tx) => {
        const user = await tx.findOne('users', { phone });
        if (!user) throw new OperatorError(`No account has the number ${phone}.`);
        return work(tx, user, options);
      };
      try {
        console.log(await withStore(options, (store) => store.write(perform)));
      } catch (error) {
        throw error instanceof Problem ? new OperatorError(describeProblem(error, 'en')) : error;
      }
    });

const change = async (tx, user, action, fields) => {
  const record = await tx.update('users', user.id, fields);
  tx.audit(null, `users.${action}`, record, fields);
  await passOnAccount({ tx, record });
};

const act = (tx, user, action, values = {}) =>
  change(tx, user, action, users.actions[action].apply(user, values, {}));

const addFactory = new Command('add-factory')
  .description('print a one-time link that creates a factory and its admin')
  .option('--url <address>', 'where people open the server', parseAddress, 'http://127.0.0.1:3000')
  .addOption(dataOption())
  .action(async (options) => {
    const link = await withStore(
      options,
      (store) => issueSetupLink(store, options.url),
      locationOf,
    );
    console.log(`Give this link to the factory’s admin. It works once, within a day:\n${link}`);
  });

const approveInspector = accountCommand(
  'approve-inspector',
  'approve an inspector, or change their districts',
  async (tx, user, { districts = user.districts }) => {
    if (user.role !== 'inspector') throw new OperatorError(`${user.name} is not an inspector.`);
    if (user.status === 'suspended') throw new OperatorError(`Reinstate ${user.name} first.`);
    await change(tx, user, 'approve', { status: 'active', declinedAt: null, districts });
    return `${user.name} is an inspector of ${districts.join(', ')}.`;
  },
).option('--districts <list>', 'such as "Galle,Matara" (default: their own)', parseDistricts);

const resetPassword = accountCommand(
  'reset-password',
  'print a one-time code with which someone chooses a new password',
  async (tx, user) => {
    const { code, expiresAt } = await issueResetCode(tx, user);
    const minutes = (Date.parse(expiresAt) - Date.parse(tx.now)) / MINUTE_MS;
    return `The reset code for ${user.name} is ${spacedCode(code)}. It works once, within ${minutes} minutes.`;
  },
);

const suspend = accountCommand('suspend', 'suspend an account at once', async (tx, user) => {
  await act(tx, user, 'suspend');
  const advice = user.isAdmin ? ' If the factory has no other admin, use make-admin.' : '';
  return `${user.name} is suspended.${advice}`;
});

const reinstate = accountCommand('reinstate', 'end a suspension', async (tx, user) => {
  await act(tx, user, 'reinstate');
  return `${user.name} is active.`;
});

const makeAdmin = accountCommand(
  'make-admin',
  'make an approved factory user an admin of their factory',
  async (tx, user) => {
    await act(tx, user, 'grant', { isAdmin: true });
    return `${user.name} is an admin.`;
  },
);

export default [addFactory, approveInspector, resetPassword, suspend, reinstate, makeAdmin];
