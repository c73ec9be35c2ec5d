import { changeItem, moveItem, removeItem, replaceItem } from '@inclusive/core/edit/operations';
import { refinementsOf } from '@inclusive/core/edit/refine';
import type { Shape } from '@inclusive/core/shapes/doc';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Picture } from '../../ui/Picture';
import { space } from '../../ui/tokens';
import { asShown, ItemFields, type ItemProps } from './ItemFields';
import { ClosedPart, OpenPart } from './Part';
import { PictureDialog } from './PictureDialog';

const REFINE_LABELS = { idea: 'Another idea', moment: 'Another moment', shorter: 'Shorter', simpler: 'Simpler' };
const PICTURED: ReadonlySet<Shape> = new Set(['cards', 'steps', 'board', 'list']);

export function ClosedItem({ item, childName, onOpen }: ItemProps & { onOpen: () => void }) {
  const shown = asShown({ ...item, text: item.text || 'Empty, so it will be left out' }, childName);
  return <ClosedPart name={shown.text} item={shown} onOpen={onOpen} />;
}

export function OpenItem(props: ItemProps) {
  const { item, section, editor } = props;
  const [choosing, setChoosing] = useState(false);
  const { id } = item;
  const move = (by: -1 | 1) => ({
    disabled: !section.items[section.items.indexOf(item) + by],
    onPress: () => editor.change((doc) => moveItem(doc, id, by)),
  });
  return (
    <OpenPart>
      <ItemFields key={editor.revision} {...props} />
      <View style={styles.row}>
        <Picture id={item.picture} size={56} />
        {PICTURED.has(section.shape) && <Button label="Picture" icon={ImageIcon} onPress={() => setChoosing(true)} />}
        {refinementsOf(item, section).map(({ kind, item: refined }) => (
          <Button
            key={kind}
            label={REFINE_LABELS[kind]}
            onPress={() => editor.change((doc) => replaceItem(doc, refined))}
          />
        ))}
        <View style={[styles.row, styles.end]}>
          <IconButton outlined label="Move up" icon={ArrowUp} {...move(-1)} />
          <IconButton outlined label="Move down" icon={ArrowDown} {...move(1)} />
          <IconButton
            outlined
            label="Remove"
            icon={Trash}
            onPress={() => editor.change((doc) => removeItem(doc, id))}
          />
        </View>
      </View>
      {choosing && (
        <PictureDialog
          words={item.text}
          onClose={() => setChoosing(false)}
          onChoose={(picture) => {
            setChoosing(false);
            editor.change((doc) => changeItem(doc, id, { picture }));
          }}
        />
      )}
    </OpenPart>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  end: { marginLeft: 'auto' },
});
