// Shorthand that does not hinder the reading of a lesson, but would puzzle a child on a card.
import { CARD_LIMIT } from '../../shapes/doc';

const IN_FULL: readonly [RegExp, string][] = [
  [/(?<=\p{L}{3}) x(\d\d)\b/gu, ' $1 times'],
  [/\bgrid ref(s?)\b/g, 'grid reference$1'],
  [/(?<=^(?:Record|Measure|Take|Compare|Graph|Plot) .*)\btemps\b/g, 'temperatures'],
  [/(?<=\d\d|[2-9]) ?sec\b(?=$|,| (?:until|and|then|each|in|on|with)\b)/g, ' seconds'],
  [/(?<=^(?:Graph|Plot|Play) .*) vs?\.? /g, ' against '],
  [
    /^(?:Lay|Place|Clamp|Dip|Wrap|Rinse|Cover|Transfer|Press(?! (?:in|on) ))(?= (?:flat|face (?:up|down)|low|on|onto|in|into|with|till|until|to) )/,
    '$& it',
  ],
  [/^(?:Stick|Glue|Paste|Put)(?= in(?:to)? your \w*(?:book|jotter|copy|bag)\b)|^(?:Pour|Spoon|Tip)(?= into )/, '$& it'],
  [
    /^Put(?= on(?:to)? (?:the|a) (?:\w+ )?(?:tray|rack|shelf|plate|pile|\w*sill)\b)|^(?:Bring|Take|Carry)(?= to )|^(?:Push|Thread)(?= through )|^Leave(?= on the | to (?:dry|cool|set)\b)|^(?:Sprinkle|Spread|Pour)(?= over )|^(?:Pat|Roll)(?= out (?:to )?\d)|^(?:Glue|Stick|Paste)(?= into )|^Record(?= in \w+s$)/,
    '$& it',
  ],
  [/(?<=^(?:Play|Sing|Clap) along )(?:to )?(?=(?:backing )?(?:video|track|song)$)/, 'with the '],
  [
    /^(?:Cut|Fold)(?= in half)|^(?:Outline|Format)(?= (?:in|as|with) )|^Record(?= on (?:the |your |an? )?(?:iPad|tablet|Seesaw))/,
    '$& it',
  ],
  [/^(Stick|Glue|Paste) in (\w*book|journal)$/, '$1 it in your $2'],
  [/(?<=^(?:Rank|Pick|Choose) )(?=top (?:\d|two|three|five))/, 'your '],
  [/^Match(?= (?:to|with) )/, 'Match each one'],
  [/(?<=^(?:Read|Reread|Check|Edit|Share) )(?=(?:paragraph|draft|poem|sentences?) (?:to|with)\b)/, 'your '],
  [/(?<= in(?:to)? )((?:English|maths?|science|grid|topic|writing|[A-Z]{2,4}) (?:book|copy|journal))s?$/, 'your $1'],
  [/ (?:un)?till? (?:its|it['’]s|(?=like ))\s?/, ' until it is '],
  [/(?<= (?:for|with) )(?=other \d)/, 'the '],
  [/^Do (?:[Tt]extbook|[Aa]tlas) (page \d+)$/, 'Turn to $1'],
  [
    /(?<=^(?!Estimate)\w+ )(?=(?:best|first|last) (?:one|\d)\b)|(?<= in )(?=table$)|(?<= on )(?=(?:back|front)$)/,
    'the ',
  ],
  [/(?<=^(?:Do|Find) )Page/, 'page'],
  [/^(?:Cut|Snip|Trim)(?: off)?(?= (?:legs|arms|hands|fingers|feet|ears)\b)/, '$& the'],
  [/^Take the photo$/, 'Take a photo'],
  [/ vs\.? /g, ' versus '],
  [/\bCLs? and FS\b/g, 'capital letters and full stops'],
  [/\bstickies\b/g, 'sticky notes'],
];

export const spelledOut = (card: string): string =>
  IN_FULL.reduce((text, [short, long]) => {
    const full = text.replace(short, long);
    return full.length < CARD_LIMIT ? full : text;
  }, card);
