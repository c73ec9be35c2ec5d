import { says } from '../../triggers/cues';
import type { Kind } from '../topic';

export const ENGLISH: readonly Kind[] = [
  {
    id: 'speaking',
    suits: ['writing', 'reading', 'unknown'],
    cue: says(
      '(?:give|giving|deliver\\w*|present\\w*|perform\\w*) (?:\\S+ ){0,4}(?:speech\\w*|talks?|presentations?)|oral (?:presentation|language)|public speaking',
    ),
    goal: 'get their main points across to a listener, in a way that suits them',
    snag: 'Planning, remembering and being watched all come at once.',
    words: ['opening', 'main point', 'audience'],
    choice: 'Let pupils choose their angle, and whether their audience is one person, a group or a recording.',
    show: 'Play or give a short model for {topic}, beside cue cards for its opening, points and ending.',
    express:
      'Let pupils speak live, record it, use a device or have a partner voice their words, and count each the same.',
    opener: 'Give two openings, and ask which makes pupils want to hear more.',
    model: 'Put three points for {topic} on cue cards, speak from them, and show how to pause and carry on.',
    practice: 'Pupils make their own cue cards, and try them with one partner or a recorder.',
    stretch: 'Pupils judge which of their points will matter most to the listener, and strengthen it.',
    check: 'A listener says back the main point and one detail. Look at what got across, and not at fluency or gaze.',
    job: 'says back the main point that they heard',
    ways: [
      'Ask for a one-minute talk about {interest}, and jot down its opening, points and ending. The student uses that shape for {topic}.',
      'Find a short clip of someone explaining {interest}. The student lists what holds a listener, and borrows two of those moves.',
      'The student tries their talk on one partner, or records it, in the style of {format}.',
    ],
  },
  {
    id: 'editing',
    suits: ['writing'],
    cue: says('edit\\w*|redraft\\w*|proof-? ?read\\w*|up-?level\\w*|peer (?:review|feedback)'),
    goal: 'improve their own draft, and say why each change helps',
    snag: 'Writers see what they meant to write, and looking for everything at once finds nothing.',
    words: ['draft', 'edit', 'reader'],
    choice: 'Let pupils choose which part of their draft to work on, and one thing to look for first.',
    show: 'Show a draft of your own before and after, beside a three-point picture checklist.',
    express:
      'Let pupils hear their draft read aloud, and change it with flaps, typing or dictation, with no copying out.',
    opener: 'Show two versions of one sentence, and ask what changed.',
    model: 'Read your draft aloud for {topic}, looking for one thing at a time, and make two changes.',
    practice: 'Pupils make one pass for each point on the checklist.',
    stretch: 'Pupils judge which change helps their reader most.',
    check: 'Pupils show one sentence before and after, and say why it is better.',
    job: 'reads drafts aloud exactly as written, for anyone who asks',
    ways: [
      'Ask how the student spots and mends mistakes in {interest}. They turn that into three checks, and run them on their draft.',
      'Write a rough paragraph about {interest}. The student edits it as the expert, then makes the same kinds of change in their own.',
      'The student rereads their draft as {character}, and marks where that reader would need more.',
    ],
  },
  {
    id: 'character-study',
    suits: ['reading'],
    cue: says("characters?|characteri[sz]ation|\\w+['’]s (?:change|journey)|how \\w+ changes"),
    goal: 'make a point about a character, and support it from the text',
    snag: 'Motives are never stated, and moments far apart in the text must be held together.',
    words: ['character', 'quotation', 'suggests'],
    choice: 'Let pupils choose which moment to study closely.',
    show: 'Put the key moments for {topic} on a picture line, each with a short quotation that is read aloud.',
    express: 'Let pupils use an annotated sketch, quotation cards, speech or writing.',
    opener: 'Show two lines about one character, and ask what each suggests.',
    model: 'Take one moment for {topic}: what the character says or does, which word matters, and what it shows.',
    practice: 'Pupils do the same for two more moments, and link them in a sentence or paragraph.',
    stretch: 'Pupils judge which moment reveals most about the character.',
    check: 'Ask for one point on {topic}. Look for a short quotation, and what it shows.',
    job: 'finds the exact words that back up each of the group’s ideas',
    ways: [
      'Ask what someone in {interest} is like, or how they changed, and what proves it. The student does the same for {topic}, with a short quotation as each proof.',
      'Put five short quotations on cards. The student turns them into a profile of the character in the style of {interest}, with one version for each point in the story.',
    ],
  },
];
