import { findTool } from '@inclusive/core/tools';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useRef } from 'react';
import { View } from 'react-native';
import type { LibraryRow } from '../../data/library';
import { SwipeRow } from '../../platform/swipe';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { makeStyles, useLayout, useTheme } from '../../ui/theme';
import { OUTLINE, radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const DATE = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

export type RowAction = 'open' | 'rename' | 'duplicate' | 'delete';

interface LibraryItemProps {
  row: LibraryRow;
  selected: boolean;
  /** While items are being chosen to print, the row is a tick box. */
  choosing: boolean;
  onAction: (action: RowAction, row: LibraryRow) => void;
}

export const LibraryItem = memo(function LibraryItem({ row, selected, choosing, onAction }: LibraryItemProps) {
  const styles = useStyles();
  const { reduceMotion } = useTheme();
  const { isCramped, isPhone, isWide } = useLayout();
  // In a browser, a drag with the mouse ends in a click.
  const dragged = useRef(false);
  const press = (action: RowAction) => !dragged.current && onAction(action, row);
  const tool = findTool(row.toolId);
  const unbrokenDate = DATE.format(new Date(row.createdAt)).replace(/ /g, '\u00a0');
  const detail = [tool?.name, unbrokenDate].filter(Boolean).join(' · ');

  return (
    <View role="listitem">
      <SwipeRow
        frameStyle={[styles.frame, selected && styles.selectedFrame]}
        style={[styles.row, isCramped && styles.wrapped, selected && styles.selected]}
        reduceMotion={reduceMotion}
        onDrag={(dragging) => (dragged.current = dragging)}
        onSwipe={() => onAction('delete', row)}
        behind={
          <View aria-hidden style={styles.behind}>
            <Icon icon={Trash} tone="notice" />
          </View>
        }
      >
        <Touchable
          label={`${row.title}, ${detail}`}
          {...(choosing ? { role: 'checkbox', 'aria-checked': selected } : { 'aria-current': selected })}
          onPress={() => press('open')}
          style={[styles.open, isCramped && styles.wholeLine]}
        >
          {choosing && <Icon icon={selected ? SquareCheck : Square} tone="accent" />}
          {!isPhone && !isWide && <Picture id={tool?.picture} size={48} />}
          <View style={isCramped ? styles.ownLine : styles.words}>
            <Text strong numberOfLines={isCramped ? undefined : 3}>
              {row.title}
            </Text>
            <Text variant="hint">{detail}</Text>
          </View>
        </Touchable>
        {!choosing && (
          <>
            <IconButton label={`Duplicate ${row.title}`} icon={Copy} onPress={() => press('duplicate')} />
            <IconButton label={`Rename ${row.title}`} icon={Pencil} onPress={() => press('rename')} />
            <IconButton label={`Delete ${row.title}`} icon={Trash} onPress={() => press('delete')} />
          </>
        )}
      </SwipeRow>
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
  wrapped: { flexWrap: 'wrap' },
  wholeLine: { flexBasis: '100%', flexWrap: 'wrap', rowGap: space.xs },
  ownLine: { width: '100%' },
  words: { flex: 1 },
  behind: { width: 96, alignItems: 'center', justifyContent: 'center' },
}));
