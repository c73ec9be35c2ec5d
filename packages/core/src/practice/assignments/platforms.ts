/** The sites and apps that homework is set on. */
export const PLATFORM =
  /\b([Gg]oogle (?:[Cc]lassroom|Docs|Slides|Sheets|Forms)|Teams|[Ss]eneca|[Ss]parx(?: [Mm]aths| Reader)?|TTRS|ttrs|TT ?Rock ?[Ss]tars|NumBots|Reading Eggs|i-?Ready|Zearn|Times Tables? Rock ?Stars|MyMaths|Mathletics|Hegarty\w*|Quizlet|Kahoot|Duolingo|Khan Academy|IXL|Canvas|Schoology|Seesaw|Padlet|Showbie|Satchel(?: One)?|Educake|Tassomai|Bedrock|Lexia|Edpuzzle|Spelling Shed|Purple Mash|Language ?nut|Desmos|Newsela|Turnitin)\b/;
