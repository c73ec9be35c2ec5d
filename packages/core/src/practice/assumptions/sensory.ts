import { anyOf, does, says } from '../triggers/cues';
import type { Assumption } from './assumption';

export const SENSORY: readonly Assumption[] = [
  {
    id: 'stillness',
    focus: 'sensory',
    weight: 3,
    udl: '4.1',
    cue: says(
      'sit(?:s|ting)? (?:up straight|still|nicely|smartly|cross-legged)|legs crossed|criss[- ]cross|quiet hands|hands (?:in (?:your|their) laps?|still)|no fidgeting|whole[- ]body listening',
    ),
    unless: says('positions?|e\\.g\\.|portrait'),
    phrases: ['Sit still and listen', 'Legs crossed and hands in laps', 'No fidgeting'],
    leavesOut: 'pupils who need to move in order to listen',
    rewrite: '“Find a position that helps you listen, and leave room for your neighbours.”',
  },
  {
    id: 'sudden-sound',
    focus: 'sensory',
    weight: 2,
    udl: '7.4',
    cue: says(
      '(?:blows?|on|at) (?:the|a|your) whistle|buzzer (?:goes|sounds)|(?:pop|burst)s? (?:the|a) balloon|(?:ring|rings) (?:the|a) bell',
    ),
    unless: says('circuit'),
    phrases: ['The teacher blows the whistle', 'Pop the balloon', 'When the buzzer sounds'],
    leavesOut: 'pupils for whom sudden sound is painful, and deaf pupils who may miss it',
    rewrite: '“I will count down on my fingers and raise my arm as the signal.”',
  },
  {
    id: 'loudness',
    focus: 'sensory',
    weight: 2,
    udl: '7.4',
    cue: anyOf(
      says('as loud(?:ly)? as|loudest (?:team|group|table)|(?:big )?round of applause'),
      does('shout|scream|yell'),
      says('(?:everyone|the class) cheers?'),
    ),
    phrases: ['Shout the answer as loudly as you can', 'Everyone cheers', 'Give a round of applause'],
    leavesOut: 'pupils who are sensitive to noise',
    rewrite: '“Show it with your hands or a big gesture.” Warn before anything loud.',
  },
  {
    id: 'bare-hands',
    focus: 'sensory',
    weight: 2,
    udl: '4.2',
    cue: anyOf(
      says(
        '(?:with|using|use) (?:your|their) (?:bare )?(?:hands|fingers) to (?:mix|knead|spread|feel|dig|paint|squash)|finger[- ]paint\\w*|hand ?prints?|get (?:your|their) hands (?:dirty|messy)|feely (?:bag|box)',
      ),
      does('mix|knead|spread|squeeze', '(?:your|their) (?:bare )?(?:hands|fingers)'),
    ),
    phrases: ['Mix it with your hands', 'Finger painting', 'Get their hands messy', 'Make a handprint'],
    leavesOut: 'pupils who find wet, sticky or unknown textures distressing',
    rewrite: '“Use your hands, gloves or a tool, whichever suits you.”',
  },
  {
    id: 'tasting',
    focus: 'sensory',
    weight: 3,
    udl: '7.1',
    cue: anyOf(
      does('taste'),
      says(
        'taste test|(?:everyone|all \\w+|each \\w+) (?:must |will |should )?(?:try|tries|eat|eats) (?:a |the |some |each )?(?:\\w+ )?(?:fruit|food|bread|piece|bite)',
      ),
    ),
    phrases: ['Everyone tastes the fruit', 'Taste each food', 'All children try a bite'],
    leavesOut: 'pupils with allergies, strong food aversions or religious food rules, and anyone fasting',
    rewrite: '“Explore it in a way that suits you: look, describe or taste.” Check allergies first.',
  },
  {
    id: 'touching',
    focus: 'sensory',
    weight: 2,
    udl: '7.1',
    cue: says(
      "(?:hold|join|holding|link) (?:hands|arms)(?! (?:out|up|horizontally))|hands (?:on|around) (?:the|each other['’]s|their partner['’]s) (?:waist|shoulders)|high[- ]fives?|shake hands|hug (?:a|your|their|each)",
    ),
    phrases: ['Hold hands in a circle', 'Hands around the waist of the person in front', 'Give a high five'],
    leavesOut: 'pupils who find touch painful or unwelcome, for sensory, personal or religious reasons',
    rewrite: '“Link up by holding a band, or stand close by. Ask before you touch.”',
  },
  {
    id: 'eyes-shut',
    focus: 'sensory',
    weight: 2,
    udl: '7.1',
    cue: says('(?:close|shut) (?:your|their) eyes|blindfold\\w*|(?:flashing|strobe|disco) lights'),
    phrases: ['Close your eyes', 'One pupil is blindfolded', 'Turn on the flashing lights'],
    leavesOut: 'pupils who feel unsafe when they cannot see clearly, and deaf pupils who follow by watching',
    rewrite: '“Here is what will happen. You can keep your eyes open and look down, or watch first.”',
  },
  {
    id: 'background-music',
    focus: 'sensory',
    weight: 1,
    udl: '7.4',
    cue: says('background music|music (?:playing )?(?:in the background|while (?:they|pupils|students|children) work)'),
    phrases: ['Play background music', 'Music while they work', 'Have music playing in the background'],
    leavesOut: 'pupils who cannot filter out sound in order to think',
    rewrite: '“We will work in quiet. Use headphones if music helps you.”',
  },
];
