export interface Strength {
  /** A way to do any job in a group that puts the strength to work. */
  use: string;
  playful?: boolean;
}

/** By their labels in the sorter. */
export const STRENGTHS: Record<string, Strength> = {
  detail: { use: 'ask them to point out one thing that everyone else has missed' },
  precision: { use: 'give them the final check for accuracy, with time to do it properly' },
  spatial: { use: 'let them lay the work out as a plan or model that others can follow' },
  memory: { use: 'invite them to recap today’s key facts or steps for the group before it starts' },
  rules: { use: 'let them put today’s method into three clear rules for the group to check against' },
  diagrams: { use: 'let them keep a map or diagram of the work for others to follow' },
  drawing: { use: 'let them sketch the group’s best example for others to see' },
  building: { use: 'let them make something that shows the group’s idea, from whatever is to hand' },
  solving: { use: 'bring them an example that has gone wrong, and ask them to track down why' },
  patterns: { use: 'ask them to look for a rule or pattern that will help the others' },
  sorting: { use: 'put the group’s examples on cards, for them to match or sort' },
  organising: { use: 'let them make a checklist for the job and run it' },
  aac: { use: 'have the words for this job ready in their own system, and leave time for their turn' },
  talking: { use: 'let them explain what they find aloud, to you or a partner' },
  persuading: { use: 'invite them to make the case for the group’s answer, with its best reason' },
  stories: { use: 'invite them to set the scene for the group’s example in a few lines of story', playful: true },
  words: { use: 'ask them for the most exact word for each idea' },
  ideas: { use: 'invite them to think up a fresh example or question for the group to try' },
  kindness: { use: 'once their own work is under way, let them offer a hint to anyone who asks' },
  fairness: { use: 'ask them to make sure that every idea gets the same test' },
  numbers: { use: 'let them look after any figures that the group uses, and check that they make sense' },
  performing: { use: 'invite them to present the group’s work in a voice or style of their choice', playful: true },
  humour: { use: 'invite a funny way to remember the main point', playful: true },
  moving: { use: 'let them do the job on their feet, moving between people' },
  focus: { use: 'give them unbroken time to do the job thoroughly' },
  curiosity: { use: 'ask them to bring one question of their own back to the class' },
  leading: { use: 'let them get the group started, and bring each person in' },
  languages: { use: 'let them think in any of their languages, and add the key words in those if they wish' },
  reading: { use: 'let them look up anything that the group is unsure of' },
  writing: { use: 'let them word the group’s record' },
  music: { use: 'invite them to put the main point into a short chant or tune', playful: true },
  listening: { use: 'let them hear the group’s work aloud, and pick out anything that sounds wrong' },
  competing: { use: 'let them set a target for the group, and track it against its own first try' },
  questioning: { use: 'ask them to test the group’s strongest claim, and say what evidence it still needs' },
  records: { use: 'let them keep the group’s examples in a table or list of their own design, for everyone to use' },
  knowledge: { use: 'invite them to give the group a real example from what they know at first hand' },
  animals: { use: 'ask them to bring the same patient watching to the group’s work, and say what needs attention' },
  technology: { use: 'let them capture the group’s work on a device, and choose how to present it' },
};
