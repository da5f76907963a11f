import {hours} from '@steka/core';
import {
  button,
  expect,
  radio,
  sampleHallId,
  tab,
  text,
} from './support/index.ts';
import {caromTo30} from '../backend/test/support/games.ts';
import {box, figure, test} from './support/matches.ts';

test('acceptance check 6: result confirmation, in 4 taps and 2', async ({
  open,
  anna,
  babis,
  started,
  completed,
}) => {
  await completed();
  await started();
  const [hers, his] = [await open(anna, '/profile'), await open(babis)];
  await expect(figure(hers, 'Win streak: 1')).toBeVisible();

  await tab(hers, 'Matches').tap();
  await button(hers, 'Report result').tap();
  await radio(hers, 'I won').tap();
  await expect(box(hers, 'Your score')).toHaveValue('5');
  await box(hers, 'Their score').fill('3');
  await button(hers, 'Send result').tap();

  await tab(his, 'Matches').tap();
  await expect(text(his, 'Confirms by itself: Thursday')).toBeVisible();
  await button(his, 'Confirm').tap();
  await expect(text(his, 'How was the game with Anna?')).toBeVisible();

  await button(his, 'Not now').tap();
  await tab(his, 'History').tap();
  await expect(button(his, /Race to 5.*Lost.*You 3.*Anna 5/)).toHaveCount(2);
  await tab(hers, 'History').tap();
  await expect(button(hers, /Race to 5.*Won.*You 5.*Babis 3/)).toHaveCount(2);
  await tab(hers, 'Profile').tap();
  await expect(figure(hers, 'Win streak: 2')).toBeVisible();
  await tab(his, 'Profile').tap();
  await expect(figure(his, 'Played: 2')).toBeVisible();
  await expect(text(his, /Win streak|^Wins|Win rate/)).toHaveCount(0);
});

test('acceptance check 7: invalid score', async ({open, anna, started}) => {
  const id = await started({targetValue: 7});
  const page = await open(anna, `/match/${id}/result`);
  await box(page, 'Your score').fill('6');
  await box(page, 'Their score').fill('4');
  await expect(text(page, 'Winner must reach 7')).toBeVisible();
  await expect(button(page, 'Send result')).toBeDisabled();

  await button(page, '+1 Your score').tap();
  await expect(button(page, 'Send result')).toBeEnabled();
});

test('a carom draw with innings gives both players an average', async ({
  open,
  anna,
  babis,
  started,
}) => {
  const earlier = await started(caromTo30);
  await anna.call('reportResult', {
    id: earlier,
    winnerId: anna.id,
    scoreHost: 30,
    scoreOpp: 20,
    innings: 24,
  });
  await babis.call('confirmResult', {id: earlier, version: 1});
  const id = await started(caromTo30);
  const page = await open(babis, `/match/${id}`);
  await button(page, 'Report result').tap();
  await radio(page, 'Draw').tap();
  await box(page, 'Innings').fill('26');
  await expect(figure(page, 'Your average: 1.153')).toBeVisible();
  await box(page, 'Your high run').fill('1');
  await expect(
    text(page, '26 innings of at most 1 cannot make 30'),
  ).toBeVisible();
  await box(page, 'Your high run').fill('6');
  await button(page, 'Send result').tap();
  await expect(text(page, 'Waiting for Anna to confirm.')).toBeVisible();

  await anna.call('confirmResult', {id, version: 1});
  await expect(text(page, /^Draw$/)).toBeVisible();
  await expect(figure(page, 'You 30, Avg 1.153, Run 6')).toBeVisible();
  await expect(figure(page, 'Anna 30, Avg 1.153')).toBeVisible();
  await page.goto('/profile');
  await expect(figure(page, 'Draws: 1')).toBeVisible();
  await expect(figure(page, 'General average: 1.000, All time')).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'Average, match by match: 0.833; 1.153'}),
  ).toBeVisible();
  await tab(page, 'Matches').tap();
  await tab(page, 'History').tap();
  await expect(button(page, /Draw.*You 30.*Anna 30/)).toBeVisible();
});

test('with a custom target, a winner with the lower score is asked about', async ({
  open,
  anna,
  started,
}) => {
  const id = await started({
    targetKind: 'custom',
    targetValue: null,
    targetText: 'Handicap 4-7',
  });
  const page = await open(anna, `/match/${id}/result`);
  await box(page, 'Your score').fill('4');
  await box(page, 'Their score').fill('6');
  await radio(page, 'I won').tap();
  await button(page, 'Send result').tap();
  await button(page, 'Yes, send it').tap();
  await expect(text(page, 'Result sent')).toBeVisible();
  expect((await anna.call('match', {id})).result).toMatchObject({
    winnerId: anna.id,
    scoreHost: 4,
    scoreOpp: 6,
  });
});

test('the reporter corrects and withdraws, and silence confirms', async ({
  open,
  advance,
  anna,
  babis,
  reported,
}) => {
  const id = await reported();
  const page = await open(anna, `/match/${id}`);
  const his = await open(babis, '/matches');
  await expect(figure(his, 'You 3')).toBeVisible();
  await button(page, 'Correct').tap();
  await button(page, '+1 Their score').tap();
  await button(page, 'Send result').tap();
  await expect(figure(page, 'Babis 4')).toBeVisible();
  await expect(text(his, 'Anna corrected the result.')).toBeVisible();
  await expect(figure(his, 'You 4')).toBeVisible();

  await button(his, 'Dispute').tap();
  await button(page, 'Withdraw').tap();
  await page.getByRole('dialog').getByRole('button', {name: 'Withdraw'}).tap();
  await expect(button(page, 'Report result')).toBeVisible();
  await expect(
    text(his, 'Result withdrawn. Nothing can be sent now.'),
  ).toBeVisible();
  await expect(button(his, 'Send dispute')).toBeDisabled();
  await button(his, 'Back').tap();
  await expect(text(his, 'Anna withdrew the result.')).toBeVisible();

  await babis.call('reportResult', {
    id,
    winnerId: babis.id,
    scoreHost: 4,
    scoreOpp: 5,
  });
  await advance(hours(72));
  await expect(page.getByRole('listitem')).toHaveText([
    /^PostedYou/,
    /^Seat claimedBabis/,
    /^Result reportedYou/,
    /^Result correctedYou/,
    /^Result withdrawnYou/,
    /^Result reportedBabis/,
    /^Confirmed automatically/,
  ]);
});

test('a player who is reporting sees the opponent’s report arrive, and the same score confirms it', async ({
  open,
  anna,
  babis,
  started,
}) => {
  const id = await started();
  const page = await open(babis, `/match/${id}/result`);
  await radio(page, 'They won').tap();
  await anna.call('reportResult', {
    id,
    winnerId: anna.id,
    scoreHost: 5,
    scoreOpp: 1,
  });
  await expect(text(page, 'Anna has reported too.')).toBeVisible();
  await expect(figure(page, 'You 1')).toBeVisible();
  await button(page, '+1 Your score').tap();
  await button(page, 'Send result').tap();
  await expect(text(page, 'How was the game with Anna?')).toBeVisible();
});

test('a dispute is settled by the players', async ({
  open,
  anna,
  babis,
  reported,
}) => {
  await reported();
  const his = await open(babis, '/matches');
  await button(his, 'Dispute').tap();
  await box(his, 'What is wrong?').fill('I took four frames');
  await his.getByRole('switch', {name: 'Give the right score'}).tap();
  await button(his, 'Send dispute').tap();
  await expect(text(his, 'That is the score that was reported')).toBeVisible();
  await button(his, '+1 Your score').tap();
  await button(his, 'Send dispute').tap();
  await expect(text(his, 'Dispute sent')).toBeVisible();

  const hers = await open(anna, '/matches');
  await expect(text(hers, 'Babis disputes your result.')).toBeVisible();
  await button(hers, 'Accept their score').tap();
  await expect(text(hers, 'How was the game with Babis?')).toBeVisible();
  await tab(his, 'History').tap();
  await expect(button(his, /Lost.*You 4.*Anna 5/)).toBeVisible();
});

test('a logged game counts once the opponent confirms it, offers a rematch, and can be rejected', async ({
  server,
  open,
  anna,
  babis,
}) => {
  await anna.call('follow', {id: babis.id});
  const hers = await open(anna, '/matches');
  await tab(hers, 'History').tap();
  await button(hers, 'Log a game').tap();
  await button(hers, /^Opponent:/).tap();
  await button(hers, /Babis/).tap();
  await button(hers, /^Hall:/).tap();
  await radio(hers, /^Sample Hall 1 /).tap();
  await radio(hers, '7').tap();
  await radio(hers, 'They won').tap();
  await radio(hers, '9').tap();
  await box(hers, 'Your score').fill('7');
  await button(hers, 'Send result').tap();
  await expect(text(hers, 'Waiting for Babis to confirm.')).toBeVisible();
  await button(hers, 'Back').tap();
  await expect(button(hers, /Waiting.*You 7.*Babis 9/)).toBeVisible();

  const his = await open(babis, '/matches');
  await expect(text(his, 'Anna logged this game.')).toBeVisible();
  await button(his, 'Confirm').tap();
  await expect(button(hers, /Lost.*You 7.*Babis 9/)).toBeVisible();

  await button(hers, 'Rematch').tap();
  await button(hers, 'Send challenge').tap();
  await expect(text(hers, 'Challenge sent')).toBeVisible();
  await expect
    .poll(async () => (await babis.call('myRequests')).challenges)
    .toMatchObject([{game: '8ball', targetValue: 9, hostId: anna.id}]);

  const invented = await babis.call('logGame', {
    game: '9ball',
    targetKind: 'race',
    targetValue: 3,
    hallId: sampleHallId,
    startAt: server.in(-hours(1)),
    opponentId: anna.id,
    winnerId: babis.id,
    scoreHost: 3,
    scoreOpp: 0,
  });
  await hers.goto(`/match/${invented.id}`);
  await button(hers, 'This game never happened').tap();
  await button(hers, 'Remove').tap();
  await expect(
    text(hers, 'marked as never played, so it does not count'),
  ).toBeVisible();
});

test('"We didn’t play" is confirmed like a result and marks nobody', async ({
  open,
  advance,
  anna,
  babis,
  started,
}) => {
  const id = await started();
  const hers = await open(anna, `/match/${id}/result`);
  await button(hers, 'We didn’t play').tap();
  await expect(button(hers, 'They didn’t come')).toBeVisible();
  await button(hers, 'We called it off').tap();

  const his = await open(babis, '/matches');
  await expect(text(his, 'Anna says that you didn’t play.')).toBeVisible();
  await expect(button(his, 'They didn’t come')).toBeVisible();
  await advance(hours(24));
  await expect(button(his, 'They didn’t come')).toHaveCount(0);
  await button(his, 'Confirm').tap();
  await tab(his, 'History').tap();
  await expect(button(his, /Not played.*Against Anna/)).toBeVisible();
  await tab(his, 'Profile').tap();
  await expect(button(his, /^New No completed matches yet$/)).toBeVisible();
});

test('on a short screen, Confirm comes into sight only after the score', async ({
  open,
  babis,
  reported,
}) => {
  const page = await open(babis, `/match/${await reported()}`);
  await expect(button(page, 'Confirm')).toBeInViewport();
  await page.setViewportSize({width: 667, height: 340});
  await expect(button(page, 'Confirm')).not.toBeInViewport();
  await button(page, 'Confirm').tap({trial: true});
});
