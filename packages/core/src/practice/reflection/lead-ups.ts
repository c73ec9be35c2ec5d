/** A question for each kind of thing that comes before a hard moment. */
export const LEAD_UPS: readonly { cue: RegExp; question: string }[] = [
  {
    cue: /\b(?:no (?:notes|handover|plan)|(?:nobody|no one) (?:had )?told me|(?:didn['’]?t|hadn['’]?t) (?:know|read|seen))/i,
    question: 'What would you have needed to know about this student, and who could make sure of that next time?',
  },
  {
    cue: /\b(?:(?:TA|aide|assistant|teacher|para) (?:was|is) (?:off|away|absent|out)|supply teacher)/i,
    question: 'What does the familiar adult usually do for the student, and who was doing it that day?',
  },
  {
    cue: /\b(?:(?:visitor|inspector|ofsted|observer|head|principal|SLT)\b[^.]{0,40}(?:in the room|watching|walked in|was in)|being observed|observed lesson|learning walk|walk-?through)/i,
    question: 'How did being watched change what you, or anyone else, felt able to do?',
  },
  {
    cue: /^(?:I(?:['’]d| had| was| have|['’]ve| hadn['’]?t| didn['’]?t)(?! (?:\w+ )?(?:gave|given|told|asked|explain|chang|mov|set|said|warn|promis|remind))|barely slept|double cover|no lunch|no sleep|my (?:own )?(?:\w+ )?(?:was|had))|\bI (?:hadn['’]?t had|had no) |\b(?:report cards|reports|marking|grades) (?:are |were )?due/i,
    question: 'What did that leave you with when this moment came, and what would have taken some of the load?',
  },
  {
    cue: /\b(?:wet (?:play|break)|indoor (?:recess|break|play)|no (?:break|recess|play)|(?:miss|lost)\w* (?:\w+ )?(?:break|recess)|inside all)/i,
    question: 'What chance had the student had to move or rest, and where else could one have been fitted in?',
  },
  {
    cue: /\b(?:(?:worked|working) (?:on it|hard|for)|away from|nearly (?:finished|done)|had been winning|looking forward|proud of)/i,
    question: 'How much did the student have riding on it, and what in the set-up allowed for that?',
  },
  {
    cue: /\b(?:running (?:late|behind)|we were (?:\w+ ){0,3}(?:late|behind)|overr[au]n|only had|due (?:tomorrow|today|on)|deadline|in a (?:rush|hurry)|short of time|coming at)/i,
    question: 'How did the pressure of time change what was asked, and how it was asked?',
  },
  {
    cue: /\b(?:verbally|(?:gave|given|explained)[^.]{0,30}instructions)/i,
    question: 'How much of that could the student take in, and where could they have checked it afterwards?',
  },
  {
    cue: /\b(?:chang(?:ed|e)\b|new (?:seat|room|timetable|schedule)|swapped|cancel|no warning|different (?:room|from)|moved)/i,
    question: 'What had the student been expecting, and how much time did they have to adjust?',
  },
  {
    cue: /\b(?:fire (?:alarm|drill)|noisy|loud|crowded|packed|party|rally|chatty|assembly)/i,
    question: 'How much might that have taken out of the student, and what chance was there to recover?',
  },
  {
    cue: /\b(?:test(?:s|ing)?|exams?|mocks|sats|degrees|heat|hot)\b/i,
    question: 'How much had that already taken out of each of you, and what could have been eased that day?',
  },
  {
    cue: /\b(?:(?:second|third|fourth|fifth|\d\w\w) (?:\w+ ){0,2}(?:time|day|this)|again\b|keeps? happening|all (?:week|term)|have been)/i,
    question: 'How did the earlier times shape what you expected of this one?',
  },
  {
    cue: /\b(?:last (?:lesson|period)|friday afternoon|end of (?:the |a long )?(?:day|week|term))/i,
    question: 'How much energy did each of you have left by then, and how far did the lesson allow for that?',
  },
  {
    cue: /\b(?:first (?:period|lesson|thing)|monday morning)/i,
    question: 'What might the student’s night and morning have been like before they reached you?',
  },
];
