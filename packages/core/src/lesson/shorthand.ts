const SHORTHAND: readonly [RegExp, string][] = [
  [/\b(?:[Cc]hn|[Cc]hdn|[Cc]hdrn|Ss|[Ss]ts|[Ss]tds)\b|^[Cc]h\b/g, 'pupils'],
  [/\b(?:CT|Tchr)\b|^T(?= [a-z])/g, 'teacher'],
  [/\b(?:TTYP|TYP|TPS|think[-, ]+pair[-, ]+share|turn (?:and|&) talk|talk partners)\b/gi, 'talk to your partner'],
  [/\bpeer[- ](?:assess|mark|review|edit)(?:ment|ing)?(?: work)?\b/gi, 'check a partner’s work'],
  [/\bself[- ](?:assess|mark)(?:ment|ing)?(?: work)?\b/gi, 'check own work'],
  [/\bpost[- ]?it(s?)(?: notes?)?\b/gi, 'sticky note$1'],
  [/\bwagoll\b/gi, 'example text'],
  [/\bw\/o\b/g, 'without'],
  [/\bw\/ ?/g, 'with '],
  [/ [&+] (?=\p{L}{2})(?<=\p{L}{2} . )/gu, ' and '],
  [/\bM?WB(s?)\b/gi, 'whiteboard$1'],
  [/\bIWB\b/g, 'board'],
  [/\b(?:w\/s|wksht|ws)\b/g, 'worksheet'],
  [/\b[Qq]s\b/g, 'questions'],
  [/\bQ ?(\d+ ?[-–] ?\d+)/gi, 'questions $1'],
  [/\bQ(?=\d)/g, 'question '],
  [/\bbks\b/g, 'books'],
  [/\b(?:pg|p)\.? ?(?=\d{2})/g, 'page '],
  [/\bpara\b/g, 'paragraph'],
  [/\bvocab\b/g, 'vocabulary'],
  [/\bindep\b\.?/g, 'independently'],
  [/(\d) ?mins?\b/g, '$1 minutes'],
  [/\bin (\d)s\b/g, 'in groups of $1'],
];

/** Spells out what teachers abbreviate in their own plans. */
export const expandShorthand = (text: string): string =>
  SHORTHAND.reduce((expanded, [short, long]) => expanded.replace(short, long), text);
