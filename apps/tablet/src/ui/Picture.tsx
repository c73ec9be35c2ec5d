import { pictureBody } from '@inclusive/core/pictures/art';
import { isPhoto } from '@inclusive/core/shapes/photo';
import { memo } from 'react';
import { Image, View } from 'react-native';
import { Drawing } from '../platform/drawing';
import { useTheme } from './theme';
import { radius } from './tokens';

/** A bundled picture on its light square, or a photo, always beside a word. An unknown id draws nothing. */
export const Picture = memo(function Picture({ id, size }: { id: string | undefined; size: number }) {
  const { colors } = useTheme();
  const borderRadius = Math.min(radius.sheet, size / 5);
  if (isPhoto(id))
    return <Image aria-hidden source={{ uri: id }} style={{ width: size, height: size, borderRadius }} />;
  if (!id || !pictureBody(id)) return null;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius,
        backgroundColor: colors.pictureGround,
      }}
    >
      <Drawing id={id} size={Math.round(size * 0.84)} />
    </View>
  );
});
