import type { Findable } from '../../compose/kit';

/** An interest's own particulars, each worded to fit the slot of the same name in a way in. */
export type World = {
  /** Plural and countable, and found in a `group`. */
  things: string;
  group: string;
  /** Five real numbers that a fan would know or want to look up. */
  data: string;
  /** A way to lay out ideas. It is followed by "for each …". */
  display: string;
  /** A kind of text from that world. */
  format: string;
  character: string;
  setting: string;
  /** Something done in steps, starting with an -ing word. */
  process: string;
  /** Follows "Ask". */
  debate: string;
  words: string;
  /** Something that forces act on. */
  mover: string;
  role: string;
  question: string;
};

export interface Interest extends Findable {
  id: string;
  cue: RegExp;
  world: World;
}

/** For an interest that the library does not know: the student supplies the particulars. */
export const openWorld = (interest: string): World => ({
  things: `items from ${interest}`,
  group: 'set',
  data: `five numbers to do with ${interest}`,
  display: `a display themed on ${interest}, with a section`,
  format: `a guide for fans of ${interest}`,
  character: `an expert on ${interest}`,
  setting: `a place to do with ${interest}`,
  process: `something from ${interest} that happens in steps`,
  debate: `what the best thing about ${interest} is`,
  words: 'the names only a fan would know',
  mover: `something from ${interest} that moves or is moved`,
  role: `Example finder, who looks for links between the group’s work and ${interest}`,
  question: `What do you wish more people knew about ${interest}?`,
});
