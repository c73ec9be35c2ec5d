import type { Action } from '../pupil-words/action';

export type Feeling =
  | 'worried'
  | 'angry'
  | 'sad'
  | 'overwhelmed'
  | 'too loud'
  | 'tired'
  | 'restless'
  | 'excited'
  | 'embarrassed'
  | 'frozen'
  | 'hot'
  | 'hungry'
  | "don't know";
export type Goal = 'calmer' | 'ready' | 'more awake' | 'alone' | 'help' | 'stay as I am';
export type Place = 'in class' | 'outside' | 'hall or corridor' | 'bus or car' | 'at home';

/** Chosen by chips alone, so it needs no phrases. `{feeling}` is the pupil's feeling as a sentence. */
export interface RegulationOption extends Action {
  /** The feelings it suits, the best suited first. */
  feelings: readonly Feeling[];
  goals: readonly Goal[];
  /** Left out when it can be done anywhere, even strapped into a seat. */
  places?: readonly Place[];
}
