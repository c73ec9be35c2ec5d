import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

export function Empty({ picture, message, children }: { picture?: string; message: string; children?: ReactNode }) {
  return (
    <View style={styles.empty}>
      <Picture id={picture} size={96} />
      <Text
        role="status"
        variant={picture ? 'heading' : 'body'}
        tone={picture ? 'ink' : 'softInk'}
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: space.xl, paddingVertical: space.xxxl },
  message: { textAlign: 'center' },
});
