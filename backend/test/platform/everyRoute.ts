import type {Api} from '@steka/core';
import {newProfile, testPassword} from '../support/index.ts';
import type {setScene} from './scene.ts';

// The statuses of, in this order: guest, stranger, blocked, host, joiner, suspended, moderator.
const everyone = '200 200 200 200 200 200 200';
const unlessBlocked = '200 200 404 200 200 200 200';
const signedIn = '401 200 200 200 200 200 200';
const inGoodStanding = '401 200 200 200 200 403 200';
const staffOnly = '401 403 403 403 403 403 200';
const hostOnly = '401 403 404 200 403 403 403';
const joinerOnly = '401 403 404 403 200 403 403';
/** A suspended player may answer, but not in someone else's match. */
const joinersOwn = '401 403 404 409 200 403 403';
const bothPlayers = '401 403 404 200 200 403 403';
const hostsOwn = '401 404 404 200 404 403 404';
const anyoneButHost = '401 200 404 403 200 403 200';

export type RouteCase = [name: keyof Api, statuses: string, input?: object];

/** Every route with a valid input, and what each caller gets. `blocked` is blocked by `host`. */
export function routeCases(
  scene: Awaited<ReturnType<typeof setScene>>,
): RouteCase[] {
  const {template, score, counter, version, reason, hallEntry, hallId, code} =
    scene;
  const {host, joiner, stranger, suspended} = scene.callers;
  const post = {
    ...template,
    note: 'Bring chalk',
    catMin: 'A',
    catMax: 'E',
    live: false,
  };
  const carom = {
    game: '3cushion',
    targetKind: 'custom',
    targetText: 'to 25',
    innings: 10,
    highRunHost: 2,
    highRunOpp: 2,
  };
  const file = Buffer.from(
    'name,city,lat,lng\nImported Hall,Athens,37.91,23.71\n',
  ).toString('base64');
  const password = testPassword;
  return [
    ['health', everyone],
    ['signUp', everyone, newProfile({locale: 'el'})],
    ['signIn', everyone, {email: host.email, password}],
    ['askPasswordReset', everyone, {email: host.email}],
    ['checkResetLink', everyone, {token: scene.resetToken}],
    [
      'resetPassword',
      everyone,
      {token: scene.resetToken, newPassword: password},
    ],
    ['me', signedIn],
    ['signOut', signedIn],
    ['closeWrite', signedIn, {key: 'never sent'}],
    ['registerPushToken', signedIn, {pushToken: 'made-up'}],
    [
      'editProfile',
      inGoodStanding,
      {displayName: 'Renamed', cityId: 'athens', category: 'B', locale: 'el'},
    ],
    ['changePassword', inGoodStanding, {password, newPassword: password}],
    ['myData', signedIn],
    ['deleteAccount', signedIn, {password}],
    ['sendVerification', signedIn],
    ['verifyEmail', everyone, {token: scene.verifyToken}],
    ['changeEmail', inGoodStanding, {email: 'moved@example.com', password}],
    ['cancelEmailChange', inGoodStanding],
    ['switchMail', signedIn, {group: 'plans', on: false}],
    ['answerByMail', everyone, {token: scene.answerToken, on: true}],
    ['unsubscribe', everyone, {token: scene.unsubscribeToken, all: true}],
    ['myNotices', signedIn],
    ['readNotices', '401 404 404 200 404 404 404', {upToId: scene.noticeId}],

    [
      'feed',
      everyone,
      {
        discipline: 'pool',
        game: '9ball',
        cityId: 'athens',
        hallId,
        category: 'C',
      },
    ],
    ['match', unlessBlocked, {id: scene.open}],
    ['match', '404 404 404 200 200 404 404', {id: scene.direct}],
    [
      'myMatches',
      signedIn,
      {section: 'history', discipline: 'pool', opponentId: joiner.id},
    ],
    ['myRequests', signedIn],
    ['mySummary', signedIn],
    ['postMatch', inGoodStanding, post],
    [
      'postMatch',
      '401 200 404 422 200 403 200',
      {...template, mode: 'direct', challengedId: host.id},
    ],
    ['editMatch', hostOnly, {id: scene.open, ...post}],
    ['cancelMatch', bothPlayers, {id: scene.seated}],
    ['claimMatch', anyoneButHost, {id: scene.open}],
    ['claimMatch', '401 404 404 403 200 403 404', {id: scene.direct}],
    ['askToJoin', anyoneButHost, {id: scene.unasked}],
    ['matchRequests', '401 200 404 200 200 200 200', {id: scene.pick}],
    ['acceptRequest', '401 404 404 200 403 403 404', {id: scene.requestId}],
    ['declineRequest', '401 404 404 200 403 403 404', {id: scene.requestId}],
    ['withdrawRequest', '401 404 404 403 200 403 404', {id: scene.requestId}],
    ['proposeMove', bothPlayers, {id: scene.seated, startAt: scene.newStart}],
    ['acceptMove', joinerOnly, {id: scene.moving, startAt: scene.newStart}],
    ['declineMove', bothPlayers, {id: scene.moving}],
    ['answerStillOn', joinerOnly, {id: scene.asking, on: true}],
    ['sendMessage', bothPlayers, {id: scene.seated, code: 'onMyWay'}],

    ['reportResult', bothPlayers, {id: scene.started, ...score}],
    ['reportNotPlayed', bothPlayers, {id: scene.started}],
    ['withdrawResult', hostOnly, {id: scene.reported}],
    ['confirmResult', joinerOnly, {id: scene.reported, version}],
    [
      'disputeResult',
      joinerOnly,
      {id: scene.reported, version, reason, counter},
    ],
    ['withdrawDispute', joinersOwn, {id: scene.disputed}],
    ['appealResult', joinersOwn, {id: scene.unanswered, reason}],
    ['acceptCounterScore', hostOnly, {id: scene.disputed, version}],
    [
      'logGame',
      '401 200 404 422 200 403 200',
      {
        ...carom,
        ...score,
        hallId,
        opponentId: host.id,
        startAt: scene.yesterday,
        another: true,
      },
    ],
    [
      'rateOpponent',
      bothPlayers,
      {id: scene.completed, stars: 5, tags: ['punctual'], comment: 'Thanks'},
    ],
    ['reportNoShow', bothPlayers, {id: scene.started}],
    ['withdrawNoShow', '401 403 404 200 409 403 403', {id: scene.accused}],
    [
      'contestNoShow',
      '401 403 404 409 200 403 403',
      {id: scene.accused, contestText: reason},
    ],

    ['searchPlayers', signedIn, {q: 'host'}],
    ['player', unlessBlocked, {id: host.id}],
    ['myRecord', signedIn],
    ['myRecordEntry', '401 404 404 200 200 404 404', {id: scene.completed}],
    ['myRivals', signedIn],
    ['rankings', everyone],
    ['block', '401 200 200 422 200 403 200', {id: host.id}],
    ['unblock', inGoodStanding, {id: host.id}],
    ['myBlocks', signedIn],
    ['myNews', signedIn],
    ['suggestedPlayers', signedIn, {cityId: 'athens', discipline: 'pool'}],
    ['follow', '401 200 404 422 200 403 200', {id: host.id}],
    ['unfollow', inGoodStanding, {id: host.id}],
    [
      'reportPlayer',
      '401 200 200 422 200 403 200',
      {id: host.id, ...scene.complaint},
    ],
    [
      'reportComment',
      '401 404 404 200 404 403 404',
      {comment: 'Good game', appVersion: '1.0'},
    ],
    ['mySearches', signedIn],
    [
      'saveSearch',
      inGoodStanding,
      {
        discipline: 'pool',
        games: ['9ball'],
        cityId: 'athens',
        hallId,
        catMin: 'A',
        catMax: 'E',
      },
    ],
    ['deleteSearch', hostsOwn, {id: scene.searchId}],
    ['mySlots', signedIn],
    ['createSlot', inGoodStanding, {weekday: 2, time: '20:00', template: post}],
    [
      'editSlot',
      hostsOwn,
      {id: scene.slotId, weekday: 3, time: '20:00', template: post},
    ],
    ['pauseSlot', hostsOwn, {id: scene.slotId, paused: true}],
    ['deleteSlot', hostsOwn, {id: scene.slotId}],
    ['createInvite', inGoodStanding],
    ['invite', unlessBlocked, {code}],
    ['acceptInvite', '401 200 404 422 200 403 200', {code}],

    ['cities', everyone],
    ['halls', everyone, {cityId: 'athens'}],
    ['hall', everyone, {id: hallId}],
    ['starHall', inGoodStanding, {id: hallId}],
    ['unstarHall', inGoodStanding, {id: hallId}],
    ['checkIn', inGoodStanding, {id: hallId, lat: 37.98, lng: 23.73}],
    ['undoCheckIn', inGoodStanding, {id: hallId}],
    [
      'suggestHall',
      inGoodStanding,
      {name: 'Unlisted', cityId: 'athens', address: 'Made-up Street 2'},
    ],
    [
      'suggestCorrection',
      inGoodStanding,
      {id: hallId, field: 'name', proposed: 'Newer Name'},
    ],

    ['staffQueues', staffOnly],
    ['staffCases', staffOnly],
    ['staffCase', staffOnly, {id: scene.disputed}],
    [
      'decideCase',
      staffOnly,
      {
        id: scene.disputed,
        version: scene.caseVersion,
        outcome: 'correct',
        score: counter,
        reason,
      },
    ],
    ['removeComment', staffOnly, {id: scene.rated, raterId: joiner.id, reason}],
    ['staffReports', staffOnly],
    ['closeReport', staffOnly, {id: scene.reportId, reason}],
    ['staffPlayers', staffOnly, {q: 'host'}],
    ['staffPlayer', staffOnly, {id: host.id}],
    ['staffPlayerMatches', staffOnly, {id: host.id}],
    ['staffPlayerReports', staffOnly, {id: stranger.id}],
    ['removeFakes', staffOnly, {playerIds: [joiner.id], reason}],
    ['suspendPlayer', staffOnly, {id: stranger.id, reason}],
    ['restorePlayer', staffOnly, {id: suspended.id, reason}],
    ['issueResetLink', staffOnly, {id: host.id, reason}],
    ['auditLog', staffOnly],
    ['staffHalls', staffOnly],
    ['createHall', staffOnly, hallEntry],
    ['editHall', staffOnly, {id: hallId, ...hallEntry}],
    ['hallGamesAhead', staffOnly, {id: hallId}],
    ['hallPoster', staffOnly, {id: hallId}],
    ['previewHallImport', staffOnly, {file}],
    ['importHalls', staffOnly, {file, reason}],
    ['exportHalls', staffOnly],
    ['hallSuggestions', staffOnly],
    ['acceptHallSuggestion', staffOnly, {id: scene.suggestionId, ...hallEntry}],
    ['rejectHallSuggestion', staffOnly, {id: scene.suggestionId, reason}],
    ['hallCorrections', staffOnly],
    ['applyCorrection', staffOnly, {id: scene.correctionId, ...hallEntry}],
    ['rejectCorrection', staffOnly, {id: scene.correctionId, reason}],
  ];
}
