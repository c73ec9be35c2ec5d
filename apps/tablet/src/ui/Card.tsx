import { View, type ViewProps } from 'react-native';
import { makeStyles, useLayout } from './theme';
import { OUTLINE, radius, space } from './tokens';

/** A flat, outlined sheet of paper. */
export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const { isCramped, isPhone } = useLayout();
  return (
    <View style={[styles.card, { padding: isCramped ? space.sm : isPhone ? space.lg : space.xl }, style]} {...props} />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.lg,
    borderWidth: OUTLINE,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
}));
