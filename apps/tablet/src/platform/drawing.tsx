import { pictureSvg } from '@inclusive/core/pictures/art';
import { SvgXml } from 'react-native-svg';

export function Drawing({ id, size }: { id: string; size: number }) {
  return <SvgXml xml={pictureSvg(id) ?? null} width={size} height={size} />;
}
