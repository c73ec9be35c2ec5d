import { says } from '../../triggers/cues';
import { lessonsIn, type Shared } from './lessons-in';

const SHARED: Shared = {
  subjects: ['reading'],
  express: 'Let pupils link quotation cards, annotate, talk it through or write a paragraph.',
};

export const SET_TEXTS = lessonsIn(SHARED, [
  {
    name: 'Scrooge’s transformation',
    cue: says(
      'scrooge\\S* (?:\\w+ )?(?:chang\\w+|transformation|redemption)|(?:change|transformation|redemption) (?:in|of) scrooge',
    ),
    covers: 'christmas carol dickens present stave across novella character quote quotation',
    goal: 'explain how Scrooge changes, with quotations from across the novella',
    snag: 'The evidence is spread over five staves of long Victorian sentences.',
    words: ['transformation', 'redemption', 'contrast'],
    choice: 'Let pupils choose which spirit’s visit to study closely.',
    show: 'Draw Scrooge’s change as a line across the five staves, with a picture and a short quotation at each.',
    opener: 'Show “solitary as an oyster” beside “as light as a feather”, and ask what has happened in between.',
    model:
      'Unpack “solitary as an oyster”: closed and hard, with something of value inside. Link it to what Dickens wants readers to believe about change.',
    practice:
      'Pupils place one quotation at each stave, note what it shows, and practise recalling it from its picture.',
    stretch: 'Pupils judge which spirit changes Scrooge most, with evidence.',
    check: 'Ask how Scrooge changes. Look for an early and a late quotation, and a cause of the change.',
    job: 'keeps the quotations in stave order, and asks what each one shows',
    ways: [
      'Ask who has made the biggest turnaround in {interest}, and what caused it. The student maps Scrooge’s change beside theirs, with a quotation for each stage.',
      'Give five short quotations, one for each stave. The student pairs each with an image from {interest} that shows the same state, and recalls it from the image.',
    ],
  },
  {
    name: 'ambition in Macbeth',
    cue: says('macbeth.{0,40}ambition|ambition.{0,40}macbeth'),
    covers: 'shakespeare present theme play across',
    goal: 'explain how Shakespeare presents ambition, with quotations',
    snag: 'The language is unfamiliar, and Macbeth’s thoughts are told in images.',
    words: ['ambition', 'soliloquy', 'metaphor'],
    choice: 'Let pupils choose whether to follow Macbeth or Lady Macbeth.',
    show: 'Put each quotation beside a plain version and a sketch of its image.',
    opener: 'Ask when wanting something badly becomes dangerous.',
    model:
      'Sketch “vaulting ambition, which o’erleaps itself” as a rider who jumps too far and falls, and say what it shows that Macbeth knows.',
    practice: 'Pupils unpack two more quotations, and turn one into a point about ambition.',
    stretch: 'Pupils judge whether ambition, the witches or Lady Macbeth does most to cause the murder.',
    check:
      'Give “Stars, hide your fires; let not light see my black and deep desires”. Look for a chosen word, and what it shows about his ambition.',
    job: 'finds the exact words that back up each of the group’s ideas',
    ways: [
      'Ask who has gone too far to reach the top in {interest}. The student compares them with Macbeth, and finds a quotation for each likeness.',
      'Give five quotations from across the play. The student charts Macbeth’s rise and fall as they would a career in {interest}, and explains the turning point.',
    ],
  },
]);
