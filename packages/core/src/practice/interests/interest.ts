/** An interest's own particulars, each worded to fit the slot of the same name. `{name}` is the teacher's word for it. */
export type World = {
  /** Plural and countable, found in a `group`, and of two kinds. */
  things: string;
  group: string;
  kindA: string;
  kindB: string;
  /** Five real numbers that a fan would know or want to look up. */
  data: string;
  /** Something that could be planned as a rectangle. */
  space: string;
  /** Something with a price. */
  item: string;
  event: string;
  /** Something electrical. */
  device: string;
  /** Something solid that can be sketched. */
  object: string;
  character: string;
  setting: string;
  /** Something done in steps, starting with an -ing word. */
  process: string;
  /** Follows "Ask". */
  debate: string;
  words: string;
  /** Something that forces act on. */
  mover: string;
  /** A way to lay out ideas. It is followed by "for each …". */
  display: string;
  /** A kind of text from that world. */
  format: string;
  /** The name of a role. */
  title: string;
  question: string;
};

export interface Interest {
  id: string;
  cue: RegExp;
  world: World;
}

/** What is true of any interest that the library does not know. The student supplies the particulars. */
export const openWorld = (name: string): Partial<World> => ({
  data: `five figures to do with ${name}`,
  event: `an event to do with ${name}`,
  object: `an object to do with ${name}`,
});
