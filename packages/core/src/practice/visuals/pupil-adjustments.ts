import type { Adjustment } from './adjustment';

export const PUPIL_ADJUSTMENTS: readonly Adjustment[] = [
  {
    id: 'discreet',
    stated: /\b(?:babyish|childish|discreet\w*|cartoons?)\b/i,
    fit: 'It can be kept small and plain, so that nobody else need notice it.',
    tip: 'Show it in private, and let the student choose how it looks and where it is kept.',
  },
  {
    id: 'words-only',
    fit: 'It uses words alone, since the student reads them easily.',
    tip: 'Let the student reword any line in their own way.',
  },
  {
    id: 'grown-up',
    tip: 'To suit their age, print it plainly, like a workplace instruction card, and swap the symbols for photos of the real things.',
  },
  {
    id: 'non-reader',
    stated: /\b(?:non|pre|emerging)[- ]?readers?\b/i,
    fit: 'Each card is one short idea that a picture can carry, so it does not depend on reading.',
    tip: 'Name each picture aloud beside the real thing, and check that the student knows what it stands for.',
  },
  {
    id: 'new-to-english',
    stated: /\b(?:newcomer|(?:no|little|new to|limited) English|EAL|ELL|ESL|ESOL)\b/i,
    fit: 'Pictures carry the meaning while English is still new.',
    tip: 'Ask the family or an interpreter to add each label in the student’s home language.',
  },
  {
    id: 'non-speaking',
    stated: /\bnon[- ]?(?:verbal|speaking)\b(?! (?:way|cue|signal))/i,
    fit: 'It needs no speech.',
    tip: 'It adds to the student’s own signs, sounds or device and never replaces them. Point to the cards yourself as you talk.',
  },
  {
    id: 'loses-speech',
    stated: /\bmutism\b/i,
    needs: ['asking', 'choice'],
    fit: 'It still works at the moments when speaking is too hard.',
    tip: 'Practise one to one at an easy time, and answer a card quietly, without drawing attention to it.',
  },
  {
    id: 'low-vision',
    stated: /\b(?:visual(?:ly)? impair|low vision|(?<!colou?r |time )blind\b|CVI\b)/i,
    fit: 'Each card can be shown by itself, large and plain.',
    tip: 'Show one card at a time on a plain, contrasting background, and allow time to look. Ask the student’s vision specialist about size, colour and position.',
    alternatives: [
      [
        'Real objects',
        'Hand over one real object for each card, starting with one for “{first}”, so that it can be felt as well as seen.',
      ],
    ],
  },
  {
    id: 'no-colour',
    fit: 'It works by words and position, so it does not depend on colour.',
    tip: 'Print it large in bold black on white, check that it can be read where it will be used, and mark the real things with matching numbers or words.',
  },
  {
    id: 'deaf',
    stated: /\bdeaf\b/i,
    fit: 'Nothing on it depends on hearing.',
    tip: 'Get the student’s attention before you point, and let them look at the card before you speak or sign.',
  },
  {
    id: 'cannot-point',
    tip: 'Space the cards well apart where the student can see them. Agree their own signal, such as a look, and move the cards for them.',
  },
  {
    id: 'needs-objects',
    stated: /\bobjects? of reference\b/i,
    tip: 'Start with the real object or a photo of it on each card, and bring in symbols only once those are understood.',
    alternatives: [
      [
        'Real objects',
        'Use one real object for each card, starting with one for “{first}”, and keep to the same object every time.',
      ],
    ],
  },
  {
    id: 'no-clock',
    needs: ['time'],
    fit: 'It does not depend on reading a clock face.',
    tip: 'Ask every adult to give the time in cards, such as “two more cards to go”, in place of a clock time.',
    alternatives: [
      [
        'Shrinking timer',
        'Use a silent timer whose coloured part shrinks, so that the time left can be seen without reading a clock.',
      ],
    ],
  },
  {
    id: 'timer-stress',
    needs: ['time'],
    fit: 'Nothing on it ticks or beeps.',
    tip: 'Keep any timer out of the student’s sight and move the marker calmly yourself. Stop if the strip becomes something to watch anxiously.',
    alternatives: [
      [
        'Count things, not minutes',
        'Agree a small number of things to do before “{last}”, with a box to tick for each.',
      ],
    ],
  },
  {
    id: 'talk-overloads',
    fit: 'It lets you offer help without talking.',
    tip: 'In the moment, put it where the student can see it, step back and say nothing.',
  },
  {
    id: 'needs-control',
    tip: 'Make it with the student, and let them change the wording or anything else that can really change. Offer it as information.',
  },
  {
    id: 'few-at-once',
    tip: 'Show no more than two cards at once, and keep any others out of sight.',
  },
];
