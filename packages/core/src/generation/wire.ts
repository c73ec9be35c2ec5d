// What travels between app and server, declared once for both.
import * as v from 'valibot';
import { itemSchema, sectionHeadSchema } from '../shapes/annotations';

export const INSTALL_ID_HEADER = 'X-Install-Id';
export const JOIN_CODE_HEADER = 'X-Join-Code';
export const NDJSON = 'application/x-ndjson';
export const UPLOAD_LIMIT_BYTES = 5 * 1024 * 1024;

export const AGE_BANDS = ['5-7', '7-11', '11-14', '14-18'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

const contextSchema = v.object({
  age: v.optional(v.picklist(AGE_BANDS)),
  /** ISO 3166 country code, such as GB. */
  region: v.optional(v.pipe(v.string(), v.maxLength(3))),
});
export type RequestContext = v.InferOutput<typeof contextSchema>;

export const generateRequestSchema = v.object({
  system: v.string(),
  prompt: v.string(),
  toolId: v.string(),
  options: v.optional(v.object({ temperature: v.optional(v.number()), maxTokens: v.optional(v.number()) }), {}),
  inputs: v.optional(v.record(v.string(), v.unknown())),
  /** A position in `activityChoices(lesson)`. Left out, the server takes the same default as the form. */
  activity: v.optional(v.pipe(v.number(), v.integer(), v.minValue(0))),
  context: v.optional(contextSchema),
  /** The pupil has seen the help card and said that this is about schoolwork. */
  schoolwork: v.optional(v.boolean()),
});
export type GenerateRequest = v.InferOutput<typeof generateRequestSchema>;

export const generateReplySchema = v.object({
  text: v.optional(v.string(), ''),
  status: v.picklist(['ok', 'refused', 'error']),
  /** `help` on a refusal: show the help card. */
  reason: v.optional(v.string()),
  code: v.optional(v.string()),
  /** The cause and the cure, in words fit to show. Never holds any of the request's content. */
  message: v.optional(v.string()),
});
export type GenerateReply = v.InferOutput<typeof generateReplySchema>;

/** The lines of a streamed reply before the last, which is the GenerateReply. */
export const generateEventSchema = v.variant('type', [
  // `place` comes while the request waits for the language model: 1 is next, and 0 means that its turn has come.
  // `draft` comes as revising starts: the whole result so far, as Markdown, for a user who would rather not wait.
  v.object({
    type: v.literal('progress'),
    message: v.string(),
    place: v.optional(v.number()),
    draft: v.optional(v.string()),
  }),
  v.object({ type: v.literal('item'), section: sectionHeadSchema, item: itemSchema }),
  // A revised section, whose items take the place of all that were sent for it.
  v.object({ type: v.literal('replace'), section: sectionHeadSchema, items: v.array(itemSchema) }),
]);
export type GenerateEvent = v.InferOutput<typeof generateEventSchema>;

export const healthSchema = v.object({
  status: v.picklist(['loading', 'ready']),
  model: v.string(),
  demo: v.optional(v.boolean()),
  /** False when the request lacked the school's join code and needs it. */
  joined: v.optional(v.boolean()),
  /** The other computer that the server passes text to, if there is one. */
  modelHost: v.optional(v.string()),
});
export type Health = v.InferOutput<typeof healthSchema>;

export const EXTRACT_CODES = ['no-text', 'password', 'too-large', 'unsupported', 'damaged'] as const;
export type ExtractCode = (typeof EXTRACT_CODES)[number];

export const extractReplySchema = v.variant('status', [
  v.object({ status: v.literal('ok'), text: v.string() }),
  v.object({ status: v.literal('error'), code: v.string(), message: v.optional(v.string()) }),
]);
export type ExtractReply = v.InferOutput<typeof extractReplySchema>;

export interface GenerateOptions {
  signal?: AbortSignal;
  onEvent?: (event: GenerateEvent) => void;
}

export interface GenerationService {
  generate(request: GenerateRequest, options?: GenerateOptions): Promise<GenerateReply>;
}
