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

/** For an interest that the library does not know. It claims nothing, and leaves the details to the student. */
export function openWorld(name: string): World {
  const isPlural = /^\S+(?: \S+)?[^sui]s$/.test(name) && !/ics$|^\p{Lu}|ing /u.test(name);
  const things = isPlural ? name : 'fans of {name}';
  return {
    things,
    group: isPlural ? 'collection' : 'club',
    kindA: isPlural ? `large ${name}` : 'new fans of {name}',
    kindB: isPlural ? `small ${name}` : 'long-time fans',
    data: 'five figures that they know about {name}',
    space: 'an exhibition room about {name}',
    item: 'a book about {name}',
    event: 'a show about {name}',
    device: 'a light-up display about {name}',
    object: isPlural ? 'one of their favourite {name}' : 'an object that they link with {name}',
    character: 'an expert on {name}',
    setting: 'a museum of {name}',
    process: 'becoming an expert on {name}',
    debate: 'what the best thing about {name} is',
    words: 'the names that only a fan would know',
    mover: 'a trolley of exhibits about {name} being pushed along',
    display: 'an exhibition themed on {name}, with a stand',
    format: 'an expert’s guide to {name}',
    title: 'Resident expert',
    question: 'What do you wish more people knew about {name}?',
  };
}
