// Words that show a lesson belongs to a field. "Run" and "match" mean sport only in a lesson that has several of them.
import { says } from '../triggers/cues';

const field = (words: string) => new RegExp(says(words), 'gi');

export const SPORT = field(
  'PE|warm[- ]?up|cool[- ]?down|balls?|cones?|bibs?|hoops?|pitch|court|tag|tagg\\w+|relay|jog\\w*|sprint\\w*|run|runners?|jump\\w*|stretch\\w*|danc\\w+|gym\\w*|netball|football|defenders?|throw\\w*|catch\\w*|whistle|knees|legs|arms|feet|gymnastics?|cartwheels?|balanc\\w+|opponents|bean ?bags?|swim\\w*|widths|lengths|crawl|phys ed|HPE|PDHPE|laps|hockey|basketball|soccer|rugby|cricket|tennis|badminton|volleyball|rounders|hurling|athletics|rackets?|bats?|shuttles?|pucks?|dribbl\\w+|scrimmage|mats|passes|floats?|kick\\w*',
);
export const DANCE = field(
  'danc\\w+|choreograph\\w+|routine|motif|unison|canon|counts|ballet|haka|poi|c[eé]il[ií]\\w*|movements?|music',
);
export const MUSIC = field(
  'music\\w*|songs?|sing\\w*|rhythms?|beats?|pulse|melod\\w+|chords?|instruments?|drums?|percussion|tempo|lyrics|keyboards|ukuleles?|bass|bars|clap\\w*|ostinato|band|choir|concert|sectionals|tuning|recorders|glock\\w*|xylophones?|guitars?|strum\\w*|verse|chorus|crotchets?|quavers?|pitch|dynamics',
);
export const MATHS = field(
  'maths?|mathematics|equations?|fractions?|decimals?|digits?|subtract\\w*|multipl[yi]\\w*|calculat\\w+|solve|angles?|triangles?|probability|algebra|number line|sums?|place value|graphs?|o.clock|half past|perimeter|circumference|formula|cents|pence|coins|counting|addition|division|numeracy|percent\\w*|ratios?|median|gradient|slope|integers?|pythagoras|tables facts|times tables|problems|altogether|total|cost|price|numbers?',
);
export const SCIENCE = field(
  'science|bio(?:logy)?|chem(?:istry)?|physics|lab|bunsen\\w*|soil|experiments?|investigat\\w+|hypothesis|predict\\w*|beakers?|goggles|circuits?|bulbs?|observ\\w+|results|liquids?|acid|mixtures?|water|torch|magnets?|apparatus|equipment|pour|prac|test tubes?|flasks?|variables?|samples?|solutions?|thermometers?',
);
export const COMPUTING = field(
  'comput\\w+|variables?|bugs?|scratch|python|sprites?|algorithms?|programm\\w+|cod(?:e|ing)|debug\\w*|loops?|laptops?|spreadsheets?|robots?|micro:?bits?|makecode|digi ?tech',
);
export const PHONICS = field(
  'phonics?|graphemes?|phonemes?|digraphs?|sounds?|blend\\w*|segment\\w*|decodables?|flash ?cards?|spelling',
);
export const KITCHEN = field(
  'cook\\w*|food|grill|cheese|onions?|eggs?|butter|recipe|ingredients|kitchen|aprons?|oven|hob|pan|kni(?:fe|ves)|simmer|bak(?:e|ing)|flour|dough|veg(?:etables)?',
);
