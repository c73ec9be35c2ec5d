import type { Situation } from './situation';

/** These always lead to an adult, whichever chip was tapped. */
export const URGENT_SITUATIONS: readonly Situation[] = [
  {
    id: 'situation-bullying',
    topic: 'a falling-out',
    udl: '7.4',
    lenses: ['social'],
    cue: /\b(?:(?<!\bi )laugh\w* at (?:my(?! jokes?)|how i|the way i)|bull(?:y|ies|ied|ying)|pick\w* on me(?! to)|mak\w+ fun of|teas\w+|call\w* me (?:names|(?:a |an )?(?:stupid|weird\w*|freak|fat|ugly|idiot|dumb|gay|loser|baby|thick))|(?:keeps?|always) (?:\w+ )?(?:laugh\w* at|mean|nasty|horrible|push\w*|trip\w*|hid\w+|tak\w+ my|copying (?:how|my voice))|(?:mean|nasty|horrible) to me|(?:hit|hits|kick\w*|punch\w*|push\w*|trip\w*|hurt\w*|threat\w*) me|gang\w* up|laugh\w* at me (?:every|all)|no one likes you|call\w* me (?:\w+ ){1,6}(?:wont stop|all the time)|says? (?:that )?i (?:smell|stink)|(?:ripped|broke|threw|hid|tripped|ruined) (?:\w+ ){1,4}on purpose|(?:give (?:him|her|them)|wants?|tak\w+|took|stole) my (?:\w+ )?(?:money|lunch|phone)|(?:copy\w*|copies|mock\w*|mimic\w*) (?:the way i|how i|my (?:voice|accent|stim\w*))|mock\w* me|or else|racist|(?:hid\w*|tak\w+|steal\w*|laugh\w*|push\w*|trip\w*|follow\w*|throw\w*|copy\w*|call\w*|pok\w+|leav\w+) (?:\w+ ){0,2}(?:me|my) (?:\w+ ){0,5}(?:every (?:day|break|lunch\w*)|all the time)|scared of (?:him|her|them)|called me (?:a |an )?(?:name|retard\w*))\b/,
    phrases: [
      'they keep being mean to me',
      'people make fun of me every day',
      'a boy keeps taking my things and laughing',
    ],
    why: 'This may be bullying. It is not your fault, and you do not have to fix it alone.',
    options: [
      'Tell an adult you trust today. Say what happened, where and how often.',
      'Stay near adults or people who are kind to you. You do not have to face anyone.',
    ],
    silent: 'Write or draw what happened. Give it to an adult, or show them this screen.',
    words: 'Someone is being unkind to me. I need your help to make it stop.',
    who: 'Any adult you feel safe with. If it does not stop, tell another one.',
  },
  {
    id: 'situation-online-harm',
    topic: 'a falling-out',
    udl: '7.4',
    lenses: ['social'],
    cue: /\b(?:(?:mean|nasty|horrible|rude|scary) (?:\w+ )?(?:messages?|texts?|comments?|things (?:\w+ ){0,3}(?:online|chat))|(?:post|shar|sent|send)\w* (?:a |my )?(?:photo|picture|video|pic)s? of me|stranger)\b/,
    phrases: ['people send me nasty messages', 'someone posted a photo of me', 'a stranger keeps messaging me'],
    why: 'This is not okay, and it is not your fault. It needs an adult’s help.',
    options: [
      'Tell an adult you trust today, even if you were told not to.',
      'Do not reply or send anything. Keep the messages for the adult to see.',
    ],
    silent: 'Hand the screen to an adult you trust.',
    words: 'Something happened online and I need help.',
    who: 'Any adult you feel safe with. They can help you block and report it.',
  },
  {
    id: 'situation-friend-worry',
    topic: 'a falling-out',
    udl: '7.4',
    lenses: ['social'],
    cue: /\b(?:told me (?:a|her|his|their) secret|(?:promise|told me|said) not to tell|worried about (?:my|a) (?:\w+ )?(?:friend|sister|brother)|friend (?:\w+ ){0,3}(?:crying|cries|not eating|bullied|picked on|really sad))\b/,
    phrases: ['I am worried about my friend', 'my friend is sad all the time', 'my friend is being picked on'],
    why: 'If something about a friend worries you, you do not have to look after it on your own.',
    options: [
      'Tell an adult you trust today, even if you were asked to keep it secret.',
      'Let your friend know you care. You do not have to fix it.',
    ],
    silent: 'Write “I am worried about my friend” and give it to an adult.',
    words: 'I am worried about someone. Can I tell you in private?',
    who: 'Any adult you feel safe with. If someone is in danger, tell one right now.',
  },
  {
    id: 'situation-unwell',
    topic: 'asking a teacher',
    udl: '9.2',
    lenses: ['social'],
    cue: /\b(?:(?:see|go to|need) (?:the |a )?(?:school )?(?:nurse|first aid\w*|medical room)|inhaler|epipen|insulin|my (?:medicine|meds|medication)|cant breathe|bleeding|allerg\w+|i (?:feel|am|im) (?:\w+ )?(?:sick|ill|dizzy|faint)(?! of)|(?:head|tummy|stomach|chest) (?:hurts?|is hurting))\b/,
    phrases: ['I need to see the nurse', 'I need my inhaler', 'my tummy hurts'],
    why: 'Your body comes before the work. This does not have to wait for a good time.',
    options: [
      'Tell the nearest adult now, even if they are busy.',
      'If it is hard to move, ask someone near you to fetch an adult.',
    ],
    silent: 'Show an adult this screen. Point to where it feels bad.',
    words: 'I need help with my health now. It cannot wait.',
    who: 'The nearest adult, or the school nurse.',
  },
];
