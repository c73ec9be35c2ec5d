// The separate things that the teacher did.

const DID = String.raw`(?:\w{2,}ed|said|told|took|made|gave|sent|kept|put|held|left|let|read|threw|shut|lost|set|wrote|stood|cut|swept|tore|drew|brought|spoke|rang|hid|broke|blew|chose|caught|woke|sat)`;
const ADVERBS = String.raw`(?:(?:still|just|then|also|finally|eventually|really|immediately|quietly|firmly) )*`;
const NEXT_ACTION = new RegExp(
  String.raw`,? (?:and then|and|then|so|but) (?=${ADVERBS}${DID}\b)|, (?=${DID}\b)|,? (?:and|but|so) (?=(?:\w+ ){0,3}(?:I|s?he|they|kids|class|others|everyone) ${DID}\b)`,
  'i',
);
const AN_ACTION = new RegExp(String.raw`^(?:.*?\bI )?${ADVERBS}(${DID}\b.*)`, 'i');
const ONLY_THOUGHT =
  /^(?:tried|assumed|reali[sz]ed|noticed|wanted|needed|hoped|expected|decided|started|ended|looked|watched|learned|figured|worried|panicked|waited|turned|walked|used)\b/i;
const AIMED_AT_THEM =
  /^(?:said|told|asked|snapped|shouted|yelled)\b(?! (?:the class|everyone|them))|\b(?:him|her|his)\b/i;

/** Each thing done in one of the writer's clauses, without its "I". */
export const actionsIn = (clause: string): string[] =>
  clause
    .split(NEXT_ACTION)
    .flatMap((piece) => AN_ACTION.exec(piece)?.[1] ?? [])
    .filter((action) => !ONLY_THOUGHT.test(action));

export const isAimedAtPupil = (action: string): boolean => AIMED_AT_THEM.test(action);
