import {text} from 'node:stream/consumers';
import promptPassword from '@inquirer/password';
import {api, check, refusalMessage} from '@steka/core';
import type {Command} from 'commander';
import type * as z from 'zod';
import {addModerator, lockModerator, setRole} from '../accounts/moderators.ts';
import {hashPassword} from '../accounts/passwords.ts';
import {replacePassword} from '../accounts/reset.ts';
import {OperatorError} from '../platform/index.ts';
import {withStore} from './withStore.ts';

const fields = api.signUp.body.shape;

function valid(name: string, schema: z.ZodType<string>, input: string): string {
  const checked = check(schema, input);
  if (checked.refusals) {
    throw new OperatorError(
      `${name}: ${refusalMessage(checked.refusals[0], 'en')}.`,
    );
  }
  return checked.value;
}

async function readPasswordHash(message: string): Promise<string> {
  const typed = process.stdin.isTTY
    ? await promptPassword({message, mask: true})
    : (await text(process.stdin)).replace(/\r?\n$/, '');
  return hashPassword(valid('Password', fields.password, typed));
}

async function add(address: string, options: {name: string}): Promise<void> {
  const email = valid('Email', fields.email, address);
  const displayName = valid('Name', fields.displayName, options.name);
  await withStore(async store => {
    if (await store.transaction(tx => setRole(tx, email, 'moderator'))) {
      console.log(`${email} is now a moderator. The password is unchanged.`);
      return;
    }
    const passwordHash = await readPasswordHash('Password for the new account');
    await store.transaction(tx =>
      addModerator(tx, {email, displayName, passwordHash}),
    );
    console.log(`${email} can now sign in at /staff.`);
  });
}

async function setPassword(address: string): Promise<void> {
  const email = valid('Email', fields.email, address);
  await withStore(async store => {
    // A mistyped email is refused before the password is asked for.
    await store.transaction(tx => lockModerator(tx, email));
    const passwordHash = await readPasswordHash('New password');
    await store.transaction(async tx =>
      replacePassword(tx, await lockModerator(tx, email), passwordHash),
    );
  });
  console.log(`${email} has the new password, and is signed out everywhere.`);
}

async function remove(address: string): Promise<void> {
  const email = valid('Email', fields.email, address);
  if (
    !(await withStore(store =>
      store.transaction(tx => setRole(tx, email, 'player')),
    ))
  ) {
    throw new OperatorError(`${email} has no account.`);
  }
  console.log(`${email} is now an ordinary player.`);
}

export function addStaffCommand(program: Command): void {
  const staff = program.command('staff').description('manage moderators');
  staff
    .command('add')
    .argument('<email>')
    .option(
      '--name <name>',
      'what a new account is called in the log of staff actions',
      'Moderator',
    )
    .description(
      'make an account a moderator; a new one takes its password from a prompt or standard input',
    )
    .action(add);
  staff
    .command('password')
    .argument('<email>')
    .description('set a moderator’s password, from a prompt or standard input')
    .action(setPassword);
  staff
    .command('remove')
    .argument('<email>')
    .description('make a moderator an ordinary player')
    .action(remove);
}
