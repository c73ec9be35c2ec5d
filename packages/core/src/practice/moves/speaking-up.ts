import { anyOf, does, says } from '../triggers/cues';
import { ABOUT_HOME, ALONE, COMPANY_SETTLED, HAS_THINKING_TIME, IN_PAIRS } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';

export const SPEAKING_UP: readonly Kind[] = [
  {
    id: 'questioning',
    names: says(
      'ask (?:the )?(?:class |students |pupils |learners |children |them )?(?:what|why|how|which|who|where|if|whether)|ask(?=[:,] ?["“])|questioning|Q ?& ?A|hands up',
    ),
    hints: says(
      'ask(?:ed|ing)?\\b.{0,80}\\b(?:what|why|how|which|who|if|name|think|consider|speculate|suggest\\w*)|(?<!their )questions?|elicit',
    ),
    unless: ABOUT_HOME,
    size: 1,
    byAdult: true,
    moves: [
      communication(
        3,
        'Show the question as you ask it, then wait ten seconds without rewording it. Let pupils answer by writing or pointing as well as aloud.',
        { done: HAS_THINKING_TIME },
      ),
      anxiety(
        2,
        'Let pupils try their answer on a neighbour before you take any, and accept “Come back to me”. Nobody then has to risk a first attempt in front of the class.',
        { unless: IN_PAIRS },
      ),
      attention(
        2,
        'Have everyone jot an answer and hold it up together when you ask this. All pupils then have something to do, instead of waiting while one speaks.',
        { done: says('whiteboards?|MWBs?') },
      ),
      literacy(
        1,
        'If this question goes on the board, read it out and explain its key word before you take answers. Everyone then gets the same thinking time.',
      ),
      executive(
        1,
        'Ask one thing at a time here, and leave the question on the board with answers jotted beneath it. Pupils then need not hold it in mind while they think.',
      ),
      sensory(
        1,
        'Take answers to this one at a time, after a silent moment to think. A burst of calling out is overwhelming for pupils who are sensitive to noise.',
      ),
      social(
        1,
        'Say how you want answers before you ask this: hands, calling out or telling a neighbour. Pupils who miss unspoken rules then do not get it wrong in public.',
      ),
    ],
  },
  {
    id: 'recap',
    names: says('recap\\w*|retrieval(?! chart)|brain dump'),
    hints: says('review\\w*|revis\\w+|recall|remember|previous|last (?:lesson|week|time)|prior|yesterday'),
    size: 0,
    byAdult: true,
    strength: 'Earlier learning is brought back first, which helps pupils who have forgotten it or were away.',
    moves: [
      executive(
        2,
        'Put up one example or picture from the earlier work before this recap, and let pupils look back in their books. A cue brings back what a bare question cannot.',
        { unless: says('closed|memory|no notes|without') },
      ),
      anxiety(
        2,
        'Say before the recap: “Forgetting some of this is normal. It shows me what to go over.” Make sure that anyone who was away has something to look at.',
      ),
      attention(
        1,
        'Keep the recap brief, and have everyone stand or signal for each answer. All pupils then have something to do from the first minute.',
        { unless: ALONE },
      ),
      communication(
        1,
        'Offer two or three possible answers to point to during the recap. A pupil may know it well and still be unable to call up the word.',
      ),
    ],
  },
  {
    id: 'share-back',
    names: says(
      'report back|share[- ]out|feed ?back to (?:the )?class|(?:share|report|read)(?: \\S+){0,5} (?:with|to) the (?:rest of the |whole )?class|(?:to|volunteers|groups?|few) shares? (?:their|what)',
    ),
    hints: says('shar\\w+|report\\w*|feed ?back|tell the class|read\\w* (?:\\w+ )?out|volunteers?'),
    size: 1,
    byAdult: true,
    overrules: ['group-work', 'pair-work'],
    moves: [
      anxiety(
        2,
        'Tell pupils before they start that some will share, and ask quietly who is willing. Let them do it from their seat, or have you show it for them.',
      ),
      communication(
        2,
        'Give a minute to settle on one thing to share, and let pupils read it, show it or have someone else say it. They then need not compose it aloud with everyone waiting.',
      ),
      social(
        2,
        'Show the order for sharing, and give listeners one set reply, such as “One thing I noticed was…”. Nobody has to guess when to speak or how theirs went down.',
      ),
      sensory(
        1,
        'Wait for quiet before each pupil shares, and thank them with a wave in place of clapping. Side talk and applause make it hard for some to listen.',
      ),
      attention(
        2,
        'Keep each turn at sharing short, and have listeners stand or signal when they hear something like their own. It gives them a reason to listen and a chance to move.',
      ),
    ],
  },
  {
    id: 'set-question',
    names: says(
      '^(?:what|why|how|which|who|where)\\b(?!.{0,80}\\b(?:we|I|me|many|much|about)\\b)(?: \\S+){4,28}(?=\\?$)|^(?:name|state|mention) (?!game|tag)(?:\\w+ ){2,12}\\w+',
    ),
    hints: says('\\w(?=\\?)|^(?:name|state|mention|give|supply|identify)'),
    unless: ABOUT_HOME,
    size: 0,
    inQuestions: true,
    moves: [
      communication(
        2,
        'Keep this question in view and allow quiet time to think, then take answers in speech, in writing or as key words. Some pupils know more than they can put into a sentence on demand.',
      ),
      literacy(
        2,
        'Read this question aloud as pupils look at it, and have them pick out its key words with you. Pupils can then spend their effort on the answer.',
      ),
      anxiety(
        1,
        'Say that a first try at this question can be changed, and that “I’m not sure yet” is allowed. Let pupils check theirs quietly with you before anyone else hears it.',
      ),
      social(
        1,
        'Have pupils think about this question alone, then compare with a neighbour you name, starting “I thought…, what about you?” Nobody has to find a partner or an opening.',
        { done: COMPANY_SETTLED },
      ),
      executive(
        1,
        'Show this question by itself, and have pupils say what it asks for before they answer. With nothing else in view, they are less likely to drift to a different one.',
      ),
      attention(
        1,
        'Once pupils have an answer to this question, have them stand and take it to someone across the room. It breaks up the sitting without leaving the work.',
      ),
      sensory(
        1,
        'Give a properly quiet minute for thinking about this question, with ear defenders to hand and no talking over it. Some pupils cannot think while there are voices.',
      ),
    ],
  },
  {
    id: 'presenting',
    names: anyOf(
      does('present', 'to|their|your|its|findings'),
      says(
        'presentations|elevator pitch|pitch (?:to|their|it)|(?:give|deliver|make)s? (?:\\S+ ){1,3}(?:speech|talk|presentation|oral)|speaks? for (?:\\S+ )(?:min|sec)\\w*|lectern|podium',
      ),
    ),
    hints: says('present\\w*|speech\\w*|pitch|oral|speaks?|each speaker|tell the class'),
    size: 2,
    overrules: ['share-back', 'group-work', 'pair-work'],
    moves: [
      anxiety(
        3,
        'Let pupils choose how to present: to the class, to a small group, to you alone or by recording. Show the order in advance, and say that stopping and starting again is fine.',
      ),
      communication(
        3,
        'Let presenters read from cards, point to their work or share the speaking with someone. Respond to what they get across, and not to how smooth it sounds.',
      ),
      executive(
        2,
        'Give presenters a card with three prompts: what this is about, the main point, how I will finish. Allow one run-through, so the order is not held in mind under pressure.',
      ),
      social(
        2,
        'Agree how the audience responds before anyone presents, such as one thing that they learnt. Every speaker then gets the same reception, and nobody has to guess what to say.',
      ),
      attention(
        2,
        'Give the audience one thing to note from each presentation, and a stretch after every two or three. Sitting through the others is often the hardest part.',
      ),
      sensory(
        1,
        'Keep the room quiet while each pupil presents, and thank speakers with a wave in place of clapping. Sudden applause is painful for some.',
      ),
      literacy(
        1,
        'Let presenters speak from pictures or a few key words. Nobody should have to write a full script, or read one aloud to an audience.',
      ),
    ],
  },
  {
    id: 'performing',
    names: says(
      'performances?|perform\\w*(?! (?:the|an?) (?:\\w+ )?(?:experiment|test|calculation|investigation|task|operation|exercise|movement))|showcase|show back',
    ),
    hints: says('recite|show|solos?|concert|stage|audience'),
    unless: says(
      'performances you|(?:(?:discussion|review|description|recording|video|analysis) of|about|review|discuss|describe) (?:the|an?|this|his|her) (?:\\w+ )?performances?|perform\\w* (?:the|an?|this|that|each|these) (?:\\w+ )?(?:action|check|search|command|instruction)s?',
    ),
    size: 2,
    overrules: ['group-work', 'pair-work'],
    moves: [
      anxiety(
        3,
        'Let pupils choose who watches them perform: everyone, a few classmates or only you. Show the order in advance, and say that stopping and starting again is fine.',
      ),
      social(
        2,
        'Before anyone performs, agree that the audience replies only with one thing that worked. Nobody has to guess what to say, or read the room to learn how it went.',
      ),
      attention(
        2,
        'Give the audience one thing to spot in each performance, and a chance to move between turns. Waiting and watching is often harder than performing.',
      ),
      sensory(
        2,
        'Have the audience wave instead of clapping or cheering after each performance, and keep a place at the back for anyone. Bursts of applause are painful for some pupils.',
      ),
      executive(
        1,
        'Put up the running order, and let performers keep a cue card where they can see it. Nerves push the next part out of mind.',
      ),
      communication(
        1,
        'Agree a visible signal for starting each performance, and one that a performer can give for “I need a moment”. Neither then depends on finding words under pressure.',
      ),
    ],
  },
  {
    id: 'role-play',
    names: says(
      'role[- ]?play\\w*|act(?:s|ing)? (?:\\w+ )?out|hot[- ]?seat\\w*|freeze[- ]frames?|tableaux?|still (?:image|picture)s?|conscience alley|dramati[sz]e|charades|mime|improv',
    ),
    hints: says('act\\w*|improvis\\w+|in role|pretend|scenes?|skits?|character|rehears\\w+|play|simulation|devis\\w+'),
    unless: says('^write|script\\w* (?:an?|their|own)'),
    size: 2,
    strength: 'Pupils can show ideas through movement and voice, which gives a way in besides writing.',
    moves: [
      anxiety(
        3,
        'Let pupils watch a go before they act, and offer a part such as director or prompter. Nobody should have to make something up on the spot while being watched.',
      ),
      communication(
        2,
        'Give time to settle what each person will say or show before the acting, and allow a prompt card. A part played by gesture alone counts in full.',
      ),
      social(
        3,
        'Say exactly what each part involves before the acting, and mark when pupils go into and out of role. Agree a sign that anyone can use to pause it.',
      ),
      executive(
        2,
        'Have pupils fix how the acting starts, what happens and how it ends, and jot that on a card. They then have something to return to when ideas run off.',
      ),
      sensory(
        2,
        'Give everyone a marked space for the acting, and make touch and any costume optional. Agree a silent signal for stopping, so that you need not shout over the noise.',
      ),
      attention(
        1,
        'Get pupils on their feet to try the acting early, and give anyone watching one thing to spot. Long planning and long waiting are where attention goes.',
      ),
      literacy(
        1,
        'Read out any card or script before the acting, and let pupils use their own words. Taking a part then does not depend on reading at sight.',
      ),
    ],
  },
  {
    id: 'chorus',
    names: says('choral\\w*|chant\\w*|call and response|repeat after|listen and repeat|in unison|echo read\\w*'),
    hints: says('together|aloud|repetition|recite|drill|count\\w*'),
    size: 1,
    moves: [
      communication(
        2,
        'Let pupils join in by mouthing, tapping or pointing along, as well as by voice. Leave a beat before each response for those who take longer to start speaking.',
      ),
      sensory(
        2,
        'Keep the voices at speaking volume, with a whispered round, and let pupils be at the edge. A whole class in unison can be painfully loud.',
      ),
      attention(
        2,
        'Give each part an action, and have pupils stand to do it as they say it. Moving with the words holds attention through the repeats.',
        { done: says('actions?|motions?|gestures?') },
      ),
      literacy(
        1,
        'Show the words in large print and point to each as everyone says it. Pupils then link sound to spelling without having to read alone.',
      ),
      anxiety(
        1,
        'Let pupils listen for a round before they join in, and correct slips with the whole group. A worried pupil can then practise under cover of the other voices.',
      ),
    ],
  },
];
