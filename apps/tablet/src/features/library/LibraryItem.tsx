import { findTool } from '@inclusive/core/tools';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { LibraryRow } from '../../data/library';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { makeStyles, useLayout, useTheme } from '../../ui/theme';
import { OUTLINE, radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const DATE = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

export type RowAction = 'open' | 'rename' | 'delete';

interface LibraryItemProps {
  row: LibraryRow;
  selected: boolean;
  onAction: (action: RowAction, row: LibraryRow) => void;
}

export const LibraryItem = memo(function LibraryItem({ row, selected, onAction }: LibraryItemProps) {
  const styles = useStyles();
  const { reduceMotion } = useTheme();
  const { isPhone } = useLayout();
  const swipeable = useRef<SwipeableMethods>(null);
  // In a browser, a drag with the mouse ends in a click.
  const dragged = useRef(false);
  const press = (action: RowAction) => !dragged.current && onAction(action, row);
  const tool = findTool(row.toolId);
  const unbrokenDate = DATE.format(new Date(row.createdAt)).replace(/ /g, '\u00a0');
  const detail = [tool?.name, unbrokenDate].filter(Boolean).join(' · ');

  return (
    <View role="listitem">
      <Swipeable
        ref={swipeable}
        containerStyle={[styles.frame, selected && styles.selectedFrame]}
        childrenContainerStyle={[styles.row, selected && styles.selected]}
        overshootRight={false}
        animationOptions={reduceMotion ? { reduceMotion: 'always' } : undefined}
        onSwipeableOpenStartDrag={() => (dragged.current = true)}
        onSwipeableClose={() => (dragged.current = false)}
        onSwipeableOpen={() => {
          swipeable.current?.close();
          onAction('delete', row);
        }}
        renderRightActions={() => (
          <View aria-hidden style={styles.behind}>
            <Icon icon={Trash} tone="notice" />
          </View>
        )}
      >
        <Touchable
          label={`${row.title}, ${detail}`}
          aria-current={selected}
          onPress={() => press('open')}
          style={styles.open}
        >
          {!isPhone && <Picture id={tool?.picture} size={48} />}
          <View style={styles.words}>
            <Text strong numberOfLines={3}>
              {row.title}
            </Text>
            <Text variant="hint">{detail}</Text>
          </View>
        </Touchable>
        <IconButton label={`Rename ${row.title}`} icon={Pencil} onPress={() => press('rename')} />
        <IconButton label={`Delete ${row.title}`} icon={Trash} onPress={() => press('delete')} />
      </Swipeable>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    borderWidth: OUTLINE,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.noticeWash,
  },
  selectedFrame: { borderColor: colors.accent },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs, backgroundColor: colors.paper },
  selected: { backgroundColor: colors.wash },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
    borderRadius: radius.sheet,
    outlineOffset: -3,
  },
  words: { flex: 1 },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center' },
}));
