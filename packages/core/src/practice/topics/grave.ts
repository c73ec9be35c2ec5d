// War, persecution and the like, which must not be made into a game or a joke.
import { anyOf, says } from '../triggers/cues';
import type { UdlOption } from '../udl-options/option';

export const GRAVE_SUBJECT = anyOf(
  ...[
    'slave\\w*|middle passage|abolition\\w*|underground railroad',
    'holocaust|genocide|anne frank|nazis?|kristallnacht|hitler',
    'civil rights|segregation|rosa parks|luther king|MLK|jim crow|apartheid|ruby bridges|bus boycott',
    'great migration|windrush|ellis island|partition of|trail of tears|famine',
    'WW ?(?:1|I)|world war (?:1|I|one)|first world war|great war|trenches|trench (?:warfare|life|foot)|somme',
    'WW ?(?:2|II)|world war (?:2|II|two)|second world war|blitz|evacuees?|evacuation(?! (?:plan|drill|route))|d-day|dunkirk|pearl harbou?r|hiroshima',
    'civil war',
    'residential schools?|orange shirt|stolen generations?|sorry day|frontier wars|first fleet|convicts|coloni[sz]ation|parihaka|waitangi|te tiriti|(?:new zealand|land) wars|dawn raids|internment|indian removal|tubman',
    'easter rising|1916 rising|war of independence|the troubles|bloody sunday|highland clearances|anzacs?|gallipoli|vimy|remembrance|vietnam war|9/11|aberfan',
  ].map(says),
);

export const WITH_CARE: UdlOption = {
  udl: '7.4',
  text: 'Say beforehand what the lesson covers, leave out graphic images and re-enactment, and agree a quiet way to step out.',
};

/** The student's ways of thinking carry over to writing about it, and the interest's props do not. */
export const GRAVE_WRITING_WAYS: readonly string[] = [
  'Ask for three sentences about {interest}, and mark the exact details that make them clear. The student looks for details as exact in the lesson’s sources, for the class piece.',
  'Bring a short piece of today’s kind of writing about {interest}. The student labels how it is built, and uses only that structure for the class piece.',
  'Ask what makes the student trust something written about {interest}. They check their own draft by those tests, finding the source for each fact.',
];
