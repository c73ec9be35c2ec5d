import { firstNumber } from '@inclusive/core/print/numbering';
import type { Doc } from '@inclusive/core/shapes/doc';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { useWidth } from '../../ui/Grid';
import { Headline } from '../../ui/Headline';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { SectionView } from './SectionView';

const ROOMY = 520;
const ROOM_FOR_MARGIN = 820;

interface SheetProps {
  /** With names restored. */
  doc: Doc;
  /** The tool and the date. */
  caption: string;
  childName: string;
  /** Buttons that change the result. */
  controls?: ReactNode;
  /** Buttons that take the result somewhere else. */
  onward?: ReactNode;
  /** A quiet line under the result. */
  foot?: string;
  /** Drawn in place of the sections. */
  children?: ReactNode;
}

/** A result as a sheet of paper. It draws from the Doc alone, whatever tool made it. */
export function Sheet({ doc, caption, childName, controls, onward, foot, children }: SheetProps) {
  const { width, onLayout } = useWidth();
  const { textScale } = useLayout();
  const isRoomy = width >= ROOMY;
  // On a phone these follow the result, which then starts on the first screen.
  // The key keeps an open dialog, and what is typed in it, when turning the device moves them.
  const onwardRow = onward && (
    <View key="onward" style={[styles.onward, isRoomy && styles.underHead]}>
      {onward}
    </View>
  );
  return (
    <Card onLayout={onLayout} style={[styles.sheet, isRoomy && styles.roomy]}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text variant="hint">{caption}</Text>
          {!!childName && (
            <Text variant="title" tone="accent">
              {childName}
            </Text>
          )}
          <Headline variant={isRoomy && !childName ? 'title' : 'heading'} level={2}>
            {doc.title}
          </Headline>
        </View>
        {controls && <View style={styles.controls}>{controls}</View>}
      </View>
      {isRoomy && onwardRow}
      {doc.notes.length > 0 && (
        <View style={styles.notes}>
          {doc.notes.map((note, index) => (
            <Notice key={index} kind="caution" message={note} />
          ))}
        </View>
      )}
      {children ??
        doc.sections.map((section, index) => (
          <SectionView
            key={index}
            section={section}
            from={firstNumber(doc.sections, index)}
            hasMargin={width / textScale >= ROOM_FOR_MARGIN}
          />
        ))}
      {!!foot && <Text variant="hint">{foot}</Text>}
      {!isRoomy && onwardRow}
    </Card>
  );
}

const styles = StyleSheet.create({
  sheet: { gap: space.xl },
  roomy: { padding: space.xxl },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: space.xl, rowGap: space.xs },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 420 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, marginHorizontal: -space.md },
  underHead: { marginTop: -space.md },
  onward: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  notes: { gap: space.sm },
});
