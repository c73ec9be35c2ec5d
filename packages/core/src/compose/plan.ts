import type { DocHead, ItemContent, SectionHead } from '../shapes/doc';
import type { FieldDef, InputsOf } from '../tools/tool';
import type { Kit } from './kit';

export interface Draft extends ItemContent {
  /** Wording about danger, bullying or basic needs, or a computed line that may repeat: shown as it stands. */
  fixed?: boolean;
}

/** A function is work for the model, done only when the candidates before it have failed. */
export type Candidate = string | Draft | (() => Promise<string | Draft | undefined>);

/** One item of the result. Of several candidates, the first that passes is shown and the next few become spares. */
export type Slot = Candidate | readonly Candidate[];

export interface SectionPlan extends SectionHead {
  /** An async source lets items stream while later ones are still being chosen. */
  slots: Iterable<Slot> | AsyncIterable<Slot>;
  /** The tool's own marks, on top of the shared checks. */
  accepts?: (item: ItemContent) => boolean;
}

export interface Plan extends Omit<DocHead, 'notes' | 'checked'> {
  notes?: string[];
  sections: SectionPlan[];
}

export type Drafter<T extends { fields: readonly FieldDef[] }> = (inputs: InputsOf<T>, kit: Kit) => Promise<Plan>;

/** Thrown by a drafter for an input it cannot work on. The message names the cause and the cure. */
export class UnusableInput extends Error {}
