import { anyOf, says } from '../triggers/cues';
import type { Backdrop } from './topic';

const naming = (...lists: string[]) => anyOf(...lists.map(says));

export const BACKDROPS: readonly Backdrop[] = [
  {
    subject: 'history',
    grave: true,
    cue: naming(
      'slave\\w*|middle passage|abolition\\w*|underground railroad',
      'holocaust|genocide|anne frank|nazis?|kristallnacht|hitler',
      'civil rights|segregation|rosa parks|luther king|MLK|jim crow|apartheid|ruby bridges|bus boycott',
      'great migration|windrush|ellis island|partition of|trail of tears|famine',
      'WW ?(?:1|I)|world war (?:1|I|one)|first world war|great war|trenches|trench (?:warfare|life|foot)|somme',
      'WW ?(?:2|II)|world war (?:2|II|two)|second world war|blitz|evacuees?|evacuation(?! (?:plan|drill|route))|d-day|dunkirk|pearl harbou?r|hiroshima',
      'civil war',
      'residential schools?|orange shirt|stolen generations?|sorry day|frontier wars|first fleet|convicts|coloni[sz]ation|parihaka|waitangi|te tiriti|(?:new zealand|land) wars|dawn raids|internment|indian removal|tubman',
      'easter rising|1916 rising|war of independence|the troubles|bloody sunday|highland clearances|anzacs?|gallipoli|vimy|remembrance|vietnam war|9/11|aberfan',
    ),
  },
  {
    subject: 'history',
    cue: naming(
      'stone age|bronze age|iron age|neolithic|prehistor\\w+|skara brae',
      'egypt\\w*|nile|pharaohs?|mummif\\w+|tutankhamun',
      'mesopotamia\\w*|sumer\\w*|hammurabi',
      'ancient gree\\w+|greeks?|athens|athenians?|sparta\\w*',
      'romans?(?! numerals)|rome|boudicc?a|pompeii|caesar',
      'vikings?|saxons?|sutton hoo|lindisfarne',
      'normans?|1066|hastings|domesday|feudal\\w*|castles|magna carta|middle ages|crusades?',
      'black death|plague',
      'mayans?|maya|aztecs?|incas?',
      'benin|mali|mansa musa',
      'tudors?|henry (?:viii|the eighth|8)|elizabeth i|armada|reformation',
      'great fire|pepys',
      'american revolution|revolutionary war|stamp act|boston (?:tea|massacre)|declaration of independence|13 colonies',
      'french revolution|bastille',
      'industrial revolution|victorians?|workhouses?|child labou?r',
      'westward|oregon trail|manifest destiny|gold rush|lewis and clark',
      'suffrag\\w+|votes for women',
      'great depression|new deal|dust bowl|wall street crash',
      'cold war|berlin wall|cuban missile|space race|moon landing',
      'king (?:john|alfred|charles)|queen victoria|gunpowder plot|guy fawkes|cromwell|becket|jacobites?|bannockburn|celts|shang dynasty|indus valley|nightingale|seacole|titanic',
      'eureka stockade|bushrangers?|ned kelly|federation|confederation|fur trade|new france|louis riel|loyalists?|pioneers|early settlers|explorers|columbus|captain cook|jamestown|pilgrims|(?:thirteen|13) colonies|louisiana purchase|treaty of|weimar|brian boru|newgrange',
    ),
  },
  {
    subject: 'belief',
    cue: naming(
      'islam\\w*|muslims?|mosque|ramadan|hajj|five pillars|eid',
      'christian\\w*|jesus|easter|parables?|church',
      'judaism|jewish|jews|passover|shabbat|hanukkah|synagogue',
      'hindu\\w*|diwali|holi|puja',
      'sikh\\w*|langar|gurdwara|guru nanak',
      'buddh\\w+|eightfold|noble truths',
    ),
  },
];
