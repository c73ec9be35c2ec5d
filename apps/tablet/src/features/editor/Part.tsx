import type { Item } from '@inclusive/core/shapes/doc';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { makeStyles } from '../../ui/theme';
import { OUTLINE, radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { ItemBody } from '../results/shapes/parts';

export function ClosedPart({ name, item, onOpen }: { name: string; item: Item; onOpen: () => void }) {
  const styles = useStyles();
  return (
    <Touchable label={`Change: ${name}`} onPress={onOpen} style={[styles.frame, styles.closed]}>
      <ItemBody item={item} />
      <Icon icon={Pencil} tone="softInk" size={20} />
    </Touchable>
  );
}

export function OpenPart({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.frame, styles.open]}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { gap: space.md, padding: space.md, borderWidth: OUTLINE, borderRadius: radius.control },
  closed: { flexDirection: 'row', alignItems: 'center', borderColor: colors.line },
  open: { borderColor: colors.accent, backgroundColor: colors.ground },
}));
