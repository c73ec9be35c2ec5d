import { View } from 'react-native';
import { Picture } from './Picture';
import { Text } from './Text';
import { makeStyles, useLayout } from './theme';
import { OUTLINE, radius, space } from './tokens';
import { Touchable } from './Touchable';

interface TileProps {
  label: string;
  line?: string;
  picture: string;
  pictureSize: number;
  /** The picture goes above the words, as on a symbol card, instead of beside them. */
  upright?: boolean;
  onPress: () => void;
}

export function Tile({ label, line, picture, pictureSize, onPress, ...props }: TileProps) {
  const { isCramped } = useLayout();
  const upright = props.upright || isCramped;
  const styles = useStyles();
  const centred = upright && styles.centred;
  return (
    <Touchable
      label={line ? `${label}: ${line}` : label}
      onPress={onPress}
      style={[styles.tile, upright && styles.upright]}
    >
      <Picture id={picture} size={pictureSize} />
      <View style={!upright && styles.words}>
        <Text variant={upright ? 'heading' : 'body'} strong style={centred}>
          {label}
        </Text>
        {!!line && (
          <Text variant={upright ? 'body' : 'hint'} tone="softInk" style={centred}>
            {line}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderWidth: OUTLINE,
    borderColor: colors.edge,
    borderRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  upright: { flexDirection: 'column', paddingVertical: space.xl },
  words: { flex: 1 },
  centred: { textAlign: 'center' },
}));
