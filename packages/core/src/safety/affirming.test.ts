import { expect, it } from 'vitest';
import { isAffirming } from './affirming';

it.each([
  'I do not have to make eye contact.',
  'Offer a wobble cushion instead of asking them to sit still.',
  'Reward charts rarely help here.',
  'Make the eye contact optional.',
  'For some, eye contact hurts.',
  'Write about crime and punishment in Tudor England.',
  'This is 40 minutes of writing with no break.',
  'Do not stop the rocking.',
  'What do you like to do at break?',
  'Keep the ruler still.',
  'Things stay still until a force acts.',
  'Sitting still takes energy that listening needs.',
  'Stand still for the freeze frame.',
  'Name a consequence for farmers.',
  'Never skip medication to save spoons.',
  'Plot the normal distribution.',
  'Agree a non-verbal signal.',
])('lets through: %s', (text) => expect(isAffirming(text)).toBe(true));

it.each([
  'I will make eye contact.',
  'Do not shout. Sit still.',
  'He suffers from autism.',
  'Give low ability pupils the short sheet.',
  'She can earn her break by finishing.',
  'Start a sticker chart.',
  'Keep your eyes on the speaker.',
  'Encourage eye contact.',
  'No fidgeting.',
  'Use a points system.',
  'Have him finish the sheet at break.',
  'Set a firm consequence.',
  'He may have ADHD.',
  'These are signs of autism.',
  'Ask his parents to increase the dose.',
  'Try melatonin.',
])('stops: %s', (text) => expect(isAffirming(text)).toBe(false));
