import { expect, test } from 'vitest';
import { declinedRequestNote } from './declined';

test.each([
  ['I want him to make eye contact when I talk.', /^Eye contact/],
  ['Making eye contact with adults', /^Eye contact/],
  ['I want all eyes on me before we start.', /^Eye contact/],
  ['Set up a dojo system for my class', /chart/],
  ['She needs to sit still on the carpet.', /^Sitting still/],
  ['They must sit on their spots and totally still.', /^Sitting still/],
  ['He should look at the person who is talking.', /^Eye contact/],
  ['How do I stop him flapping in assembly?', /stim/],
  ['What consequence should I give when he calls out?', /sanction/],
  ['Should he lose his break if the work is not done?', /^Breaks/],
  ['Anyone who has not finished will miss playtime.', /^Breaks/],
  ['Build in that she loses ten minutes of free time for each late step.', /^Breaks/],
  ['I need a chart that ends in loss of recess.', /^Breaks/],
  ['I want a card where two sad faces mean she misses club.', /chart/],
  ['Late finishers must owe me some of their break.', /^Breaks/],
  ['Make a sticker chart for good sitting', /chart/],
  ['We tried a timer. Now I want a reward chart.', /chart/],
])('declines: %s', (text, note) => expect(declinedRequestNote(text)).toMatch(note));

test.each([
  'Crime and punishment in Tudor England',
  'I want my class to understand the sanctions on South Africa.',
  'Write an essay on capital punishment.',
  'We need to list the consequences of flooding.',
  'We tried a sticker chart and detentions, and they did not work.',
  'I kept him in at break and felt awful.',
  'He calls out.\nSticker chart, losing golden time',
  'I want to know what he can do at break.',
  'Pupils should stand still in the dance.',
  'I want him to sit at the back and still see the board.',
  'I need a script for when he has lost his lunch.',
  'He rarely makes eye contact.',
  'I want to help him listen without having to sit still.',
  'How can we stop the rock from rolling?',
])('leaves alone: %s', (text) => expect(declinedRequestNote(text)).toBeUndefined());
