import type { Lens } from '../tags';

export const MOVE_LIMIT = 240;

/** What a moment's own words must, or must not, say for a move to be true of it. */
interface Grounds {
  only?: RegExp;
  unless?: RegExp;
  /** Words near the moment that show the teacher does this already. */
  done?: RegExp;
}

export interface Move extends Grounds {
  lens: Lens;
  /** 3: this is where the moment shuts pupils out. 2: a common snag. 1: a mild one. */
  need: 1 | 2 | 3;
  /** The first sentence is the action and can stand alone. It must hold for every moment of its kind, in any subject. */
  text: string;
}

/** A kind of moment in a lesson. Its id is a label of the sorter, unless it has a cue. */
export interface Kind {
  id: string;
  /** For a kind that has only a few fixed names, so that it needs no sorter. */
  cue?: RegExp;
  /** Wordings that name it outright. The sorter need then only find it possible. */
  names?: RegExp;
  /** Words that go with it. The sorter is swayed by a sentence's topic, so it is hardly believed without one. */
  hints?: RegExp;
  /** Wordings in which those words have another sense. */
  unless?: RegExp;
  /** Words of a field, with the `g` flag. It is likelier in a lesson that uses several, and unlikely in any other. */
  setting?: RegExp;
  /** Words anywhere in the lesson that rule it out. */
  notIn?: RegExp;
  /** A bare question can be of this kind. Otherwise the words of a question are only its subject. */
  inQuestions?: boolean;
  /** 2: usually the lesson's main work. 1: a part of it. 0: a routine, or a circumstance of the work. */
  size: 0 | 1 | 2;
  /** An adult does it or brings it about, so it need not read as something that pupils do. */
  byAdult?: boolean;
  /** It harms some pupils as it stands, so its moves change it and no other move helps it along. */
  harmful?: boolean;
  /** Kinds whose moves would be wrong at the same moment. */
  overrules?: readonly string[];
  /** How it lets pupils in by its nature. */
  strength?: string;
  moves: readonly Move[];
}

/** Kinds that are easily confused, with moves that hold for them all. */
export interface Family {
  id: string;
  kinds: readonly Kind[];
  moves: readonly Move[];
}

const through =
  (lens: Lens) =>
  (need: Move['need'], text: string, grounds?: Grounds): Move => ({ lens, need, text, ...grounds });

export const sensory = through('sensory');
export const executive = through('executive function');
export const communication = through('communication');
export const social = through('social');
export const attention = through('attention and movement');
export const literacy = through('literacy');
export const anxiety = through('anxiety');
