import * as core from '../../src/index.ts';

export const posted = Date.parse('2027-03-10T10:00:00Z');
export const start = posted + core.days(1);

export const player = (id, category = 'C', booked = []) => ({
  id,
  category,
  booked,
});
export const pairing = (joiner = player('ben'), host = player('ana')) => ({
  host,
  joiner,
});
export const score = (scoreHost, scoreOpp, rest = {}) => ({
  winnerId: scoreHost > scoreOpp ? 'ana' : 'ben',
  scoreHost,
  scoreOpp,
  ...rest,
});

export const raceToFive = {
  game: '9ball',
  targetKind: 'race',
  targetValue: 5,
  hallId: 'hall',
  cityId: 'athens',
  mode: 'pick',
  startAt: core.toIso(start),
};

export function refusalOf(action) {
  try {
    action();
  } catch (error) {
    if (error instanceof core.Refused) {
      return error.refusal.code;
    }
    throw error;
  }
  return null;
}

/** One match, hosted by ana, played through the pure rules with a clock of its own. */
export class Table {
  now = posted;
  notices = [];
  lateCancels = [];

  constructor(post = {}) {
    this.file = core.draftPost(
      {id: 'match', hostId: 'ana', source: 'post'},
      {...raceToFive, ...post},
      this.now,
    );
    this.do(core.publishPost);
  }

  /** Ben holds the seat. */
  static seated(post = {}) {
    return new Table(post).ask('ben').accept('ben');
  }

  static started(post = {}) {
    return Table.seated(post)
      .until(start - core.hours(2))
      .do(core.answerStillOn, 'ben', true)
      .until(start + core.minutes(30));
  }

  static logged() {
    const table = new Table();
    const game = {
      ...raceToFive,
      ...score(5, 3),
      opponentId: 'ben',
      startAt: core.toIso(posted - core.hours(3)),
    };
    table.file = core.draftLog(
      {
        id: 'match',
        hostId: 'ana',
        cityId: 'athens',
        hostCategory: 'C',
        opponentCategory: 'B',
      },
      game,
      posted,
    );
    return table.do(core.publishLog, game);
  }

  get match() {
    return this.file.match;
  }

  get result() {
    return this.file.result;
  }

  keep(turn) {
    this.file = turn;
    this.notices.push(...turn.notices);
    this.lateCancels.push(...(turn.lateCancelBy ? [turn.lateCancelBy] : []));
    return this;
  }

  do(move, ...input) {
    return this.keep(
      core.play(this.file, this.now, turn => move(turn, ...input)),
    );
  }

  refuses(move, ...input) {
    return refusalOf(() => this.do(move, ...input));
  }

  ask(playerId) {
    return this.do(core.askToJoin, playerId, `request of ${playerId}`);
  }

  accept(playerId) {
    return this.do(core.acceptRequest, 'ana', pairing(player(playerId)));
  }

  decide(outcome, rest = {}) {
    return this.do(core.decide, 'moderator', {
      outcome,
      reason: 'Because',
      version: core.caseVersion(this.file),
      ...rest,
    });
  }

  /** Runs each deadline on time, or after an outage all at the end. */
  until(at, {outage = false} = {}) {
    for (let next; (next = core.nextDeadline(this.file)) && next.at <= at;) {
      this.now = outage ? at : Math.max(this.now, next.at);
      const {changes, notices} = core.wakeAll([this.file], this.now, next.at);
      this.keep({...changes[0].turn, notices});
    }
    this.now = at;
    return this;
  }

  wait(period) {
    return this.until(this.now + period);
  }

  told(playerId) {
    return this.notices
      .filter(notice => notice.playerId === playerId)
      .map(({kind}) => kind);
  }

  request(playerId) {
    const {state, ending} = core.requestOf(this.file, playerId);
    return [state, ending];
  }

  side(playerId) {
    return core
      .sidesOf(this.file, this.now)
      .find(side => side.playerId === playerId);
  }
}
