import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { makeStyles, useLayout } from './theme';
import { OUTLINE, radius, space, widths } from './tokens';

interface DialogProps {
  title: string;
  message?: string;
  /** The way out that changes nothing. Escape and Android's back button take it too. */
  onCancel: () => void;
  cancelLabel?: string;
  confirm?: { label: string; onPress: () => void; disabled?: boolean };
  /** For a page of text: wider, and with a way out at the top as well. */
  forReading?: boolean;
  children?: ReactNode;
}

/** Open for as long as it is rendered. */
export function Dialog({
  title,
  message,
  onCancel,
  cancelLabel = 'Cancel',
  confirm,
  forReading,
  children,
}: DialogProps) {
  const styles = useStyles();
  const tight = useLayout().isCramped && styles.tight;
  return (
    <Modal transparent aria-label={title} onRequestClose={onCancel} supportedOrientations={['portrait', 'landscape']}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView contentContainerStyle={[styles.centre, tight]} keyboardShouldPersistTaps="handled">
          <View style={[styles.sheet, forReading && styles.page, tight]}>
            <View style={styles.head}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {forReading && <IconButton label={`${cancelLabel} this`} icon={X} onPress={onCancel} />}
            </View>
            {!!message && <Text>{message}</Text>}
            {children}
            <View style={styles.actions}>
              <Button label={cancelLabel} onPress={onCancel} />
              {confirm && <Button kind="primary" {...confirm} />}
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors, scale }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    paddingVertical: space.xxxl,
  },
  sheet: {
    width: '100%',
    maxWidth: 480 * scale,
    gap: space.lg,
    padding: space.xl,
    borderWidth: OUTLINE,
    borderColor: colors.line,
    borderRadius: radius.sheet,
    backgroundColor: colors.paper,
  },
  page: { maxWidth: widths.text },
  head: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tight: { paddingHorizontal: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: space.md, marginTop: space.sm },
}));
