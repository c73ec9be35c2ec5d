// A goal or title describes the work, so it does not repeat a label for the children who will do it.

const LABEL =
  /(?:\w+[- ])?ability|attainers|(?:less|more|least|most)[- ]able|(?:high|low)[- ](?:functioning|attaining)|slow(?:er)? learners?|special needs|(?:bottom|low(?:er|est)?) (?:set|group|table)|(?:slow|weak(?:er|est)?|lazy|dumb|thick|stupid|naughty|unmotivated|defiant|difficult)(?= (?:\w+ )?(?:kids?|child(?:ren)?|pupils?|students?|class|group|lot|ones|boys?|girls?|readers?|writers?)\b)/;
const FOR_A_GROUP = new RegExp(
  String.raw`(?<=\w),? (?:for|with(?= (?:my|our) )) (?:(?!for |about |on |to |of )[\w,/-]+ ){0,5}?(?:${LABEL.source})\b(?! to )[^.:;\n]{0,60}?(?= (?:about|on|to|using) |[.:;\n]|$)`,
  'gi',
);

export const withoutGroupLabels = (text: string): string => text.replace(FOR_A_GROUP, '');
