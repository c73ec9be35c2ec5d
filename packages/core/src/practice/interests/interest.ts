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

/** What can be said of any interest that the library does not know. Countable things can also stand in a sum. */
export function openWorld(name: string): Partial<World> & Pick<World, 'title' | 'question'> {
  const areThings = /^\S+(?: \S+)?[^sui]s$/.test(name) && !/ics$|^\p{Lu}\S* |ing /u.test(name);
  return {
    ...(areThings && { things: name, group: 'collection', kindA: `large ${name}`, kindB: `small ${name}` }),
    data: `five figures to do with ${name}`,
    debate: `what the best thing about ${name} is`,
    title: 'Resident expert',
    question: `What do you wish more people knew about ${name}?`,
  };
}
