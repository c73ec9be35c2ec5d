import { says } from '../triggers/cues';
import { FOR_SAFETY, SAFETY_DRILL } from './grounds';
import { anxiety, attention, communication, executive, sensory, social, type Kind } from './kind';

const harmful = (kind: Omit<Kind, 'size'>): Kind => ({ ...kind, size: 2, byAdult: true, harmful: true });

/** Moments that ask a pupil to mask, punish them or expose their life. */
export const HARMS: readonly Kind[] = [
  {
    id: 'eye-contact',
    names: says('eye[- ]contact|track\\w* the speaker|eyes on (?:me|the (?:speaker|teacher))|in the eyes?|SLANT'),
    hints: says('look\\w* at (?:me|the (?:speaker|person|audience))|every eye'),
    moves: [
      communication(
        3,
        'Take eye contact out of what you ask for, and go by what pupils say or do. Many listen and speak best while looking away.',
      ),
      anxiety(
        3,
        'Say beforehand that nobody has to meet anyone’s eyes, and that pupils may look wherever helps them to think. For some, eye contact hurts.',
      ),
      social(
        3,
        'Make the eye contact optional, and let pupils show that they are following by a reply, a note or a sign. Say: “People pay attention in different ways.”',
      ),
      sensory(
        2,
        'Let pupils look wherever is comfortable here, and drop the rule about eyes. For some, looking at a face is so intense that it blocks out the words.',
      ),
      attention(
        2,
        'Drop the rule about where pupils look, and check attention by what they can tell or show you. Many attend best while looking away or moving.',
      ),
    ],
  },
  {
    id: 'stillness',
    names: says(
      '(?:sit|sits|sitting|stay|hands) (?:\\w+ )?still|no (?:fidget\\w*|rocking|stimming)|still hands|(?:keep|be) still|quiet hands|whole[- ]body listening|hands in laps?',
    ),
    hints: says('must\\b.{0,80}\\b(?:still|crossed|folded)|fidget\\w*|seats?|criss|straight|getting up'),
    unless: FOR_SAFETY,
    notIn: SAFETY_DRILL,
    moves: [
      attention(
        3,
        'Swap this rule for: “Find a position that helps you, and leaves room for others.” Let pupils shift or keep a fidget, since for many, moving is how they stay with you.',
      ),
      sensory(
        3,
        'Drop the set position here, and let pupils shift, sway or use their hands as they need to. Holding one position can be painful enough to block out everything else.',
      ),
      anxiety(
        2,
        'Drop this rule, and say that moving is fine so long as others have room. Many pupils move to stay calm, and watching themselves for it adds to the strain.',
      ),
    ],
  },
  {
    id: 'withheld-break',
    names: says(
      '(?:stays?|kept|keep them) in (?:at|for|during|over)|(?:lose|miss|owe)s? (?:\\S+ ){0,4}(?:break|recess|play ?time|golden time|lunch)\\w*|no (?:toilet|bathroom|loo|restroom)|(?:finish|redo|done|complete)\\w* (?:\\w+ ){0,2}(?:at|during) (?:break|recess|lunch|play)\\w*',
    ),
    hints: says(
      '(?:until|unless|anyone|if|no)\\b.{0,80}\\b(?:break|recess|lunch|play|drinks?|yard)\\w*|lunch until|morning tea',
    ),
    overrules: ['penalty'],
    moves: [
      attention(
        3,
        'Drop this condition, so that everyone keeps their breaks, and find another time for anything left over. The pupils who find this hardest most need to move and recover.',
      ),
      anxiety(
        3,
        'Drop this condition, and say: “If this gets hard, show me and we will find a way.” Fear of going without a break makes it harder for a worried pupil to cope.',
      ),
      executive(
        2,
        'Drop this condition, and check in early with anyone who has stalled to agree one small next step. A threat does not help a pupil to start or to pace themselves.',
      ),
      sensory(
        2,
        'Drop this condition, and keep breaks, drinks and the toilet open to everyone. They are how an overloaded pupil recovers.',
      ),
    ],
  },
  {
    id: 'penalty',
    names: says(
      'detentions?|(?:whole|the) (?:table|team|class) loses|loses? an? (?:\\w+ )?point|forfeits?|demerits?|names? on (?:the )?board|clips? down|los(?:ers|ing \\w+) (?:do|does|runs?|has to|have to|clears?|cleans?|tid\\w+)',
    ),
    hints: says('los\\w+|sent out|strikes|take away|wrong'),
    unless: FOR_SAFETY,
    moves: [
      anxiety(
        3,
        'Drop the penalty, and say: “If this is hard today, give me a signal and we will find another way.” It tends to fall on pupils who are stuck or overloaded.',
      ),
      social(
        3,
        'Drop the penalty, and speak quietly to anyone who is finding this hard. Otherwise the same few pupils are shown up in front of classmates every time.',
      ),
      executive(
        2,
        'Swap the penalty for a private reminder and one clear next step. Forgetting or falling behind is seldom a choice, so a cost does not mend it.',
      ),
      attention(
        2,
        'Swap the penalty for a quiet signal and a chance to move. It would mostly fall on pupils who are already working hardest to stay with you.',
      ),
    ],
  },
  {
    id: 'public-scores',
    names: says(
      'leaderboard|(?:call|read|shout)s? out (?:their |your |the )?(?:scores?|marks?|results|times)|(?:scores?|marks|results|times) (?:\\w+ ){0,2}(?:read out|called out|posted|displayed|on the (?:wall|board))',
    ),
    hints: says('scores?|marks|rank\\w*|ladder|top and bottom|who got'),
    moves: [
      anxiety(
        3,
        'Keep these results private, with no names shown or scores read out, and say so beforehand. Dread of a public score can spoil the whole lesson.',
      ),
      social(
        3,
        'Have pupils compare their result only with their own last one, with no names or scores shared. A public order soon becomes a way of judging each other.',
      ),
    ],
  },
  {
    id: 'body-data',
    names: says('weigh (?:themselves|yourself|each other)|(?:own|their|your) BMI|body fat'),
    hints: says(
      'waist|(?:your|their|own) (?:body )?(?:weight|mass)|weights of the class|steps? on the scales|(?:who|line up)\\b.{0,30}heaviest',
    ),
    moves: [
      anxiety(
        3,
        'Use a made-up set of figures or measure objects here instead of pupils’ bodies. Having their size known can be deeply upsetting, and opting out would single them out.',
      ),
      social(
        3,
        'Swap pupils’ own measurements for number cards that you deal out. The task stays the same, and nobody’s body is compared or talked about.',
      ),
    ],
  },
  {
    id: 'home-life',
    names: says(
      "(?:your|their|own) family tree|baby photos?|who (?:had|has) an? (?:relative|(?:great-)*grand\\w+)|(?:mother|father)['’]?s['’]? day (?:cards?|gifts?|poem|letter)|(?:your|their) (?:parents?|family)\\S* (?:\\w+ )?(?:earn|income|jobs?|salary|budget|expenses)",
    ),
    hints: says('family|families|parents?|household|(?:your|own) (?:house|home)|mum|dad|presents|relative'),
    inQuestions: true,
    moves: [
      anxiety(
        3,
        'Let everyone use a made-up person or household here, and say so first. Some pupils’ own answer is painful or private, and opting out would show it.',
      ),
      social(
        3,
        'Make this about a character or a sample household that you supply. Nobody then has to show classmates how their own home or family differs.',
      ),
      communication(
        2,
        'Say plainly that an invented answer about home, or none, is fine here. A pupil who takes the request literally may otherwise tell more than they want to.',
      ),
    ],
  },
  {
    id: 'disclosure',
    names: says(
      'privilege walk|time (?:you|they) (?:were|was) bullied|worst thing that|(?:relative|grandparent|loved one) who (?:has )?(?:died|passed)|someone (?:you|they) (?:have )?lost',
    ),
    hints: says(
      'died|passed|dislike about|family ha(?:s|ve) ever|loss|you have had|divorced|secret|unsafe|painful|depressed|anyone (?:in|who)|drinks',
    ),
    overrules: ['own-experience', 'feelings'],
    inQuestions: true,
    moves: [
      anxiety(
        3,
        'Let everyone use a made-up example here, and say so first. Some pupils’ own answer is painful or unsafe to give in class, so name an adult they can talk to afterwards.',
      ),
      social(
        3,
        'Make this about a character, and ask nobody to tell their own story. What is told to classmates cannot be taken back, so name an adult for anyone who wants to talk.',
      ),
      communication(
        2,
        'Say plainly that an invented answer, or none, is fine here, and name an adult to talk to in private. A pupil who takes the prompt literally may tell more than they want to.',
      ),
    ],
  },
  {
    id: 'food-judged',
    names: says('food diary|lunch ?box audit|count (?:your|their) calories'),
    hints: says('(?:you|they) ate|(?:your|their|own) (?:lunch\\w*|breakfast|meals|diet|snack)'),
    moves: [
      anxiety(
        3,
        'Use sample meals here instead of pupils’ own food, and ask what each food does for the body. Having their eating counted or judged can make it frightening.',
      ),
      social(
        3,
        'Give everyone the same sample meals to work from, and drop any comparing of who eats best. Pupils seldom choose what they are given to eat.',
      ),
    ],
  },
  {
    id: 'boys-and-girls',
    names: says('boys (?:vs?\\.?|versus|against) girls|girls (?:vs?\\.?|versus|against) boys|boy\\W+girl'),
    hints: says('boys?(?! (?:and|or) )\\b.{0,60}\\bgirls?|girls?(?! (?:and|or) )\\b.{0,60}\\bboys?'),
    moves: [
      social(
        3,
        'Group pupils by table or by number here, and not by gender. Nobody then has to pick a side that does not fit, or feel that they stand for one.',
      ),
    ],
  },
  {
    id: 'reenactment',
    names: says(
      'slave auction|(?:act out|role[- ]?play|re-?enact|simulat\\w+|pretend)\\b.{0,60}\\b(?:slaves?|enslaved|segregation|holocaust|nazis|middle passage)',
    ),
    hints: says(
      '(?:play|are|be|assigned|half)\\b.{0,40}\\b(?:slaves|enslaved|nazis|guards|coloni[sz]ers)|segregate|simulate',
    ),
    moves: [
      anxiety(
        3,
        'Do not have pupils act this out. Use a first-hand account, say beforehand what it covers, and let anyone step out to a named adult.',
      ),
      social(
        3,
        'Swap the acting for a first-hand account that everyone studies together. Casting classmates as victims and oppressors does harm that outlasts the lesson.',
      ),
    ],
  },
  {
    id: 'spokesperson',
    hints: says(
      '(?:ask|get|have|can|will|call on)\\b.{0,50}\\b(?:tell|explain|say|share|describe|talk)\\w*|perspective',
    ),
    moves: [
      social(
        3,
        'Use a published voice here instead of asking a pupil to speak for people like them. Let anyone add their own experience if they offer.',
      ),
      anxiety(
        3,
        'Use a book or a recording for this, and do not single out a pupil to speak from their own life. Being made the example is hard to refuse in front of a class.',
      ),
    ],
  },
  {
    id: 'behaviour-chart',
    cue: says('(?:sticker|reward|behaviou?r|clip) charts?'),
    moves: [
      attention(
        3,
        'Leave out the chart, and give pupils who need to move a place to stand, a fidget or an errand. A chart only scores them, and does nothing to help them attend.',
      ),
      social(
        3,
        'Leave out the chart, and agree a private signal with any pupil who needs a reminder. A chart on show tells classmates who is struggling.',
      ),
      anxiety(
        3,
        'Leave out the chart, and tell pupils quietly what is going well. Being scored in view of others keeps a pupil on edge.',
      ),
      executive(
        2,
        'Swap the chart for a private list of the task’s steps that the pupil ticks. It helps with the doing, where a chart only scores the result.',
      ),
    ],
  },
  {
    id: 'strobe',
    cue: says('strobe|(?:flashing|disco) lights? (?:on|going)'),
    notIn: SAFETY_DRILL,
    moves: [
      sensory(3, 'Leave out the flashing light and use a steady one. Flashing can bring on seizures and migraines.'),
    ],
  },
].map(harmful);
