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
    this.whole = core.draftPost(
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
    table.whole = core.draftLog(
      {
        id: 'match',
        hostId: 'ana',
        cityId: 'athens',
        hostCategory: 'C',
        opponentCategory: 'B',
        createdAt: posted,
      },
      game,
      posted,
    );
    return table.do(core.publishLog, game);
  }

  get match() {
    return this.whole.match;
  }

  get result() {
    return this.whole.result;
  }

  keep(update) {
    this.whole = update;
    this.notices.push(...update.notices);
    this.lateCancels.push(
      ...(update.lateCancelBy ? [update.lateCancelBy] : []),
    );
    return this;
  }

  do(command, ...input) {
    return this.keep(
      core.applyCommand(this.whole, this.now, update =>
        command(update, ...input),
      ),
    );
  }

  refuses(command, ...input) {
    return refusalOf(() => this.do(command, ...input));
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
      version: core.caseVersion(this.whole),
      ...rest,
    });
  }

  /** Runs each deadline on time, or after an outage all at the end. */
  until(at, {outage = false} = {}) {
    for (let next; (next = core.nextDeadline(this.whole)) && next.at <= at;) {
      this.now = outage ? at : Math.max(this.now, next.at);
      const {changes, notices} = core.wakeAll([this.whole], this.now, next.at);
      this.keep({...changes[0].update, notices});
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
    const {state, ending} = core.requestOf(this.whole, playerId);
    return [state, ending];
  }

  side(playerId) {
    return core
      .sidesOf(this.whole, this.now)
      .find(side => side.playerId === playerId);
  }
}
