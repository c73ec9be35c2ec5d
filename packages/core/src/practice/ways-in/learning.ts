import type { Findable } from '../../compose/kit';

/** Slots are `{topic}`, `{interest}` and those of an interest's world. */
export interface WaysIn {
  /** Needs no preparation. */
  atOnce: string;
  prepared: readonly string[];
}

/** A kind of learning, and how any interest can carry it. */
export interface Learning extends Findable, WaysIn {
  id: string;
  cue: RegExp;
  unless?: RegExp;
  /** A whole subject, which gives way to a narrower kind. */
  broad?: boolean;
  /** Must not be made into a game or a joke, so its cue alone decides. */
  serious?: boolean;
}

export const ANY_LEARNING: WaysIn = {
  atOnce:
    'After your first example, ask: “Is anything you love like this? Where does the likeness stop?” Have the student draw on {interest} and answer with a key word from {topic}.',
  prepared: [
    'Put the main ideas of {topic} on cards. The student lays them out as {display} for each idea, and explains how they connect.',
    'Have the student show what they have learnt about {topic} as {format}. Check it against the same criteria as everyone else’s work.',
  ],
};
