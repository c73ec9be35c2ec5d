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
export const openWorld = (name: string): Partial<World> & Pick<World, 'title' | 'question'> => ({
  data: `five figures to do with ${name}`,
  space: `a space for fans of ${name}`,
  item: `a gift for a fan of ${name}`,
  event: `a big day for fans of ${name}`,
  device: `a gadget for fans of ${name}`,
  object: `an object to do with ${name}`,
  character: `someone who loves ${name}`,
  setting: `a place to do with ${name}`,
  process: `getting started with ${name}`,
  debate: `what the best thing about ${name} is`,
  words: 'names that only a fan would know',
  mover: `a moving thing to do with ${name}`,
  display: `a display on the theme of ${name}, with a panel`,
  format: `a comic themed on ${name}`,
  title: 'Resident expert',
  question: `What do you wish more people knew about ${name}?`,
});
