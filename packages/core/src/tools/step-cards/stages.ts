// Routines and pieces of work that a plan only names, because every teacher knows their stages.

export interface Stage {
  /** `{topic}` is what the order says the work is about. */
  text: string;
  /** It goes on a card only when there is room. */
  isExtra?: boolean;
}

export interface Staged {
  cue: RegExp;
  stages: readonly Stage[];
}

const extra = (text: string): Stage => ({ text, isExtra: true });
const staged = (cue: RegExp, ...stages: (string | Stage)[]): Staged => ({
  cue,
  stages: stages.map((stage) => (typeof stage === 'string' ? { text: stage } : stage)),
});

/** Their names mean nothing to a child who needs cards, so they are spelled out wherever they stand. */
export const ROUTINES: readonly Staged[] = [
  staged(
    /\b(?:look\W+(?:say\W+)?cover\W+write\W+(?:and )?check|LSCWC|LaSaCaWaC)\b/i,
    'Look at each spelling word in turn',
    extra('Say the word'),
    'Cover the word',
    'Write the word from memory',
    'Check your spelling against the list',
  ),
  staged(
    /\b(?:think\W+pair\W+share|TPS)\b/i,
    'Decide on your own answer{topic}',
    'Tell your partner your idea',
    'Share your ideas with the class',
  ),
  staged(
    /\bPEEL\b/,
    'Write your point{topic}',
    'Add evidence that supports your point',
    'Explain what your evidence shows',
    'Write a sentence that links back to the question',
  ),
  staged(
    /\bTEEL\b/,
    'Write a topic sentence{topic}',
    'Add evidence that supports it',
    'Explain what your evidence shows',
    'Write a sentence that links back to the question',
  ),
  staged(
    /\bPETAL\b/,
    'Write your point{topic}',
    'Add a quotation as evidence',
    'Name the technique in your quotation',
    'Explain the effect of the technique',
    'Write a sentence that links back to the question',
  ),
  staged(
    /\bPE[EA]\b/,
    'Write your point{topic}',
    'Add evidence that supports your point',
    'Explain what your evidence shows',
  ),
  staged(
    /\bOREO\b/,
    'Write your opinion{topic}',
    'Write a reason for your opinion',
    extra('Add an example for your reason'),
    'Write your opinion again to finish',
  ),
  staged(
    /\bRACES?\b/,
    'Write the question again as the start of a sentence',
    'Finish the sentence with your answer{topic}',
    'Copy evidence from the text',
    'Explain how the evidence supports your answer',
  ),
  staged(
    /\bCER\b/,
    'Write your claim{topic}',
    'Add evidence that supports your claim',
    'Explain how the evidence supports your claim',
  ),
  staged(
    /\bRUCSAC\b/i,
    'Read the problem',
    'Underline what the problem asks',
    'Choose the operation',
    'Solve the calculation',
    extra('Write the answer to the problem'),
    'Check your answer against the problem',
  ),
  staged(
    /\bCUBES\b/,
    'Circle the numbers in the problem',
    'Underline the question',
    'Draw a box round the key words',
    extra('Cross out what you do not need'),
    'Solve the problem',
  ),
  staged(
    /\bKWL\b/,
    'Write what you already know{topic}',
    'Write what you want to find out',
    'Write what you learned, at the end of the lesson',
  ),
  staged(
    /\bsee\W+think\W+wonder\b/i,
    'Say or write what you see',
    'Say or write what you think is going on',
    'Say or write what you wonder',
  ),
  staged(
    /\b(?:SWBST|somebody\W+wanted\W+but\W+so)\b/i,
    'Write who the story is about',
    'Write what they wanted',
    'Write what got in their way',
    'Write what they did about it',
    extra('Write how the story ended'),
  ),
  staged(
    /\bFrayer\b/i,
    extra('Write the word in the middle of the grid'),
    'Write what the word means',
    'List its features',
    'Give some examples',
    'Give some things that are not examples',
  ),
  staged(
    /\b(?:two|2) stars and a wish\b/i,
    'Write two things that are good about the work',
    'Write one thing that could be better',
  ),
  staged(
    /\bkeep\W+(?:the )?(?:change\W+flip|flip\W+change)\b/i,
    'Copy the first fraction as it is',
    'Change the ÷ sign to ×',
    'Flip the second fraction',
    'Multiply the two fractions',
  ),
];

/** Each cue is for the thing that an order makes. */
export const PRODUCTS: readonly Staged[] = [
  staged(
    /\b(?:bar|column|block) (?:chart|graph)$/i,
    'Draw two axes with a ruler',
    extra('Number the side axis in equal steps from 0'),
    'Write the name of each bar along the bottom',
    'Draw each bar to the right height{topic}',
    extra('Label both axes'),
    extra('Write a title for your chart'),
  ),
  staged(
    /\bline graph$/i,
    'Draw two axes with a ruler',
    extra('Number each axis in equal steps'),
    extra('Label both axes'),
    'Plot each point{topic}',
    'Draw the line through your points',
    extra('Write a title for your graph'),
  ),
  staged(
    /\bscatter ?(?:graph|plot|diagram)$/i,
    'Draw two axes with a ruler',
    'Number each axis in equal steps',
    extra('Label both axes'),
    'Plot each point{topic}',
    extra('Write a title for your graph'),
  ),
  staged(
    /\bpicto(?:gram|graph)$/i,
    'Write the name of each group on its own row',
    'Draw a key to show what one picture stands for',
    'Draw the right number of pictures in each row{topic}',
    extra('Write a title above the rows'),
  ),
  staged(
    /\btally chart$/i,
    'Draw a table with a row for each kind',
    'Make one tally mark for each thing that you count',
    extra('Draw every fifth mark across the other four'),
    'Write the total for each row',
  ),
  staged(
    /\bpie chart$/i,
    'Work out the angle for each part{topic}',
    'Draw a circle',
    'Draw each angle with a protractor',
    extra('Label each part'),
    extra('Write a title for your chart'),
  ),
  staged(
    /\bposter$/i,
    'Write a big title for your poster{topic}',
    'Write your main points in short sentences',
    'Draw a picture that shows your message',
    extra('Label your picture'),
    extra('Colour your poster'),
  ),
  staged(
    /\b(?:leaflet|brochure)$/i,
    'Write a title for your leaflet{topic}',
    'Write a heading for each part',
    'Write the information under each heading',
    extra('Draw a picture for each part'),
  ),
  staged(
    /\btimeline$/i,
    'List the events and dates for your timeline{topic}',
    extra('Number the events from earliest to latest'),
    'Draw a long line with a ruler',
    extra('Mark the dates along the line'),
    'Write each event on the line, in date order',
  ),
  staged(
    /\b(?:mind ?map|spider diagram)$/i,
    'Write the topic in the middle of your page{topic}',
    'Draw a branch for each main idea',
    'Write a key word on each branch',
    extra('Add details on smaller branches'),
  ),
  staged(
    /\bVenn diagram$/i,
    'Label the two circles{topic}',
    'Write what is true of both in the middle',
    'Write what is true of only one in its own circle',
  ),
  staged(
    /\bthank[- ]you (?:letter|note|card)$/i,
    'Write a greeting{topic}',
    'Write what you are thanking them for',
    extra('Write one thing that you liked'),
    extra('Write a closing, such as “From”'),
    'Sign your name',
  ),
  staged(
    /\bletter$/i,
    'Write the greeting for your letter{topic}',
    'Write a sentence that says why you are writing',
    'Write the rest of what you want to say',
    extra('Write a closing line'),
    'Sign your name',
  ),
  staged(
    /\bpostcard$/i,
    'Write a greeting on your postcard',
    'Write your message{topic}',
    'Write who the postcard is from',
    extra('Write who it is going to on the address lines'),
    extra('Draw a picture on the front'),
  ),
  staged(
    /\bdiary(?: entry)?$/i,
    'Write the date for your diary entry{topic}',
    'Write what happened first',
    extra('Write what happened next'),
    'Write the thoughts and feelings of that day',
    extra('Write a closing sentence'),
  ),
  staged(
    /\bnews(?:paper)? (?:report|article|story)$/i,
    'Write a headline for your report{topic}',
    'Write an opening that says who, what, where and when',
    'Write the details of what happened, in order',
    extra('Add a quote from someone who was there'),
    extra('Write a closing sentence'),
  ),
  staged(
    /\bfact ?(?:file|sheet)$/i,
    'Write a title for your fact file{topic}',
    extra('Write a heading for each kind of fact'),
    'Find the facts that you need',
    'Write each fact in a short sentence',
    extra('Add a picture'),
  ),
  staged(
    /\b(?:book|film|movie) review$/i,
    'Write the title for your review{topic}',
    'Write a few sentences on what it is about',
    'Write your opinion of it, with a reason',
    extra('Write who might enjoy it'),
  ),
  staged(
    /\bacrostic(?: poem)?$/i,
    'Write the word for your acrostic down the page, one letter on each line',
    'List ideas for your poem{topic}',
    'Write a line that starts with each letter',
  ),
  staged(
    /\bparagraph$/i,
    'Write an opening sentence{topic}',
    'Write two or three sentences that give details',
    'Write a closing sentence',
  ),
  staged(
    /\bstory$/i,
    'Choose the characters for your story{topic}',
    extra('Choose where the story happens'),
    'Write the beginning',
    'Write the middle',
    'Write the ending',
  ),
  staged(
    /\bhaiku$/i,
    'Write a first line of 5 syllables{topic}',
    'Write a second line of 7 syllables',
    'Write a last line of 5 syllables',
    extra('Count the syllables in each line'),
  ),
  staged(
    /\b(?:comic(?: strip)?|storyboard)$/i,
    'Choose the main events{topic}',
    extra('Draw a box for each event'),
    'Draw what happens in each box',
    'Add words to each box',
  ),
];
