import { removeName } from '@inclusive/core/safety/names';
import { oneLine } from '@inclusive/core/text/words';
import { useState, type ComponentProps } from 'react';
import { TextField } from '../../ui/TextField';

interface WordsBoxProps extends ComponentProps<typeof TextField> {
  /** Read once, so that nothing changes under the cursor. */
  words: string | undefined;
  childName: string;
  onWords: (words: string) => void;
}

/** Keeps what is typed as it is. The Doc gets it on one line, with the child's name taken out. */
export function WordsBox({ words, childName, onWords, ...field }: WordsBoxProps) {
  const [opening] = useState(words);
  return (
    <TextField
      {...field}
      defaultValue={opening}
      onChangeText={(typed) => onWords(removeName(oneLine(typed), childName))}
    />
  );
}
