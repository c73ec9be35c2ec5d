import { View } from 'react-native';
import { Grid } from '../../../ui/Grid';
import { Picture } from '../../../ui/Picture';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { OUTLINE, radius, space } from '../../../ui/tokens';
import { Source, type ShapeProps } from './parts';

export function Board({ section: { items } }: ShapeProps) {
  const styles = useStyles();
  return (
    <Grid
      minCellWidth={140}
      maxColumns={Math.max(2, items.length > 5 ? Math.ceil(items.length / 2) : items.length)}
      gap={space.md}
    >
      {items.map((item) => (
        <View key={item.id} style={styles.card}>
          {!!item.label && (
            <Text variant="heading" tone="accent" style={styles.centred}>
              {item.label}
            </Text>
          )}
          <Picture id={item.picture} size={104} />
          <Text strong style={styles.centred}>
            {item.text}
          </Text>
          <Source item={item} />
        </View>
      ))}
    </Grid>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: OUTLINE,
    borderColor: colors.edge,
    borderRadius: radius.sheet,
  },
  centred: { textAlign: 'center', maxWidth: '100%' },
}));
