import type { NamedCriterion } from './rubric';

export const ENGLISH_CRITERIA: readonly NamedCriterion[] = [
  {
    name: 'Command verbs',
    called: /^(?:(?:imperative|bossy|command)s?(?: verbs?| words)?)$/i,
    levels: [
      'Picks a command verb, such as “put”, to match a picture',
      'Starts some steps with a command verb from a word bank',
      'Gives every step a command verb that says what to do',
      'Swaps general verbs for exact ones, and adds an adverb where it helps',
    ],
  },
  {
    name: 'Order',
    fields: [
      'writing',
      'reading',
      'speaking',
      'science',
      'humanities',
      'language',
      'cooking',
      'making',
      'personal',
      'computing',
    ],
    called:
      /^(?:(?:in |follows |(?:steps|events) in )?(?:the )?(?:right |logical |chronological |time )?(?:order|sequence)(?: of (?:events|steps))?|sequencing|chronological)$/i,
    levels: [
      'Puts two or three given parts in order',
      'Keeps most parts in order, following a picture strip or list',
      'Keeps every part in the right order, with none missed',
      'Spots a part that is out of place, and says why the order matters',
    ],
  },
  {
    name: 'Numbered steps',
    called: /^(?:numbered (?:steps|list|points)|bullet points|numbering)$/i,
    levels: [
      'Matches number cards to three steps',
      'Numbers the steps on a frame',
      'Sets each step or point on its own line, numbered or bulleted',
      'Splits a long step in two after watching someone follow it',
    ],
  },
  {
    name: 'Own words',
    called: /^(?:(?:in )?(?:their |my )?own words|paraphras\w+|not copied|no (?:copying|plagiarism))$/i,
    levels: [
      'Tells one fact aloud or by pictures, with the source covered',
      'Turns key-word notes into a few sentences',
      'Puts all information in own sentences, keeping its meaning',
      'Combines facts from two sources in one new sentence',
    ],
  },
  {
    name: 'Facts',
    called:
      /^(?:(?:key |true |interesting |\d )?facts|factual accuracy|information|info|content (?:knowledge|accuracy))$/i,
    levels: [
      'Picks a true fact from two',
      'Gives several facts, using notes or a fact sheet',
      'Gives correct facts that cover the main points of the topic',
      'Checks a fact in a second source, and says why it matters',
    ],
  },
  {
    name: 'Own knowledge',
    called: /^(?:(?:own|contextual|background|prior) knowledge)$/i,
    levels: [
      'Picks a fact card that fits the question',
      'Adds one fact from earlier lessons',
      'Backs each point with an exact fact, such as a name, date or event',
      'Uses what they know to confirm or challenge a claim',
    ],
  },
  {
    name: 'Knowledge and understanding',
    called: /^(?:knowledge (?:and|&) understanding|k ?& ?u|understanding of (?:the )?(?:topic|concepts?|content))$/i,
    levels: [
      'Matches key words of the topic to pictures or meanings',
      'Describes the main ideas, with notes nearby',
      'Explains the main ideas correctly, with an example of each',
      'Shows how the ideas connect, and applies them to a new case',
    ],
  },
  {
    name: 'Hook',
    called: /^(?:hook|lead|attention (?:grabber|getter)|sizzling start|engaging (?:opening|start))$/i,
    levels: [
      'Picks the more gripping of two openings',
      'Adapts a model opening to own topic',
      'Opens with a question, action or surprise that leads into the topic',
      'Tries two openings, and says why one draws people in better',
    ],
  },
  {
    name: 'Introduction',
    called: /^(?:intro(?:duction)?(?: paragraph)?)$/i,
    levels: [
      'Names the topic at the start',
      'Says what the piece is about, using a starter',
      'Opens by setting out the topic and the main point',
      'Also gives the background that a newcomer would need',
    ],
  },
  {
    name: 'Beginning, middle and end',
    called:
      /^(?:beginning[ /]+middle[ /]+(?:and )?end|b\/?m\/?e|story (?:structure|arc|mountain)|narrative structure|problem (?:and|&) (?:re)?solution|orientation.*resolution)$/i,
    levels: [
      'Orders three pictures to tell the story',
      'Tells a start, a problem and an ending, using a story map',
      'Sets up the story, builds a problem and resolves it',
      'Plants a detail early that matters at the end',
    ],
  },
  {
    name: 'Showing feelings',
    called: /^(?:show,? (?:don['’]?t|not) tell)$/i,
    inTask: /\b(?:show,? (?:don['’]?t|not) tell)/i,
    levels: [
      'Matches a feeling to an action, such as “scared” to “shaking”',
      'Swaps one named feeling for an action',
      'Shows feelings through what people do, say or notice at key moments',
      'Lets the reader work out a change of feeling that is never named',
    ],
  },
  {
    name: 'Transitions',
    fields: ['writing', 'speaking', 'reading', 'humanities', 'science'],
    called:
      /^(?:transitions?(?: words| phrases)?|cohesion|cohesive devices|linking words|connectives|text connectives|discourse markers|signposting)$/i,
    levels: [
      'Picks a word, such as “then” or “but”, to join two ideas',
      'Joins some ideas with words from a list',
      'Links sentences and sections with words that show time, cause or contrast',
      'Opens a new section by picking up an idea from the one before',
    ],
  },
  {
    name: 'Keeping going',
    called:
      /^(?:(?:writing |reading )?stamina|on task|stays on task|focus|engagement|work habits|use of (?:class )?time|time management|resilience)$/i,
    levels: [
      'Starts the first step, with someone alongside',
      'Completes one agreed chunk, then takes a break',
      'Completes the agreed chunks, using breaks or tools as needed',
      'Plans own chunks and breaks, and adjusts them on the day',
    ],
  },
  {
    name: 'Who, what, where, when and why',
    called: /^(?:(?:the )?(?:5|five) ?w['’]?s(?: and h)?|who what where.*)$/i,
    inTask: /\b(?:(?:5|five) ?w['’]?s)/i,
    levels: [
      'Says who it is about and what happened',
      'Adds where and when, using a grid',
      'Covers who, what, where, when and why near the start',
      'Fits all five into a short opening, with the most important first',
    ],
  },
  {
    name: 'Headline',
    called: /^(?:(?:catchy )?(?:headline|title|slogan|heading))$/i,
    inTask: /\b(?:slogan)/i,
    levels: [
      'Picks the one that fits from two',
      'Writes a few words that name the topic',
      'Writes a short line that gives the main idea and catches interest',
      'Tries word play or a strong verb, and says which version works best',
    ],
  },
  {
    name: 'Call to action',
    called: /^(?:call to action)$/i,
    inTask: /\b(?:call to action)/i,
    levels: [
      'Picks what the audience should do from two choices',
      'Tells the audience to do something',
      'Says exactly what the audience can do next, and why',
      'Makes the action easy for this audience, by saying where or how',
    ],
  },
  {
    name: 'Rhetorical questions',
    called: /^(?:rhetorical questions?)$/i,
    inTask: /\b(?:rhetorical questions)/i,
    levels: [
      'Finds a question in a persuasive text',
      'Adapts a model question to own topic',
      'Asks a question that leads the reader towards the point',
      'Places a question where it has most effect, and explains why',
    ],
  },
  {
    name: 'Emotive language',
    called: /^(?:(?:emotive|emotional|persuasive) (?:language|words|vocab\w*))$/i,
    inTask: /\b(?:emotive language)/i,
    levels: [
      'Picks the stronger of two words',
      'Adds strong words from a word bank',
      'Chooses words that make the reader care about each point',
      'Adjusts the strength of the wording to suit the reader',
    ],
  },
  {
    name: 'Modal verbs',
    called: /^(?:modal(?:s| verbs?|ity)|high modality(?: words)?)$/i,
    inTask: /\b(?:modal verbs)/i,
    levels: [
      'Picks “might” or “will” to finish a sentence',
      'Uses modal verbs from a list',
      'Chooses modal verbs that show how sure or urgent each point is',
      'Changes one modal verb, and explains how the meaning shifts',
    ],
  },
  {
    name: 'Noun phrases',
    called: /^(?:(?:expanded )?noun (?:phrases?|groups?)|enps?)$/i,
    levels: [
      'Picks an adjective to go with a noun',
      'Adds adjectives before some nouns',
      'Adds detail before and after nouns, as in “the old gate with a broken latch”',
      'Cuts any describing word that adds nothing, and says why',
    ],
  },
  {
    name: 'Adverbs',
    called: /^(?:adverbs?)$/i,
    levels: [
      'Acts out or picks a word that says how',
      'Adds an adverb from a list to a sentence',
      'Uses adverbs that show how, when or where things happen',
      'Moves an adverb, or swaps it for a stronger verb, for effect',
    ],
  },
  {
    name: 'Similes and metaphors',
    called: /^(?:similes?|metaphors?|similes? (?:and|or|&) metaphors?|figurative language)$/i,
    levels: [
      'Finishes a comparison by choosing a picture',
      'Makes a comparison from a frame',
      'Makes own comparisons that help the reader picture the subject',
      'Chooses comparisons that build one mood, and explains one',
    ],
  },
  {
    name: 'Sound patterns',
    called: /^(?:alliteration|onomatopoeia|sound (?:words|devices))$/i,
    levels: [
      'Picks out words that are chosen for their sound',
      'Adds one example from a word bank',
      'Uses own examples that suit the subject',
      'Reads it aloud, and changes a word to improve the sound',
    ],
  },
  {
    name: 'Rhyme',
    called: /^(?:rhym(?:e|es|ing)(?: scheme| pattern| words| couplets)?)$/i,
    levels: [
      'Matches two words that rhyme',
      'Finishes a given line with a rhyme',
      'Keeps to the rhyme pattern, with lines that make sense',
      'Replaces a forced rhyme with one that adds meaning',
    ],
  },
  {
    name: 'Line breaks',
    called: /^(?:line breaks|stanzas?|verses)$/i,
    levels: [
      'Moves word strips into lines',
      'Starts a new line for each idea',
      'Groups lines so that each part has one idea or image',
      'Breaks a line to stress a word, and says why',
    ],
  },
  {
    name: 'Past tense',
    fields: ['writing', 'humanities', 'science'],
    called: /^(?:(?:consistent )?past tense)$/i,
    levels: [
      'Picks the past form of a verb from two',
      'Puts most verbs in the past, with a verb mat',
      'Keeps to the past tense, including irregular verbs',
      'Finds and fixes any slip of tense when rereading',
    ],
  },
  {
    name: 'Third person',
    called: /^(?:(?:third|3rd) person)$/i,
    levels: [
      'Picks “he”, “she” or “they” to finish a sentence',
      'Changes given sentences from “I” to the third person',
      'Keeps to the third person throughout',
      'Mixes names and pronouns so that it is always clear who is meant',
    ],
  },
  {
    name: 'Topic sentences',
    called: /^(?:topic sentences?)$/i,
    levels: [
      'Picks the sentence that says what a paragraph is about',
      'Opens a paragraph with a given starter',
      'Opens each paragraph with a sentence that states its point',
      'Words each opening so that it also links to the main idea',
    ],
  },
  {
    name: 'Supporting details',
    called: /^(?:(?:supporting|key) details|elaborat\w+)$/i,
    levels: [
      'Picks a detail that goes with a point',
      'Adds one detail to a point',
      'Backs each point with details or examples that fit it',
      'Explains how each detail supports the point, and cuts any that does not',
    ],
  },
  {
    name: 'Reasons',
    called:
      /^(?:(?:\d |two |three |gives |supporting )?reasons|justif\w+(?: (?:choices?|answers?|opinion|decisions?))?)$/i,
    inTask: /\b(?:justif(?:y|ies))/i,
    levels: [
      'Picks a reason from two',
      'Gives one reason, using “because”',
      'Gives reasons that fit, each backed by a fact or example',
      'Says which reason is strongest, and answers an objection',
    ],
  },
  {
    name: 'Point, evidence, explanation',
    called: /^(?:pee[l]?|teel|petal|race|peel paragraphs?|teel (?:structure|paragraphs?))$/i,
    levels: [
      'Matches a piece of evidence to a given point',
      'Gives a point and evidence, using a frame',
      'Makes a point, gives evidence and explains how it answers the question',
      'Adds a second piece of evidence that deepens or tests the point',
    ],
  },
  {
    name: 'Text evidence',
    called:
      /^(?:(?:text(?:ual)? evidence|evidence from (?:the )?(?:text|book|story)|refers? to (?:the )?text|cites (?:the )?(?:text|evidence)|references? to (?:the )?text))$/i,
    inTask: /\b(?:(?:text(?:ual)? evidence|evidence from the (?:text|book|story|novel)))/i,
    levels: [
      'Points to a part of the text that fits an idea',
      'Retells a part of the text to back a point',
      'Backs each point with a quotation or exact detail, and says what it shows',
      'Links evidence from different parts of the text',
    ],
  },
  {
    name: 'Theme',
    fields: ['reading', 'speaking', 'writing', 'humanities'],
    called: /^(?:themes?(?: with evidence)?|moral|central (?:idea|message))$/i,
    inTask: /\b(?:(?:explain|identify|state) (?:its|the) (?:message|moral|theme))/i,
    levels: [
      'Picks the message of the text from two',
      'States a message in a sentence',
      'States a theme and backs it with events or words from the text',
      'Shows how the theme grows from the start to the end',
    ],
  },
  {
    name: 'Summary',
    called: /^(?:summary|summari[sz]\w+|retell\w*)$/i,
    levels: [
      'Says or shows who or what it is about',
      'Gives some main points, using prompts',
      'Gives what the audience needs to know, briefly and in order',
      'Cuts it to a few sentences without losing the main idea',
    ],
  },
  {
    name: 'Recommendation',
    called: /^(?:recommendations?|propos\w+(?: (?:an )?actions?)?|action plan|suggest\w+)$/i,
    inTask: /\b(?:(?:recommend|propos(?:e|ing))\b)/i,
    levels: [
      'Picks one of two suggestions',
      'Makes own suggestion, with a reason',
      'Makes a clear suggestion, backed by evidence from the work',
      'Compares it with another option, and says who it would suit',
    ],
  },
  {
    name: 'Response to the text (AO1)',
    fields: ['reading', 'writing'],
    called: /^(?:ao1)$/i,
    levels: [
      'Picks a quotation that fits a given idea',
      'Gives a view on the question, with a reference to the text',
      'Keeps up a clear answer to the question, with well-chosen references',
      'Builds an argument across the whole text, weighing another reading',
    ],
  },
  {
    name: 'Context (AO3)',
    fields: ['reading'],
    called: /^(?:ao3)$/i,
    levels: [
      'Matches a fact about the time to a moment in the text',
      'States a fact about when it was written',
      'Explains how ideas of the time shape a moment in the text',
      'Weaves context into the argument about the writer’s purpose',
    ],
  },
  {
    name: 'Spelling, punctuation and grammar',
    fields: ['writing', 'reading', 'humanities', 'science', 'speaking'],
    called: /^(?:spag|gps|mechanics|conventions|technical accuracy|ao6|cups)$/i,
    levels: [
      'Fixes one marked word or sentence',
      'Checks capitals, end marks and common words with a checklist',
      'Writes whole sentences with taught spellings and punctuation correct, using any usual aids',
      'Proofreads longer sentences and harder words, and explains a fix',
    ],
  },
  {
    name: 'Handwriting',
    called: /^(?:(?:joined |cursive |legible )?handwriting|legib\w+|cursive|joins)$/i,
    levels: [
      'Traces or copies a word in the taught style',
      'Writes a readable sentence with a model nearby',
      'Writes so that others can read it, in the taught style or with their usual aid',
      'Picks out a hard-to-read word in own work and improves it',
    ],
  },
  {
    name: 'Editing',
    fields: ['writing', 'language'],
    called: /^(?:edit\w*|revis(?:es|ing|ion)|proofread\w*|redraft\w*|up-?levell?ing)$/i,
    inTask: /\b(?:(?:then|and) (?:edit|revise|redraft|proofread)\b)/i,
    levels: [
      'Changes one word or mark that is pointed out',
      'Finds some slips with a checklist',
      'Rereads, fixes slips and improves at least one sentence',
      'Reworks a whole section after feedback, and says why',
    ],
  },
  {
    name: 'Captions',
    called: /^(?:captions?|(?:pictures?|photos?) (?:and|with) captions?)$/i,
    inTask: /\b(?:captions)/i,
    levels: [
      'Matches a caption to its picture',
      'Names what each picture shows',
      'Gives each picture a caption that adds a fact',
      'Uses captions to link the pictures to the main text',
    ],
  },
  {
    name: 'Text features',
    called: /^(?:(?:non-?fiction )?text features|(?:layout|organi[sz]ational) features)$/i,
    inTask: /\b(?:text features)/i,
    levels: [
      'Points to a heading or picture in a model text',
      'Adds a heading and a picture to own page',
      'Uses headings, pictures and labels that help a reader find things',
      'Adds a further feature, such as a glossary, and says how it helps',
    ],
  },
  {
    name: 'Greeting and sign-off',
    called: /^(?:(?:greeting|salutation)(?: (?:and|&) (?:closing|sign[- ]?off))?|sign[- ]?off)$/i,
    levels: [
      'Picks a greeting and an ending from cards',
      'Copies a greeting and sign-off into the right places',
      'Opens and closes in a way that suits the reader',
      'Changes both for a different reader, and says why',
    ],
  },
  {
    name: 'Commas',
    called: /^(?:commas?(?: in (?:a )?lists?)?)$/i,
    levels: [
      'Finds the commas in a sentence',
      'Adds commas to given sentences',
      'Uses commas in own sentences in the ways taught',
      'Shows how moving a comma changes the meaning',
    ],
  },
  {
    name: 'Question marks',
    called: /^(?:question marks?|exclamation marks?|end (?:marks|punctuation))$/i,
    levels: [
      'Matches an end mark to a sentence read aloud',
      'Adds the right end mark to given sentences',
      'Ends each of own sentences with the mark that it needs',
      'Changes an end mark, and explains the effect',
    ],
  },
  {
    name: 'Mood',
    called: /^(?:mood|atmosphere)$/i,
    levels: [
      'Picks a mood for the piece from two',
      'Includes one detail that suits the mood',
      'Makes choices throughout that build one mood',
      'Shifts the mood at a chosen point, and explains how',
    ],
  },
  {
    name: 'Staying on topic',
    called: /^(?:(?:stays? )?on topic|relevance|answers the question|addresses (?:the )?prompt)$/i,
    levels: [
      'Sorts ideas into “fits” and “does not fit”',
      'Keeps most points to the topic, with it in view',
      'Ties every point to the topic or question',
      'Cuts or reshapes a point that drifts, and says why',
    ],
  },
  {
    name: 'Notes',
    called: /^(?:notes|note[- ]?taking|key words only)$/i,
    inTask: /\b(?:(?:take|make|taking) notes)/i,
    levels: [
      'Highlights a key word in a source',
      'Copies key words under given headings',
      'Notes the main points briefly, in groups, with where they came from',
      'Reorganises the notes to show links and gaps',
    ],
  },
  {
    name: 'Inference',
    called: /^(?:inferences?|inferring|reads between the lines)$/i,
    levels: [
      'Picks how someone feels from a picture or line',
      'Says what they think is meant, using a starter',
      'Works out what is not stated, and gives the clue',
      'Weighs two possible meanings against the clues',
    ],
  },
  {
    name: 'Being prepared',
    called: /^(?:(?:comes )?prepared(?:ness)?|preparation)$/i,
    levels: [
      'Picks one point or item to bring',
      'Gets ready with a checklist and a partner',
      'Has the notes or materials ready, and uses them',
      'Also prepares for a question or problem that might come up',
    ],
  },
  {
    name: 'Building on ideas',
    called:
      /^(?:builds? on (?:others|ideas).*|responds? to (?:others|peers)|listen\w*(?: to others)?|active listening)$/i,
    levels: [
      'Shows agreement or disagreement, by word or card',
      'Repeats another person’s point before adding their own',
      'Adds to or questions what someone has said, aloud or in writing',
      'Links the ideas of two people to move the talk on',
    ],
  },
  {
    name: 'Asking questions',
    called: /^(?:asks? (?:\w+ )?questions|questioning|(?:inquiry|enquiry|research|interview|open) questions?)$/i,
    inTask: /\b(?:interview (?:an?|their|your|someone)\b)/i,
    levels: [
      'Picks a question from a set of cards',
      'Makes a question from a starter',
      'Asks own open questions that fit the topic, aloud or in writing',
      'Asks a follow-up question that builds on an answer',
    ],
  },
  {
    name: 'Knowing the words',
    called:
      /^(?:(?:from |by )(?:memory|heart)|memori[sz]\w+|(?:knows|learns?|remembers) (?:their )?(?:lines|words|lyrics)|lines(?: learn(?:ed|t))?)$/i,
    inTask: /\b(?:(?:from memory|by heart))/i,
    levels: [
      'Joins in with one line',
      'Gives a section, with the words in view',
      'Gives the whole piece, with a cue card at most',
      'Picks up again after a slip, keeping the meaning',
    ],
  },
  {
    name: 'Timing',
    fields: ['speaking', 'language', 'writing'],
    called: /^(?:tim(?:e|ing)(?: limit)?|within (?:the )?time|keeps to time)$/i,
    levels: [
      'Shares one point in the time',
      'Times a practice, and sees whether it is long or short',
      'Covers the main points in about the time set',
      'Trims or extends a part so that the key point gets most time',
    ],
  },
  {
    name: 'Pace',
    fields: ['speaking', 'drama'],
    called: /^(?:pac(?:e|ing))$/i,
    levels: [
      'Marks one place to pause',
      'Pauses between sections, live or recorded',
      'Leaves listeners time to follow each point',
      'Uses a pause or a change of speed to stress a key moment',
    ],
  },
  {
    name: 'Vocabulary range',
    fields: ['language'],
    called: /^(?:vocab\w*(?: range)?|topic vocab\w*|foclóir|stór focal|kupu)$/i,
    levels: [
      'Matches topic words to pictures',
      'Uses topic words from a word mat',
      'Uses varied topic words in own sentences',
      'Adds words from other topics, or works round a missing word',
    ],
  },
  {
    name: 'Verbs',
    fields: ['language'],
    called: /^(?:verbs?(?: forms| endings)?|conjugat\w+|briathra)$/i,
    levels: [
      'Picks the right verb form from two',
      'Uses taught verb forms with a verb table',
      'Matches verb forms to the person and time in own sentences',
      'Uses irregular verbs too, and corrects own slips',
    ],
  },
  {
    name: 'Time frames',
    fields: ['language'],
    called: /^(?:(?:\d|two|three) (?:tenses|time frames)|tenses)$/i,
    inTask: /\b(?:(?:\d|two|three) (?:tenses|time frames))/i,
    levels: [
      'Sorts sentences by when they happen',
      'Changes a model sentence into another tense',
      'Uses each tense asked for, with a time phrase to match',
      'Moves between tenses within one answer, to compare or explain',
    ],
  },
  {
    name: 'Pronunciation',
    called: /^(?:pronunciation|foghraíocht|accent)$/i,
    levels: [
      'Echoes or selects single words after a model',
      'Gives short phrases after hearing them',
      'Gives whole phrases that a listener understands, by voice or aid',
      'Applies the sound patterns to words not met before',
    ],
  },
  {
    name: 'Introducing oneself',
    called: /^(?:introduc\w+ (?:self|themselves)|(?:own|personal) (?:details|information))$/i,
    levels: [
      'Gives own name in a set phrase',
      'Fills a frame with details that they choose to share',
      'Gives each taught line with details that are true for them',
      'Adds a line of their own, and explains what each one means',
    ],
  },
  {
    name: 'Skills and experience',
    called: /^(?:skills and experience)$/i,
    levels: [
      'Picks own strengths from cards',
      'Lists own skills and things they have done',
      'Backs each skill with a real example from school, home or work',
      'Puts first the examples that best fit the job',
    ],
  },
  {
    name: 'Clear sections',
    called: /^(?:sections|format(?:ting)?)$/i,
    levels: [
      'Puts given information under the right heading',
      'Fills in each part of a template',
      'Sets the work out in clear sections, in one consistent style',
      'Adjusts the layout so that a reader finds the key part first',
    ],
  },
  {
    name: 'Consistent tense',
    fields: ['writing', 'humanities', 'science'],
    called: /^(?:(?:(?:present|past|consistent|same|verb)[ /]){1,3}tenses?(?: consisten\w+)?|tense consistency)$/i,
    levels: [
      'Picks the verb that fits from two',
      'Keeps one section in the same tense, with a verb mat',
      'Keeps each part of the piece in the tense that suits it',
      'Finds and fixes any slip of tense when rereading',
    ],
  },
  {
    name: 'Whole sentences',
    called:
      /^(?:(?:answers in |writes in |in )?(?:full|complete|whole) sentences|sentences (?:that )?make sense|makes sense)$/i,
    levels: [
      'Finishes a sentence that has been started',
      'Says a sentence aloud, then records it',
      'Writes whole sentences that make sense on their own',
      'Joins related ideas into longer sentences that stay clear',
    ],
  },
  {
    name: 'Finding information',
    called: /^(?:retriev\w+|literal(?: questions| comprehension)?|find\w* (?:information|facts))$/i,
    levels: [
      'Points to the answer in a highlighted line',
      'Finds the answer when told which paragraph',
      'Scans the text, and finds the exact detail for each question',
      'Gathers details from several places into one answer',
    ],
  },
  {
    name: 'Embedded quotations',
    called: /^(?:(?:embed\w*|integrat\w+) (?:quot\w+|evidence)|quote integration)$/i,
    levels: [
      'Picks the key words from a longer quotation',
      'Introduces a quotation with a starter',
      'Fits short quotations into own sentences so that they read smoothly',
      'Weaves in several brief quotations to build one point',
    ],
  },
  {
    name: 'Quotations',
    fields: ['reading', 'humanities'],
    called: /^(?:quot(?:es|ations))$/i,
    levels: [
      'Picks the quotation that fits a point',
      'Copies a quotation to back a point',
      'Backs each point with a short, exact quotation',
      'Compares two quotations, and says which is stronger evidence',
    ],
  },
  {
    name: 'Close reading',
    called:
      /^(?:zoom\w*(?: in)?(?: on (?:\w+ )?words?)?|(?:word[- ]level|language|single word) analysis|connotations?|close (?:reading|analysis))$/i,
    levels: [
      'Highlights a word that stands out',
      'Says what a chosen word makes them think of',
      'Explains what single words suggest, and how that supports the point',
      'Explores two meanings of one word, or a pattern of words',
    ],
  },
  {
    name: 'Spotting techniques',
    called: /^(?:(?:identif\w+|names?|spots?|finds?) (?:the )?(?:\w+ )?(?:techniques|devices|methods|features))$/i,
    levels: [
      'Matches a technique to a given example',
      'Finds examples, using a list of techniques',
      'Finds and names the main techniques, with an example of each',
      'Shows how two techniques work together',
    ],
  },
  {
    name: 'Effect on the audience',
    called: /^(?:(?:explain\w* (?:the )?)effects?.*|effect on (?:the )?(?:reader|audience|viewer))$/i,
    levels: [
      'Picks how one part makes them feel',
      'Says what a part makes the audience think, using a frame',
      'Explains how each chosen feature makes the audience think or feel',
      'Explains how a different audience might respond',
    ],
  },
  {
    name: 'Purpose and audience',
    fields: ['reading'],
    called: /^(?:(?:target )?audience|(?:author|writer)['’]?s (?:purpose|intent\w*)|purpose)$/i,
    levels: [
      'Picks who the text is for from two',
      'Says who it is for and why it was made',
      'Points to features that show its audience and purpose',
      'Judges how well it works for that audience',
    ],
  },
  {
    name: 'Character traits',
    fields: ['reading'],
    called: /^(?:(?:character )?traits|character(?: analysis| motivation)?|motivation)$/i,
    levels: [
      'Picks a word that fits the character',
      'Names a trait, and a moment that shows it',
      'Explains what the character is like and why they act, with evidence',
      'Traces how the character changes, and what causes it',
    ],
  },
  {
    name: 'Predicting',
    fields: ['reading'],
    called: /^(?:predict\w+)$/i,
    levels: [
      'Picks what might happen from two pictures',
      'Makes a prediction, using a starter',
      'Makes a prediction, and gives the clue behind it',
      'Revises the prediction as new clues appear',
    ],
  },
  {
    name: 'Syllables',
    called: /^(?:5[-/ ]7[-/ ]5|syllables?(?: count| pattern| structure)?)$/i,
    levels: [
      'Claps the syllables in a word',
      'Fills a frame that has one box for each syllable',
      'Gives every line the right number of syllables',
      'Swaps a word for a better one while keeping the count',
    ],
  },
  {
    name: 'Images',
    fields: ['writing'],
    called: /^(?:(?:\w+ )?image)$/i,
    levels: [
      'Picks a picture to write about',
      'Names something that can be seen or heard',
      'Gives one clear picture through exact details',
      'Sets two pictures side by side so that they say more together',
    ],
  },
  {
    name: 'Subject line',
    called: /^(?:subject line)$/i,
    levels: [
      'Picks the clearer of two subject lines',
      'Names the topic in the subject line',
      'Writes a short subject line that says what the message is for',
      'Includes the one detail that the reader needs to act on it',
    ],
  },
  {
    name: 'Request',
    called: /^(?:request|states (?:the )?purpose|reason for writing)$/i,
    levels: [
      'Picks what to ask for from two',
      'States the request, using a starter',
      'Says early on exactly what is wanted, and why',
      'Offers a date or option that makes it easy to answer',
    ],
  },
  {
    name: 'Comparing words',
    called: /^(?:(?:compar\w+|contrast\w*) (?:language|words|connectives))$/i,
    levels: [
      'Picks “both” or “but” to join two facts',
      'Uses comparing words from a list',
      'Signals each likeness or difference with a word such as “whereas”',
      'Shows how big each difference is through the wording',
    ],
  },
  {
    name: 'Personification',
    called: /^(?:personification)$/i,
    levels: [
      'Picks a human action for an object',
      'Completes a frame that makes an object seem alive',
      'Gives a non-human thing human actions that suit the scene',
      'Carries the idea through several lines to build a mood',
    ],
  },
  {
    name: 'Sentence openers',
    called: /^(?:(?:varied |different )?(?:sentence )?(?:openers|starters|beginnings))$/i,
    levels: [
      'Picks an opener from two cards',
      'Uses openers from a list',
      'Starts sentences in different ways that fit the meaning',
      'Rewrites an opening to stress what matters most',
    ],
  },
  {
    name: 'Parenthesis',
    fields: ['writing'],
    called: /^(?:parenthes[ie]s|brackets(?: and dashes)?|dashes)$/i,
    levels: [
      'Finds the extra information in a sentence',
      'Adds the marks to a given sentence',
      'Marks off extra information in own sentences, on both sides',
      'Chooses between brackets, dashes and commas, and says why',
    ],
  },
  {
    name: 'Colons and semicolons',
    called: /^(?:semi-? ?colons?|colons?)$/i,
    levels: [
      'Finds the mark in a model text',
      'Adds the mark to given sentences',
      'Uses the mark correctly in own sentences',
      'Explains why it works better there than a full stop or comma',
    ],
  },
  {
    name: 'Bibliography',
    called: /^(?:bibliography|works cited|reference list|(?:mla|apa)(?: format\w*)?|sources listed)$/i,
    inTask: /\b(?:(?:bibliography|works cited))/i,
    levels: [
      'Keeps the title of one source',
      'Fills in a frame for each source',
      'Lists every source used, in the taught format',
      'Checks that each citation in the text matches the list',
    ],
  },
  {
    name: 'Storyboard',
    called: /^(?:story ?board|shot list)$/i,
    inTask: /\b(?:storyboard)/i,
    levels: [
      'Puts given scenes in order',
      'Sketches the main scenes on a frame',
      'Plans each scene, with its picture, words and sound',
      'Revises the plan after a trial, and says why',
    ],
  },
  {
    name: 'Main message',
    fields: ['writing', 'speaking', 'making', 'computing', 'personal', 'humanities', 'science'],
    called: /^(?:(?:main |key )?message)$/i,
    levels: [
      'Picks the message from two',
      'States the message in one sentence',
      'Makes one message clear, with every part supporting it',
      'Asks someone what message they took, and sharpens it',
    ],
  },
  {
    name: 'Cue cards',
    called: /^(?:cue cards|palm cards|not (?:just )?reading (?:off|from) .{3,20})$/i,
    levels: [
      'Puts picture cues in order',
      'Highlights key words in a full script',
      'Gives each point from brief cues, or from a script if that is their usual aid',
      'Adds an example that is not on the cards',
    ],
  },
  {
    name: 'Connectives',
    fields: ['language'],
    called: /^(?:connectives|conjunctions|linking words)$/i,
    levels: [
      'Matches the words for “and” and “but” to their meanings',
      'Joins two phrases, using a sentence builder',
      'Joins ideas with several different linking words',
      'Builds longer sentences with the right word order after each link',
    ],
  },
  {
    name: 'Sentence lengths',
    called:
      /^(?:(?:var\w+ (?:of )?)?sentence (?:lengths?|types|structures?|fluency)|short sentences(?: for effect)?)$/i,
    levels: [
      'Picks out a short sentence and a long one',
      'Joins or splits sentences, following a model',
      'Mixes short and longer sentences that each make sense',
      'Changes a sentence’s length for an effect, and says why',
    ],
  },
  {
    name: 'Techniques',
    fields: ['writing', 'reading'],
    called: /^(?:(?:film|visual|cinematic|language|literary|poetic) (?:techniques|features|devices))$/i,
    levels: [
      'Matches a technique to a given example',
      'Includes or names one technique, using a list',
      'Includes or names several techniques, each with a clear purpose',
      'Explains how two techniques work together',
    ],
  },
  {
    name: 'Matter',
    fields: ['speaking'],
    called: /^(?:matter)$/i,
    levels: [
      'Picks a point that helps their side',
      'Makes a point with a reason',
      'Makes relevant points, each backed by evidence',
      'Shows why their points outweigh the other side’s',
    ],
  },
  {
    name: 'Manner',
    fields: ['speaking'],
    called: /^(?:manner)$/i,
    levels: [
      'Gets one point across, by voice, device or recording',
      'Gets each point across from a script',
      'Uses wording, pauses or emphasis to persuade, in their own style',
      'Adjusts the wording in answer to the audience',
    ],
  },
  {
    name: 'Method',
    fields: ['speaking'],
    called: /^(?:method)$/i,
    levels: [
      'Puts an opening, a point and an ending in order',
      'Follows a frame for their speaker’s role',
      'Orders the speech clearly, and does the job of their role',
      'Links own points to the rest of the team’s case',
    ],
  },
  {
    name: 'Matching the original',
    called: /^(?:(?:fits|matches|consistent with) (?:the )?(?:original|story|author['’]?s style))$/i,
    levels: [
      'Picks a character or place from the original',
      'Keeps the original’s characters and setting',
      'Keeps characters and events consistent with what came before',
      'Echoes the author’s style, and points to where',
    ],
  },
];
