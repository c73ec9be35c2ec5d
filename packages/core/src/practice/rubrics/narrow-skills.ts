import type { SkillRubric } from './rubric';

/** Their words are exact, and overlap the broader skills' words, so they are tried first. */
export const NARROW_SKILLS: readonly SkillRubric[] = [
  {
    cue: /\b(?:(?:area model|grid method|box method|partial products))\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Partitioning',
        levels: [
          'Builds each number with tens and ones',
          'Splits the numbers on a ready-drawn grid',
          'Draws a grid and labels it with each number’s parts',
          'Splits the numbers another way and compares the two',
        ],
      },
      {
        name: 'Partial products',
        levels: [
          'Fills in one box, with a multiplication chart',
          'Fills in the boxes with an example alongside',
          'Works out every box, keeping the place value right',
          'Finds missing factors from a part-filled grid',
        ],
      },
      {
        name: 'Total',
        levels: [
          'Points to the boxes to be added',
          'Adds the boxes with the sum set out',
          'Adds all the partial products and checks by estimating',
          'Links each box to a line of the column method',
        ],
      },
    ],
    supports: [
      'Give ready-drawn grids, base ten blocks and a multiplication chart.',
      'Give worked examples that fade: fully done, half done, then blank.',
    ],
  },
  {
    cue: /\b(?:fractions?,? (?:and |to |into )?(?:decimals?|percent\w*)(?:,? (?:and|to) \w+)?|decimals? (?:to|into|and) (?:fractions?|percent\w*)|FDP)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Showing the value',
        levels: [
          'Shades a given amount on a hundred square',
          'Writes a shaded amount in two forms',
          'Shows one value as a fraction, a decimal and a percentage',
          'Places mixed forms on one number line',
        ],
      },
      {
        name: 'Converting',
        levels: [
          'Matches cards for a half and a quarter',
          'Converts tenths and hundredths with a chart',
          'Converts in either direction, showing the method',
          'Converts values above one, and recurring decimals',
        ],
      },
      {
        name: 'Comparing',
        levels: [
          'Points to the larger of two shaded amounts',
          'Compares two values in the same form',
          'Converts in order to compare different forms',
          'Chooses the handiest form for a problem and says why',
        ],
      },
    ],
    supports: [
      'Keep hundred squares and a chart of common equivalents on every table.',
      'Give matching cards to sort before any written work.',
    ],
  },
  {
    cue: /\b(?:improper fractions|mixed numbers)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Showing the value',
        levels: [
          'Builds a whole from equal parts',
          'Draws a value greater than one',
          'Matches drawings to both written forms',
          'Places both forms on a number line',
        ],
      },
      {
        name: 'Converting',
        levels: [
          'Counts the wholes and the parts left in a picture',
          'Converts with bars alongside',
          'Converts in both directions by calculating',
          'Chooses the handier form for a problem',
        ],
      },
      {
        name: 'Explaining',
        levels: [
          'Says how many parts make one whole',
          'Describes the steps they took',
          'Explains why both forms are equal',
          'Explains the error in a wrong conversion',
        ],
      },
    ],
    supports: [
      'Keep fraction circles and strips on every table.',
      'Give one worked example for each direction, with its picture.',
    ],
  },
  {
    cue: /\b(?:calculat\w+ (?:the )?(?:speed|density|acceleration|force|pressure|resistance|current|power|energy|work done|moles?|momentum|mass|weight|magnification|efficiency|concentration)|ohm['’]s law)\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Formula',
        levels: [
          'Matches each quantity to its symbol',
          'Picks the formula from a short list',
          'Writes the right formula and substitutes the values',
          'Links two formulae to solve a longer problem',
        ],
      },
      {
        name: 'Rearranging',
        levels: [
          'Points to the quantity that is missing',
          'Finds it with a formula triangle or worked example',
          'Rearranges to find any of the quantities',
          'Explains how changing one quantity affects another',
        ],
      },
      {
        name: 'Units',
        levels: [
          'Matches a unit to what it measures',
          'Copies the unit from an example',
          'Gives each answer with the right unit',
          'Converts units before calculating',
        ],
      },
    ],
    supports: [
      'Give a frame with one line each for formula, numbers, answer and unit.',
      'Keep a formula card and a calculator on every desk.',
    ],
  },
  {
    cue: /\b(?:(?:classif\w+|identif\w+).{0,40}\bkeys?|(?:classification|dichotomous|branching) (?:keys?|database))\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Observing features',
        levels: [
          'Points to one feature of a living thing',
          'Answers a yes or no question about it',
          'Picks out the features that tell similar things apart',
          'Explains why some features are more useful than others',
        ],
      },
      {
        name: 'Using a key',
        levels: [
          'Follows one branch with a partner',
          'Follows a short key with pictures',
          'Follows a key to name each example correctly',
          'Writes a key of their own that works',
        ],
      },
      {
        name: 'Grouping',
        levels: [
          'Matches one example to its group',
          'Sorts familiar examples into given groups',
          'Gives the feature that puts each in its group',
          'Explains a case that is hard to place',
        ],
      },
    ],
    supports: [
      'Give a large key with pictures, and a counter to move along it.',
      'Use clear photos or real specimens, a few at a time.',
    ],
  },
  {
    cue: /\b(?:search engines?|(?:reliab\w+|trust\w*|credib\w+).{0,30}(?:websites?|online|sources)|(?:websites?|sources?|information).{0,20}(?:reliable|trustworthy|credible)|fake news)\b/i,
    field: 'computing',
    criteria: [
      {
        name: 'Searching',
        levels: [
          'Types a given search and opens a result',
          'Picks key words from a question',
          'Changes the key words to get better results',
          'Uses filters or exact phrases, and explains the effect',
        ],
      },
      {
        name: 'Checking a source',
        levels: [
          'Finds who made a page',
          'Uses a checklist to look at its author and date',
          'Judges a source from its author, purpose and date',
          'Spots bias or advertising, and explains the signs',
        ],
      },
      {
        name: 'Comparing',
        levels: [
          'Finds one fact on a page',
          'Looks for the same fact on a second site',
          'Decides what to trust after comparing sources',
          'Traces a claim back to where it began',
        ],
      },
    ],
    supports: [
      'Give a short list of sites to start from, with a three-question checklist.',
      'Offer text-to-speech and a reader view that hides adverts.',
    ],
  },
  {
    cue: /\b(?:(?:online|internet|e-?) ?safety|stay\w* safe online|cyber-?bullying)\b/i,
    field: 'personal',
    criteria: [
      {
        name: 'Spotting risks',
        levels: [
          'Sorts pictures into safe and not sure',
          'Names a risk in a made-up situation',
          'Explains what makes a message, link or request risky',
          'Spots a risk that is disguised as something friendly',
        ],
      },
      {
        name: 'Protecting information',
        levels: [
          'Picks out one detail to keep private',
          'Sorts details into share and keep private',
          'Explains how to protect accounts and personal details',
          'Advises someone else on their settings, with reasons',
        ],
      },
      {
        name: 'Getting help',
        levels: [
          'Points to an adult to tell',
          'Says when to tell someone',
          'Describes how to block, report and tell an adult',
          'Explains how to help a friend to get help',
        ],
      },
    ],
    supports: [
      'Use made-up messages and characters, never a pupil’s own experience.',
      'Give a picture card of the steps: stop, save, block, tell.',
    ],
  },
  {
    cue: /\b(?:conjugat\w+|verb endings|(?:preterite|passé composé|perfect tense|imperfect)|(?:verbs?|tenses?)\b.{0,40}\b(?:French|Spanish|German))\b/i,
    field: 'language',
    criteria: [
      {
        name: 'Forming verbs',
        levels: [
          'Matches a pronoun to its verb on cards',
          'Adds the ending with a verb table alongside',
          'Forms the verb correctly for each person',
          'Applies the pattern to new verbs and notes exceptions',
        ],
      },
      {
        name: 'In sentences',
        levels: [
          'Completes a model sentence from two options',
          'Changes the person in a model sentence',
          'Writes or says own sentences with the right form',
          'Uses the forms in questions and negatives',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Picks the correct one of two forms',
          'Fixes an ending once it is pointed out',
          'Finds and fixes own slips with the table',
          'Explains the rule to someone else',
        ],
      },
    ],
    supports: [
      'Give stems and endings on cards of two colours, to put together.',
      'Keep a verb table on the desk, with audio to replay.',
    ],
  },
  {
    cue: /\b(?:what it means to|beliefs?|believe|worship|religio\w+|festivals?|pilgrimage|parables?|(?:christian|muslim|hindu|sikh|jew|buddhist)\w*)\b/i,
    field: 'humanities',
    criteria: [
      {
        name: 'Knowledge',
        levels: [
          'Names one belief, practice or example',
          'Describes it with pictures or notes nearby',
          'Explains {topic} with accurate examples',
          'Shows how it differs between people or communities',
        ],
      },
      {
        name: 'Meaning',
        levels: [
          'Picks out something that matters to people',
          'Says why it matters to them',
          'Explains how it shapes what people do',
          'Connects it to a story, text or teaching',
        ],
      },
      {
        name: 'Own response',
        levels: [
          'Shows what they think, or asks a question',
          'Gives a view with a reason',
          'Compares own view with another, fairly',
          'Explains how the learning has changed or confirmed their view',
        ],
      },
    ],
    supports: [
      'Give objects, photos and short first-person accounts to explore.',
      'Let pupils respond about an invented character, so that nobody has to share their own beliefs.',
    ],
  },
  {
    cue: /\b(?:throw\w* and catch\w*|catching|(?:overarm|underarm) throw\w*|throw\w* (?:overarm|underarm))\b/i,
    field: 'pe',
    criteria: [
      {
        name: 'Throwing',
        levels: [
          'Rolls or throws towards a large, near target',
          'Throws to a partner who is close by',
          'Throws so that a partner can catch it in most tries',
          'Changes force and height for a moving or distant target',
        ],
      },
      {
        name: 'Catching',
        levels: [
          'Traps or catches a large, slow ball',
          'Catches a gentle throw with two hands',
          'Moves into line and catches in most tries',
          'Catches on the move or with one hand',
        ],
      },
      {
        name: 'Improving',
        levels: [
          'Picks a ball and a distance that suit them',
          'Names one thing that helps',
          'Uses feedback to beat own earlier result',
          'Gives a partner a tip that works',
        ],
      },
    ],
    supports: [
      'Offer a choice of ball, beanbag or scarf, and of distance.',
      'Show the key points on picture cards, and use a visual stop signal.',
    ],
  },
  {
    cue: /\b(?:lino\w*|print(?:making|ing)|(?:block|mono|relief|screen)[- ]?prints?)\b/i,
    field: 'art',
    criteria: [
      {
        name: 'Design',
        levels: [
          'Chooses a shape or motif from examples',
          'Draws a simple design that will print',
          'Plans a design with clear light and dark areas',
          'Develops a repeat or layered design from studies',
        ],
      },
      {
        name: 'Making the block',
        levels: [
          'Presses or cuts a line, with the block held in a bench hook',
          'Follows the main lines of the design',
          'Works safely to make clean lines and textures',
          'Reworks the block after a test print',
        ],
      },
      {
        name: 'Printing',
        levels: [
          'Makes one print',
          'Inks the whole block and prints it',
          'Makes even, well-placed prints',
          'Lines up repeats or a second colour accurately',
        ],
      },
    ],
    supports: [
      'Offer foam or soft-cut blocks, a bench hook and gloves.',
      'Show the stages in photos, with scrap paper for test prints.',
    ],
  },
  {
    cue: /\b(?:stop[- ]?motion|animation)\b/i,
    isProduct: true,
    field: 'making',
    isForAnySubject: true,
    criteria: [
      {
        name: 'Content',
        levels: [
          'Shows one moment[ of {topic}]',
          'Shows several moments in order',
          'Shows every key stage[ of {topic}] so that a viewer can follow',
          'Adds captions or a voice that explains what is happening',
        ],
      },
      {
        name: 'Movement',
        levels: [
          'Takes two frames with a change between them',
          'Moves a figure across several frames',
          'Uses small, even moves so that the action looks smooth',
          'Varies the size of moves to change speed',
        ],
      },
      {
        name: 'Planning',
        levels: [
          'Puts given pictures in order',
          'Sketches the main scenes',
          'Follows own storyboard through to the end',
          'Changes the plan after watching a test',
        ],
      },
    ],
    supports: [
      'Fix the camera in place, and offer ready-made figures and backgrounds.',
      'Give a storyboard with one box for each scene.',
    ],
  },
  {
    cue: /\b(?:character (?:description|profile)|describ\w+ (?:a|the|your) character)\b/i,
    isProduct: true,
    field: 'writing',
    criteria: [
      {
        name: 'Appearance',
        levels: [
          'Names one thing about how the character looks',
          'Adds describing words to several features',
          'Picks details that build one clear impression[ of {topic}]',
          'Uses a small detail to hint at something hidden',
        ],
      },
      {
        name: 'Personality',
        levels: [
          'Picks a word for what the character is like',
          'Gives an action that goes with that word',
          'Shows personality through what they do and say',
          'Shows two sides of the character',
        ],
      },
      {
        name: 'Word choice',
        levels: [
          'Uses a describing word from a word bank',
          'Chooses own adjectives that fit',
          'Uses exact words and a comparison that creates a picture',
          'Carries one image through several sentences',
        ],
      },
    ],
    supports: [
      'Give a picture of the character to label, inside and out, before writing.',
      'Offer a word bank sorted into looks, moves and speaks.',
    ],
  },
  {
    cue: /\b(?:topic sentences?|(?:use|using|organi[sz]e \w+ into|write in) paragraphs)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Grouping ideas',
        levels: [
          'Sorts sentences into two given topics',
          'Keeps sentences on one topic together',
          'Starts a new paragraph for each change of topic, time or place',
          'Varies paragraph length for effect',
        ],
      },
      {
        name: 'Opening sentences',
        levels: [
          'Picks the sentence that tells the topic',
          'Completes an opener from a starter',
          'Opens each paragraph by showing what it is about',
          'Uses openers that also link back',
        ],
      },
      {
        name: 'Linking',
        levels: [
          'Joins two ideas with a given word',
          'Uses linking words from a bank',
          'Links sentences so that each follows from the last',
          'Links paragraphs so that the whole piece builds',
        ],
      },
    ],
    supports: [
      'Give sentence strips to sort under headings before writing.',
      'Offer a page with one box for each paragraph.',
    ],
  },
  {
    cue: /\b(?:capital letters?|full stops?)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Capital letters',
        levels: [
          'Points to the capital in a sentence',
          'Adds capitals to given sentences',
          'Starts own sentences and names with a capital',
          'Explains each capital in a passage',
        ],
      },
      {
        name: 'End marks',
        levels: [
          'Places a full stop card at the end of a sentence',
          'Adds end marks to given sentences',
          'Ends each of own sentences with the right mark',
          'Splits a run-on into separate sentences',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Listens to own sentence read back',
          'Fixes a slip once it is pointed out',
          'Finds and fixes own slips with a checklist',
          'Checks a partner’s writing and explains a fix',
        ],
      },
    ],
    supports: [
      'Have each sentence said aloud, with an action for the capital and the full stop.',
      'Give punctuation stickers or cards to place.',
    ],
  },
  {
    cue: /\b(?:similes?|metaphors?|personification|figurative language)\b/i,
    field: 'writing',
    criteria: [
      {
        name: 'Spotting',
        levels: [
          'Points to a comparison in a shared example',
          'Finds one in a new text',
          'Names the kind of comparison and what is compared',
          'Explains what it suggests',
        ],
      },
      {
        name: 'Creating',
        levels: [
          'Completes a comparison from two options',
          'Finishes one from a starter',
          'Writes own comparisons that fit the subject',
          'Carries one comparison across several lines',
        ],
      },
      {
        name: 'Effect',
        levels: [
          'Picks a comparison they like',
          'Says what picture it makes',
          'Chooses comparisons that suit the mood',
          'Replaces an overused one and explains the gain',
        ],
      },
    ],
    supports: [
      'Give picture pairs to compare, and say plainly that the words are not meant literally.',
      'Offer frames such as “as … as …” with a word bank.',
    ],
  },
  {
    cue: /\b(?:CER|claim,? evidence,? (?:and )?reasoning|(?:construct|support|make) an? (?:argument|claim))\b/i,
    field: 'science',
    criteria: [
      {
        name: 'Claim',
        levels: [
          'Picks a claim from two',
          'States a claim using a sentence starter',
          'States a claim that answers the question exactly',
          'Says when the claim would and would not hold',
        ],
      },
      {
        name: 'Evidence',
        levels: [
          'Points to a result that fits the claim',
          'Gives one observation or measurement',
          'Gives several pieces of data that support the claim',
          'Says which evidence is strongest, and what more is needed',
        ],
      },
      {
        name: 'Reasoning',
        levels: [
          'Matches a piece of evidence to a science idea',
          'Links evidence to the claim with “because”',
          'Uses a science idea to explain why the evidence supports the claim',
          'Uses the evidence to rule out another explanation',
        ],
      },
    ],
    supports: [
      'Give a frame with one coloured box each for claim, evidence and reasoning.',
      'Put the evidence on cards to sort into “supports it” and “does not” before writing.',
    ],
  },
  {
    cue: /\b(?:(?:chest|bounce|shoulder|push|overhead) pass\w*|pass\w* (?:and (?:receiv|mov|shoot)\w+|in (?:netball|football|soccer|basketball|hockey|rugby)))\b/i,
    field: 'pe',
    criteria: [
      {
        name: 'Passing',
        levels: [
          'Sends the ball towards a partner close by',
          'Uses the taught action from a standing start',
          'Uses the taught action to reach a teammate in most tries',
          'Passes ahead of a moving teammate, past a defender',
        ],
      },
      {
        name: 'Receiving and footwork',
        levels: [
          'Stops or catches a slow ball',
          'Receives a pass while standing ready',
          'Receives on the move and steadies the feet within the rules',
          'Receives, turns and passes on in one movement',
        ],
      },
      {
        name: 'In a game',
        levels: [
          'Passes in a practice with no defender',
          'Finds a free teammate when there is one defender',
          'Passes, then moves into space for the return',
          'Chooses between passes, and explains the choice',
        ],
      },
    ],
    supports: [
      'Offer a softer or larger ball and a choice of distance, and set the teams yourself.',
      'Mark where to stand with floor spots, and use a visual stop signal in place of a whistle.',
    ],
  },
  {
    cue: /\b(?:(?:reflect|rotat|translat|enlarg)\w* (?:\w+ ){0,3}shapes?|transformations?)\b/i,
    field: 'maths',
    criteria: [
      {
        name: 'Moving the shape',
        levels: [
          'Moves a cut-out shape to show the change',
          'Places each corner using tracing paper or a mirror',
          'Draws the image with every corner in the right place',
          'Works back from an image to the original',
        ],
      },
      {
        name: 'Describing',
        levels: [
          'Matches a change to its name',
          'Names the change shown in a diagram',
          'Describes a change fully enough for someone to repeat it',
          'Finds one change that does the same as two',
        ],
      },
      {
        name: 'Checking',
        levels: [
          'Lays a tracing over the image',
          'Checks one corner by counting squares',
          'Checks every corner and fixes any slip',
          'Explains what stays the same and what changes',
        ],
      },
    ],
    supports: [
      'Keep tracing paper, mirrors and cut-out shapes on every table.',
      'Give large grids, with each corner of the shape in its own colour.',
    ],
  },
];
