/** One thing that a task says, in the words it was typed in. No verb is ever added to it. */
export interface Item {
  /**
   * job: an order. thing: words with no verb. shown: what the teacher demonstrates. rule: how the work must be.
   * extra: optional work. due: when it is wanted. name: what the task or a stage is called. aside: anything else.
   */
  role: 'job' | 'thing' | 'question' | 'shown' | 'rule' | 'extra' | 'due' | 'name' | 'aside';
  text: string;
  /** A job's words from its verb on, without a lead-in such as "In pairs,". */
  action?: string;
  /** It is listed as something that the work must contain. */
  isPart?: boolean;
  /** It follows "use", so it may be a tool and no part of the work. */
  isUsed?: boolean;
  /** It is a whole sentence, and no entry in a list. */
  isAlone?: boolean;
  /** It is the first item in its sentence. */
  opens?: boolean;
  /** The number of its line in a list. */
  listedAs?: string;
  /** The comma or word that joined it to the one before. */
  joint?: string;
}

export const isJob = ({ role }: Item): boolean => role === 'job';

export const withoutAsides = (text: string): string => text.replace(/ ?(?:\([^()]*\)|\[[^[\]]*\])/g, '');
