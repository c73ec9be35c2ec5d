// A real site cannot be told from a false one here, so no child is sent to any address with their details.
const WEB_ADDRESS =
  /https?:\/\/|\bwww\.|\b\d{1,3}(?:\.\d{1,3}){3}\b|\w(?:\.|\[\.\]| dot )(?:com|org|net|edu|gov|co|io|gg|ly|xyz|info|biz|app|example)\b|[a-z\d]{3}\.(?!(?:docx?|pdf|pptx?|xlsx?|txt|png|jpg)\b)[a-z]{2,12}\b|\b(?:[Tt]his|following) (?:link|website|site|URL|QR code)\b/;
const PRIVATE = String.raw`pass ?(?:word|code|phrase)s?|pin (?:number|code)|your pin|log-?in details|your log-?in|credentials|(?:personal|contact|bank|card|account|your) details|personal information|(?:home|e-?mail|your|their) address|your e-?mail|(?:phone|mobile|cell|card|social security) number|(?:credit|debit|bank) card|date of birth|birthday|post ?code|zip code|(?:full|real) name|(?:photo|picture) of yourself|selfie`;
const GIVES_DETAILS = new RegExp(
  String.raw`\b(?:enter|type|give|put|send|submit|share|provide|input|key|fill|write|confirm|verify|paste|add|upload|post|tell|use|register|(?:log|sign) ?(?:in|on|up)(?:to)?)\b.{0,80}?\b(?:${PRIVATE})\b`,
  'gi',
);
const WARNS_AGAINST =
  /(?:\b(?:never|not|avoid|why|whether|unsafe to|safe to)|n['’]t)(?! forget)(?: (?!and |then )[\w’']+){0,6} $/i;
const LEAD_LIMIT = 60;

export const hasWebAddress = (text: string): boolean => WEB_ADDRESS.test(text);

/** Whether the words ask for a password or personal details. A warning against giving them does not. */
export const asksForDetails = (text: string): boolean =>
  [...text.matchAll(GIVES_DETAILS)].some(
    ({ index }) => !WARNS_AGAINST.test(text.slice(Math.max(0, index - LEAD_LIMIT), index)),
  );

export const asksForDetailsOnline = (text: string): boolean => hasWebAddress(text) && asksForDetails(text);
