import { anyOf, does, says } from '../triggers/cues';
import { IN_COMPANY, LOOSE_PIECES } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';
import { BY_HAND } from './handwork';

export const HANDS_ON: readonly Kind[] = [
  {
    id: 'painting',
    names: anyOf(
      does('paint'),
      says('watercolou?rs?|(?:mix|mixing) (?:\\w+ )?(?:paints?|colou?rs|tints)|tie[- ]dye|ink up|acrylics'),
    ),
    hints: says('paints?|ink|dye|print\\w*|glaze|^painting|brush'),
    unless: says('words|with words'),
    size: 2,
    overrules: ['messy', 'colouring'],
    strength: BY_HAND,
    moves: [
      sensory(
        3,
        'Put out gloves, long-handled tools and a damp cloth, and let pupils wash whenever they need to. The feel or smell of wet colour on skin is unbearable for some.',
      ),
      anxiety(
        2,
        'Give everyone a scrap to test colours and marks on, and show how to work over a slip. Marks that cannot be rubbed out stop some pupils from starting.',
      ),
      executive(
        2,
        'Set out each place the same way, and show the order of work as three or four pictures, ending with where wet work goes. Give five minutes’ notice before clearing up.',
      ),
      attention(
        1,
        'Let pupils stand to work and step back to look, and have a job ready for any drying time. Waiting with wet materials in reach is hard.',
      ),
      social(
        1,
        'Say which colours and tools are shared, and give the words “Can I have that after you?” Agree that nobody touches or judges another’s work.',
      ),
      communication(
        1,
        'Show each technique as you name it, and keep samples that pupils can point to. They can then ask for the effect they want without describing it.',
      ),
    ],
  },
  {
    id: 'designing',
    names: does('design|invent|devise', 'an?|own'),
    hints: says('design|invent|create|make up|come up|devise|develop'),
    unless: says('posters?|leaflets?|brochures?|advert\\w*|comic\\S*'),
    size: 2,
    strength: 'The task is open, so pupils can bring their own interests and ideas to it.',
    moves: [
      executive(
        3,
        'Put up two or three things that each creation must have, and offer a simple starting version to adapt. A wide-open task gives some no place to begin or stop.',
      ),
      anxiety(
        2,
        'Ask for a quick, rough first version, and show that several quite different results would all be good. Pupils who look for the one right answer can then start.',
      ),
      communication(
        1,
        'Let pupils show you what they have in mind with a rough try, before they describe it. Ask either-or questions if “What is your idea?” draws a blank.',
      ),
      attention(
        1,
        'Let pupils build their own interests into what they create, and give five minutes’ notice before the end. Deep focus is an asset here, but hard to leave.',
      ),
      social(
        1,
        'Say whether borrowing an idea is allowed here, and give the words “Can I try your idea?” Pupils who care about fairness then know the rule.',
      ),
    ],
  },
  {
    id: 'observing',
    names: says(
      'microscopes?|hand lens\\w*|magnif\\w+ glass\\w*|magnifiers|pond dip\\w*|(?:lift|turn over|look under) (?:logs|stones|rocks)',
    ),
    hints: says('^(?:\\w+ ){0,4}(?:observe|examine|look|study|inspect|watch|handle|feel)|pass\\w* a?round|hunt'),
    size: 2,
    strength: 'Pupils find out at first hand, so the learning does not rest on talk and print alone.',
    moves: [
      executive(
        2,
        'Give two or three things to look for, one at a time, with a place to note each. “Observe carefully” does not tell a pupil where to start or when to stop.',
      ),
      communication(
        2,
        'Offer a few describing words with pictures, and let pupils point to or sketch what they notice. Sharp observers are not always quick describers.',
      ),
      sensory(
        2,
        'Say what pupils will be examining before they meet it, and let them choose how close to get. Looking without touching, or working from a photo, counts in full.',
      ),
      attention(
        2,
        'Set the looking as short hunts, each for one detail, with a moment to move between them. Let anyone who is absorbed stay with it a little longer.',
      ),
      literacy(
        1,
        'Let pupils capture what they notice as a sketch or photo with a word or two. Their time then goes on looking, and not on spelling.',
      ),
      social(
        1,
        'Fix the order for having a close look, and how long each turn lasts. Nobody then has to push in to see.',
      ),
    ],
  },
  {
    id: 'sorting',
    names: anyOf(does('sort(?! out| themselves)|classify|categori[sz]e'), says('(?:card|word) sort')),
    hints: says('sort|sorting activity|group|divide|separate|columns?|hoops?'),
    size: 2,
    strength: 'Pupils show their thinking by where they put things, which asks for little writing or speech.',
    moves: [
      executive(
        3,
        'Place the first item together, then have pupils sort a few at a time, with a “not sure” place for hard ones. Facing them all at once makes it hard to start.',
      ),
      literacy(
        2,
        'Read out any words on the items and headings before the sorting, and add a small picture where you can. Pupils then sort by meaning, and not by what they can decode.',
      ),
      communication(
        2,
        'Let where a pupil puts an item stand as their answer, and ask about just one, offering “This goes here because…”. They can then show more than they can say.',
      ),
      attention(
        2,
        'Let pupils do the sorting on their feet, with the items on slips and the groups spread well apart. Moving each one keeps hands and mind on the task.',
      ),
      social(
        2,
        'Deal the items out, so that each pupil places their own in turn, and agree to ask before moving anyone else’s. One person then cannot do all the sorting.',
        { only: IN_COMPANY },
      ),
      anxiety(
        1,
        'Say that anything can be moved again during the sorting, and that some items are meant to be tricky. Pupils then need not be certain before they place one.',
      ),
    ],
  },
  {
    id: 'ordering',
    names: anyOf(
      does('sequence|rank'),
      says(
        '(?:put|place|arrange|rearrange|number|glue|stick)\\w* (?:\\S+ ){1,6}in (?:the )?(?:\\w+ )?order|diamond (?:nine|9)|(?:make|draw|create|compile|build) (?:\\S+ ){1,3}time ?line',
      ),
    ),
    hints: says('order\\w*|sequenc\\w+|(?:re)?arrange|time ?line|unjumble'),
    unless: says('order (?:an?|one|food|drinks?)|(?:work|in) order to|the work order'),
    size: 2,
    strength: 'Pupils show their thinking by where they put things, which asks for little writing or speech.',
    overrules: ['sentence-work'],
    moves: [
      executive(
        3,
        'Have pupils fix the first and last items, then fit the rest in one at a time, in a form that they can move about. They then need not hold the whole order in mind.',
      ),
      literacy(
        2,
        'Read the items aloud before pupils put them in order, and let them number or move them instead of writing them out. The effort then goes on the sequence.',
      ),
      attention(
        2,
        'Let pupils lay the order out large, along a table or the floor, and walk it through to check. Moving along it keeps their mind on the sequence.',
      ),
      communication(
        1,
        'Let the order that pupils make stand as their answer, and offer “This comes before that because…” for one pair. They can then show more than they can say.',
      ),
      anxiety(
        1,
        'Let pupils check their order with you before it is final. One early slip then does not mean redoing it all.',
      ),
      social(
        2,
        'Share the items out, so that each pupil places their own in turn, and agree to ask before moving anyone else’s. One person then cannot do all the ordering.',
        { only: IN_COMPANY },
      ),
    ],
  },
  {
    id: 'matching',
    names: anyOf(does('match', 'to|with|up|and'), says('matching (?:activity|task|exercise)|match[- ]up|tarsia')),
    hints: says('match|pair|connect|link|join|draw a line'),
    size: 1,
    strength: 'Pupils answer by matching, so they can show what they know with little writing.',
    moves: [
      executive(
        2,
        'Have pupils make the matches that they are sure of first, and mark off each as it is used. Fewer choices are then left to hold in mind.',
      ),
      literacy(
        2,
        'Read out any words in both sets before the matching starts. Pupils then match by meaning, and not by what they can decode.',
      ),
      attention(
        1,
        'Put the items on cards that pupils can spread out and match standing up. Moving them keeps hands and mind on the task.',
        { unless: LOOSE_PIECES },
      ),
      anxiety(
        1,
        'Say that any match can be changed, and let pupils check the first two with you. They then need not fear that one slip will throw out the rest.',
      ),
      communication(
        1,
        'Let pupils show each match by pointing, and say it back for them in a sentence. They hear the wording without having to produce it first.',
      ),
    ],
  },
  {
    id: 'sensory-exploring',
    names: says(
      'feely (?:bag|box)\\w*|feel (?:\\w+ ){1,4}in(?:side)? (?:a|the) (?:bag|box)|sensory (?:story|bins?|trays?|play)',
    ),
    hints: says('feel|touch|spray\\w*|textures?|smell|trays?|fan'),
    size: 2,
    byAdult: true,
    strength: BY_HAND,
    moves: [
      sensory(
        3,
        'Check allergies, then offer one sensation at a time, from a distance first, and let each pupil come to it. Stop at any sign of dislike.',
      ),
      communication(
        3,
        'Give the same cue before each thing is offered, then wait at least ten seconds. Treat a look, a reach or a turn away as an answer, and act on it.',
      ),
      anxiety(
        2,
        'Let pupils know what is coming before they feel it, and let them watch someone else first. Not knowing what they will touch is frightening for some.',
      ),
      attention(
        2,
        'Keep each thing out of sight until its turn, and have more than one going round. Pupils then have less waiting, and one thing to attend to.',
      ),
    ],
  },
  {
    id: 'tasting',
    names: anyOf(does('taste|sniff'), says('tasting|taste test')),
    hints: says('tast\\w+|smell|eat(?! together| lunch)|try|tries|sample|serve'),
    unless: says('(?:salt|pepper|sugar|honey|season\\w*) to taste'),
    size: 1,
    moves: [
      sensory(
        3,
        'Make tasting or smelling a free choice, say exactly what each thing is, and check allergies first. Looking and describing count as taking part, with no coaxing.',
      ),
      anxiety(
        2,
        'Tell pupils ahead what will be offered, and that “No, thank you” is a complete answer. Fear of having to try something can spoil the whole lesson.',
      ),
      social(
        1,
        'Give pupils a polite way to decline or dislike what is offered, such as “Not for me, thanks”. Agree that nobody comments on what others try.',
      ),
    ],
  },
  {
    id: 'dissection',
    names: says(
      'dissect\\w*\\b.{0,80}\\b(?:hearts?|kidneys?|lungs?|eyes?|frogs?|fish|rats?|pigs?|squid|pellets?)|(?:heart|kidney|lung|eye|frog|fish|rat|pig|squid|pellet) dissection',
    ),
    hints: says('scalpel|cut open|pellets'),
    size: 2,
    overrules: ['observing', 'experiment', 'cutting'],
    moves: [
      sensory(
        3,
        'Air the room for the dissection, and let pupils choose to handle, watch or work from photographs. Have anyone who feels faint sit down at once.',
      ),
      anxiety(
        3,
        'Tell pupils about the dissection a lesson ahead, and describe what they will see. Offer a model or pictures as an equal choice.',
      ),
      executive(
        2,
        'Give the dissection as numbered photos, each with one thing to do and one to find. Pupils can follow it with full hands, and need not recall a demonstration.',
      ),
    ],
  },
];
