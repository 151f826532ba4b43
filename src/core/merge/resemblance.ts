import { NO_TEXT } from "@/core/merge/fingerprint";
import {
  compareWordings,
  runsIn,
  toWording,
  type Wording,
} from "@/core/merge/similarity";
import { each, mapEach, type Work } from "@/utils/functions/work";

/** The fields that can tell records apart. A deleted record has only fingerprints. */
export type Profile = { texts: readonly string[]; prints: readonly string[] };

type Candidate = {
  index: number;
  prints: readonly string[];
  wordings: Wording[];
  closest?: Candidate;
  score: number;
  nextScore: number;
};

/** Up to this many, each is compared; beyond, only those that share a rare clue. */
const COMPARED = 24;
const CLUE = { length: 5, fromEachEnd: 32 };
/** What an equal field adds to the share of text that two have in common. */
const AGREEMENT = 0.25;
const CLEAR_LEAD = 0.05;

const toCandidate = ({ texts, prints }: Profile, index: number): Candidate => ({
  index,
  prints,
  wordings: texts.map(toWording),
  score: -1,
  nextScore: -1,
});

export type Clues = (candidate: Candidate) => string[];

/** Finds those that have an equal field. */
export const byField: Clues = ({ prints }) =>
  prints.filter((print) => print !== NO_TEXT);

/** Also finds those that share a few letters, at several times the cost. */
export const byFieldOrLetters: Clues = (candidate) => {
  const ends = candidate.wordings.map(({ text }) =>
    text.length > 2 * CLUE.fromEachEnd
      ? text.slice(0, CLUE.fromEachEnd) + text.slice(-CLUE.fromEachEnd)
      : text,
  );
  return [...byField(candidate), ...runsIn(ends.join(""), CLUE.length)];
};

/** Returns a function that gives the few of `all` that are worth comparing with one. */
function* createShortlister(
  all: readonly Candidate[],
  cluesOf: Clues,
): Work<(one: Candidate) => Iterable<Candidate>> {
  if (all.length <= COMPARED) return () => all;
  const byClue = new Map<string, Candidate[]>();
  yield* each(all, (candidate) =>
    cluesOf(candidate).forEach((clue) => {
      const holders = byClue.get(clue);
      if (!holders) byClue.set(clue, [candidate]);
      else if (holders.length <= COMPARED) holders.push(candidate);
    }),
  );
  return (one) => {
    const rarestFirst = cluesOf(one)
      .map((clue) => byClue.get(clue) ?? [])
      .filter(({ length }) => length <= COMPARED)
      .sort((a, b) => a.length - b.length);
    return new Set(rarestFirst.flat().slice(0, COMPARED));
  };
}

const offer = (to: Candidate, other: Candidate, score: number) => {
  to.nextScore = Math.max(to.nextScore, Math.min(score, to.score));
  if (score > to.score) [to.closest, to.score] = [other, score];
};

// Synonyms share a long value, which leaves the closer key only a small lead.
const isClear = ({ score, nextScore }: Candidate) =>
  score - nextScore > Math.min(CLEAR_LEAD, 1 + AGREEMENT - score);

/** Pairs those that are each other's only or clearly closest match, by index. */
export function* pairClosest(
  fresh: readonly Profile[],
  vanished: readonly Profile[],
  cluesOf: Clues,
  onPair: (fresh: number, vanished: number) => void,
): Work<void> {
  const shortlist = yield* createShortlister(
    yield* mapEach(vanished, toCandidate),
    cluesOf,
  );
  const candidates = yield* mapEach(fresh, (profile, index) => {
    const one = toCandidate(profile, index);
    for (const other of shortlist(one)) {
      const { share, isAlike } = compareWordings(one.wordings, other.wordings);
      const agrees = one.prints.some(
        (print, at) => print !== NO_TEXT && print === other.prints[at],
      );
      if (!agrees && !isAlike) continue;
      const score = share + (agrees ? AGREEMENT : 0);
      offer(one, other, score);
      offer(other, one, score);
    }
    one.wordings = [];
    return one;
  });
  yield* each(candidates, (one) => {
    const other = one.closest;
    if (other?.closest === one && isClear(one) && isClear(other))
      onPair(one.index, other.index);
  });
}
