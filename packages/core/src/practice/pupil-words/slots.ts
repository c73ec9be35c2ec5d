import { capitalise, uncapitalise } from '../../text/words';

export type Particulars = Readonly<Record<string, string | undefined>>;

/**
 * Fills each `{slot|stand-in}` with the pupil's own particular, or with the stand-in when they gave none.
 * `{Slot}` starts with a capital. Words in `[square brackets]` are left out when a slot in them is empty.
 */
export function withParticulars(wording: string, particulars: Particulars): string {
  const valueOf = (key: string) => particulars[uncapitalise(key)];
  return wording
    .replace(/\[([^\]{]*\{(\w+)\}[^\]]*)\]/g, (_, words: string, key: string) => (valueOf(key) ? words : ''))
    .replace(/\{(\w+)(?:\|([^}]*))?\}/g, (_, key: string, standIn = '') => {
      const value = valueOf(key);
      return value === undefined ? standIn : key === uncapitalise(key) ? value : value.replace(/\p{L}/u, capitalise);
    })
    .trim();
}

/** Words to say, in quotation marks. Any quote inside them takes single marks. */
export const asSpeech = (words: string): string => `“${words.replace(/“/g, '‘').replace(/”/g, '’')}”`;
