/** A question for each kind of thing that comes before a hard moment. */
export const LEAD_UPS: readonly { cue: RegExp; question: string }[] = [
  {
    cue: /\b(?:no (?:notes|handover|plan)|(?:nobody|no one) (?:had )?told me|(?:didn['’]?t|hadn['’]?t) (?:know|read|seen))/i,
    question: 'What would you have needed to know about this student, and who could make sure of that next time?',
  },
  {
    cue: /\b(?:(?:TA|aide|assistant|teacher|reader|scribe) (?:was|is) (?:off|away|absent|out|on (?:a|his|her) break)|supply teacher)/i,
    question: 'What does the familiar adult usually do for the student, and who was doing it that day?',
  },
  {
    cue: /\b(?:(?:visitor|inspector|ofsted|observer|head|principal|SLT)\b[^.]{0,40}(?:in the room|watching|walked in|was in)|(?:being|been) observed|observed lesson|learning walk|walk-?through)/i,
    question: 'How did being watched change what you, or anyone else, felt able to do?',
  },
  {
    cue: /\bI(?:['’]\w+)? [^.]{0,30}\b(?:tired|exhausted|ill|unwell|headache|migraine|sle(?:ep|pt)|up (?:all night|late|since)|(?:no|n['’]?t had(?: a| any)?|missed|skipped|lost) (?:my )?(?:lunch|break|planning|prep|PPA)|on duty|cover(?:ed|ing)|on my own)\b|^(?:barely slept|double cover)|\b(?:report cards|reports|marking|grades) (?:are |were )?due/i,
    question: 'What did that leave you with when this moment came, and what would have taken some of the load?',
  },
  {
    cue: /\b(?:(?:no|without|miss\w*|skipp\w*|late for) (?:breakfast|lunch|snack)|hungry|hadn['’]?t eaten)/i,
    question: 'When had the student last eaten, and how could they get food without having to explain?',
  },
  {
    cue: /\b(?:\d+ degrees|heat(?:ing|wave)?|hot|stuffy|freezing|air ?con\w*)\b/i,
    question: 'What might the student’s body have needed in that temperature, and how easy was it to get?',
  },
  {
    cue: /\b(?:speakers?|PA|microphone|drum\w*|whistles|recorders|instruments|organ|band|hand ?dryers?|drilling|echo\w*|music|singing)\b/i,
    question: 'How loud was it where the student was, and what way did they have of getting further from the sound?',
  },
  {
    cue: /\b(?:whisper|teas|snigger|giggl|laugh|pick)\w* (?:at |about |on )?(?:him|her|them)\b|\bcalling (?:him|her)\b|\bf[ae]ll(?:en|ing)? out|\bargument/i,
    question: 'What might the student still have been carrying from that, and who has heard their side?',
  },
  {
    cue: /\b(?:class|others|everyone|friends|mates|kids)\b[^.]{0,40}\b(?:watching|looking|staring|listening)/i,
    question: 'What did having an audience change for each of you, and where else could it have happened?',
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
    cue: /\b(?:chang(?:ed|e)\b|new (?:seat|room|timetable|schedule)|swapped|switched|cancel|no warning|(?:a|was) different|different (?:room|from)|moved (?!house|schools?|away)|rearranged|normally|unannounced|than usual)/i,
    question: 'What had the student been expecting, and how much time did they have to adjust?',
  },
  {
    cue: /\b(?:wet (?:play|break)\b|indoor (?:recess|break|play)|no (?:outdoor )?(?:break|recess|play)\b|(?:miss|lost)\w* (?:\w+ )?(?:break|recess)\b|inside all)/i,
    question: 'What chance had the student had to move or rest, and where else could one have been fitted in?',
  },
  {
    cue: /\b(?:fire (?:alarm|drill)|noisy|loud|crowded|packed|party|rally|chatty|assembly)/i,
    question: 'How much might that have taken out of the student, and what chance was there to recover?',
  },
  {
    cue: /\b(?:test(?:s|ing)?|exams?|mocks?|sats)\b/i,
    question: 'How much had that already taken out of each of you, and what could have been eased that day?',
  },
  {
    cue: /\b(?:(?:second|third|fourth|fifth|\d\w\w) (?:\w+ ){0,2}(?:time|day|this)|again\b|keeps? happening)/i,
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
