import {hours} from '@steka/core';
import {button, expect, radio, tab, text} from './support/index.ts';
import {box, test} from './support/matches.ts';

test('acceptance check 8: verified mark', async ({
  open,
  babis,
  completed,
  reported,
}) => {
  for (let played = 0; played < 4; played++) {
    await completed();
  }
  await reported();
  const page = await open(babis, '/profile');
  const mark = page.getByRole('img', {name: 'Verified'});
  await button(page, /^100% 4 matches, 1 opponent/).tap();
  await expect(
    text(page, '1 more completed match to the verified mark.'),
  ).toBeVisible();
  await expect(button(page, /^Completed .* Sample Hall 1$/)).toHaveCount(4);
  await button(page, 'Back').tap();
  await expect(text(page, /^Rookie$/)).toBeVisible();
  await expect(mark).toHaveCount(0);

  await tab(page, 'Matches').tap();
  await button(page, 'Confirm').tap();
  await button(page, 'Not now').tap();
  await tab(page, 'Profile').tap();
  await expect(mark).toBeVisible();
  await expect(text(page, /^Amateur$/)).toBeVisible();
});

test('both players rate: tags show at once, the comment only after both', async ({
  open,
  anna,
  babis,
  completed,
}) => {
  const id = await completed();
  const hers = await open(anna, `/match/${id}`);
  await button(hers, 'Rate opponent').tap();
  await button(hers, 'Send').tap();
  await expect(text(hers, 'Choose from 1 to 5 stars')).toBeVisible();
  await radio(hers, '5 stars').tap();
  await hers.getByRole('checkbox', {name: 'Punctual'}).tap();
  await box(hers, 'Comment (optional)').fill('ti malakas');
  await button(hers, 'Send').tap();
  await expect(text(hers, 'Please rephrase')).toBeVisible();
  await box(hers, 'Comment (optional)').fill('A lovely safety game');
  await button(hers, 'Send').tap();
  await expect(text(hers, '5 stars · Punctual')).toBeVisible();

  const his = await open(babis, '/profile');
  await expect(text(his, 'Punctual 1')).toBeVisible();
  await expect(text(his, 'A lovely safety game')).toHaveCount(0);
  await tab(his, 'Matches').tap();
  await tab(his, 'History').tap();
  await button(his, 'Rate opponent').tap();
  await radio(his, '4 stars').tap();
  await button(his, 'Send').tap();
  await expect(button(his, /Lost/)).toBeVisible();
  await expect(button(his, 'Rate opponent')).toHaveCount(0);
  await tab(his, 'Profile').tap();
  await expect(text(his, 'A lovely safety game')).toBeVisible();
});

test('a no-show is withdrawn; another is contested, and does not count meanwhile', async ({
  open,
  anna,
  babis,
  started,
}) => {
  const hasty = await started();
  await anna.call('reportNoShow', {id: hasty});
  const hers = await open(anna, `/match/${hasty}`);
  await button(hers, 'Withdraw report').tap();
  await button(hers, 'Withdraw').tap();
  await expect(text(hers, 'You withdrew your report.')).toBeVisible();
  await expect(text(hers, 'How did it go?')).toBeVisible();

  await hers.goto(`/match/${await started()}`);
  await button(hers, 'We didn’t play').tap();
  await button(hers, 'They didn’t come').tap();
  await expect(button(hers, 'Withdraw report')).toBeVisible();

  const his = await open(babis, '/matches');
  await expect(text(his, 'Anna says that you didn’t come.')).toBeVisible();
  await button(his, 'Contest').tap();
  await box(his, 'What happened?').fill('I waited at table 4');
  await button(his, 'Send to a moderator').tap();
  await expect(text(hers, 'Babis contested your report.')).toBeVisible();
  await expect(text(hers, 'A moderator is looking')).toBeVisible();
  await expect(text(hers, 'table 4')).toHaveCount(0);
  await tab(his, 'Profile').tap();
  await expect(button(his, /^New No completed matches yet$/)).toBeVisible();
});

test('a no-show upheld through silence is found on the record and appealed', async ({
  open,
  advance,
  anna,
  babis,
  started,
  completed,
}) => {
  await completed();
  await anna.call('reportNoShow', {id: await started()});
  await advance(hours(72));
  const page = await open(babis, '/record');
  await expect(text(page, /^50%$/)).toBeVisible();
  await expect(text(page, 'For you: 1 of 2.')).toBeVisible();
  await button(page, /^No-show Against Anna/).tap();
  await expect(text(page, 'It lowers your reliability')).toBeVisible();
  await button(page, 'Open match').tap();
  await expect(text(page, /^You didn’t come$/)).toBeVisible();
  await button(page, 'Appeal').tap();
  await box(page, 'What happened?').fill('My phone was stolen');
  await button(page, 'Send to a moderator').tap();
  await expect(
    text(page, 'The no-show counts until a moderator decides.').first(),
  ).toBeVisible();
  await expect(text(page, 'A moderator is looking')).toBeVisible();
});

test('a rival’s card shows the head-to-head, and offers Follow and Challenge', async ({
  open,
  anna,
  completed,
}) => {
  await completed();
  const page = await open(anna, '/profile');
  await button(page, 'Head-to-head').tap();
  await button(page, /Babis.*Won 1 · Lost 0/).tap();
  await expect(text(page, 'You and Babis: 1–0')).toBeVisible();
  await expect(button(page, /Won.*You 5.*Babis 3/)).toBeVisible();
  await button(page, 'Follow').tap();
  await expect(button(page, 'Unfollow')).toBeVisible();
  await button(page, 'Challenge').tap();
  await expect(button(page, /^Opponent: Babis/)).toBeVisible();
});
