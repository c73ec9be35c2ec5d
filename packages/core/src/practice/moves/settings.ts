// Words that show a lesson belongs to a field. "Run" and "match" mean sport only in a lesson that has several of them.
import { says } from '../triggers/cues';
import type { Subject } from '../topics/topic';

const field = (words: string) => new RegExp(says(words), 'gi');

export const SPORT = field(
  'PE|warm[- ]?up|cool[- ]?down|balls?|cones?|bibs?|hoops?|pitch|court|tag|tagg\\w+|relay|jog\\w*|sprint\\w*|run|runners?|jump\\w*|stretch\\w*|danc\\w+|gym\\w*|netball|football|defenders?|throw\\w*|catch\\w*|whistle|knees|legs|bean ?bags?|swim\\w*|widths|lengths|crawl|phys ed|HPE|PDHPE|laps|hockey|basketball|soccer|rugby|cricket|tennis|badminton|volleyball|rounders|hurling|athletics|rackets?|bats?|shuttles?|pucks?|dribbl\\w+|scrimmage|mats|passes|floats?|kick\\w*',
);
export const MUSIC = field(
  'music\\w*|songs?|sing\\w*|rhythms?|beats?|pulse|melod\\w+|chords?|instruments?|drums?|percussion|tempo|lyrics|keyboards|ukuleles?|bass|bars|clap\\w*|ostinato|band|choir|concert|sectionals|tuning|recorders|glock\\w*|xylophones?|guitars?|strum\\w*|verse|chorus|crotchets?|quavers?|pitch|dynamics',
);
export const MATHS = field(
  'maths?|mathematics|equations?|fractions?|decimals?|digits?|subtract\\w*|multipl[yi]\\w*|calculat\\w+|solve|angles?|triangles?|probability|algebra|number line|sums?|place value|graphs?|o.clock|half past|perimeter|circumference|formula|cents|pence|coins|counting|addition|division|numeracy|percent\\w*|ratios?|median|gradient|slope|integers?|pythagoras|tables facts|times tables',
);
export const SCIENCE = field(
  'science|experiments?|investigat\\w+|hypothesis|predict\\w*|beakers?|goggles|circuits?|bulbs?|observ\\w+|results|liquids?|acid|mixtures?|water|torch|magnets?|apparatus|equipment|pour|prac|test tubes?|flasks?|variables?|samples?|solutions?|thermometers?',
);
export const MAKING = field(
  'art|craft|glue|scissors|paint\\w*|crayons|markers|card(?:board)?|paper|tape|clay|fabric|string|straws|decorat\\w+|ink|collage|felt|needles?|stitch\\w*|sew\\w*|thread|wool|templates?|rubbings?',
);
export const COMPUTING = field(
  'comput\\w+|scratch|python|sprites?|algorithms?|programm\\w+|cod(?:e|ing)|debug\\w*|loops?|laptops?|spreadsheets?|robots?|micro:?bits?|makecode|digi ?tech',
);
export const PHONICS = field(
  'phonics?|graphemes?|phonemes?|digraphs?|sounds?|blend\\w*|segment\\w*|decodables?|flash ?cards?|spelling',
);
export const DRAMA = field(
  'drama|acting|actors?|scenes?|characters?|audience|rehears\\w+|improvis\\w+|mim(?:e|ing)|stage|in role|freeze[- ]frames?',
);
export const KITCHEN = field(
  'cook\\w*|recipe|ingredients|kitchen|aprons?|oven|hob|pan|kni(?:fe|ves)|simmer|bak(?:e|ing)|flour|dough|veg(?:etables)?',
);
export const DEVICES = field(
  'laptops?|chromebooks?|computers?|ipads?|tablets?|files?|folders?|spreadsheets?|cells?|templates?|online|websites?|tabs?|click\\w*|drag|screenshots?|upload\\w*|download\\w*|submit|save|log ?in|google|excel|onenote|shared drive',
);
export const HANDLING = field(
  'hands?|tools?|water|paper|card|tape|glue|string|twine|rope|wire|wool|clay|wood|fabric|soil|sticks?|straws?|leaves|bowls?|cups?|jars?|trays?|bags?|tubes?|flasks?|beakers?|scissors|knife|bench\\w*|goggles|aprons?|pieces?|ends|edges?|strips?|bands?|holes?|cut|fold|wrap|rub|pour|clamp|tie|peel|rinse',
);

/** A lesson in one of these subjects is in that field, however few of its words it uses. */
export const SETTING_OF: Partial<Record<Subject, RegExp>> = {
  sport: SPORT,
  music: MUSIC,
  maths: MATHS,
  science: SCIENCE,
  art: MAKING,
  computing: COMPUTING,
  drama: DRAMA,
};
