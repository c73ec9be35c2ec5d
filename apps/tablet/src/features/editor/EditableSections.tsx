import { addItem, hasRoom, MOST_CARDS, newItemId } from '@inclusive/core/edit/operations';
import type { Doc } from '@inclusive/core/shapes/doc';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { HeadEditor } from './HeadEditor';
import { ClosedItem, OpenItem } from './ItemEditor';
import type { Editor } from './useEditor';

/** Every shape is edited the same way: as rows, one of which is open. */
export function EditableSections({ doc, childName, editor }: { doc: Doc; childName: string; editor: Editor }) {
  const [openId, setOpenId] = useState<string>();
  function add(sectionIndex: number) {
    const id = newItemId();
    editor.change((current) => addItem(current, sectionIndex, id));
    setOpenId(id);
  }
  return doc.sections.map((section, index) => (
    <View key={index} style={styles.section}>
      {!!section.heading && (
        <Text variant="heading" level={3}>
          {section.heading}
        </Text>
      )}
      <HeadEditor
        {...{ section, index, childName, editor }}
        isOpen={openId === `head ${index}`}
        onOpen={() => setOpenId(`head ${index}`)}
      />
      {section.items.map((item) => {
        const props = { item, section, childName, editor };
        return item.id === openId ? (
          <OpenItem key={item.id} {...props} />
        ) : (
          <ClosedItem key={item.id} {...props} onOpen={() => setOpenId(item.id)} />
        );
      })}
      {hasRoom(section) ? (
        <Button
          kind="quiet"
          label="Add"
          spokenLabel={`Add to ${section.heading || 'the result'}`}
          icon={Plus}
          onPress={() => add(index)}
          style={styles.add}
        />
      ) : (
        <Text variant="hint">{`A set holds ${MOST_CARDS} cards.`}</Text>
      )}
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  add: { alignSelf: 'flex-start' },
});
