import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useLock, useSettings } from '../../data/hooks';
import type { LibraryFilter, LibraryRow } from '../../data/library';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { UnlockButton } from '../lock/UnlockButton';
import { SavedResult } from '../results/SavedResult';
import { TitleDialog } from '../results/TitleDialog';
import { DeleteDialog } from './DeleteDialog';
import { Empty } from './Empty';
import { Filters } from './Filters';
import { LibraryItem, type RowAction } from './LibraryItem';
import { useLibrary } from './useLibrary';

export function LibraryScreen() {
  const { locked } = useLock();
  const { lastMode } = useSettings();
  // The key drops a teacher's search, open item and dialogs the moment the lock shuts.
  return <Library key={String(locked)} locked={locked} forPupil={locked || lastMode === 'student'} />;
}

function Library({ locked, forPupil }: { locked: boolean; forPupil: boolean }) {
  const { isWide } = useLayout();
  const { hasPin } = useLock();
  // With no PIN to do it, the filter keeps the teacher's items from being the first thing a pupil sees.
  const [filter, setFilter] = useState<LibraryFilter>(forPupil && !hasPin ? { mode: 'student' } : {});
  const { rows, toolIds, failed, retry, loadMore } = useLibrary(filter);
  const [openId, setOpenId] = useState<string>();
  const [dialog, setDialog] = useState<{ action: RowAction; row: LibraryRow }>();
  const closeDialog = () => setDialog(undefined);

  const onAction = useCallback(
    (action: RowAction, row: LibraryRow) => {
      if (action !== 'open') setDialog({ action, row });
      else if (isWide) setOpenId(row.id);
      else router.navigate(`/result/${row.id}`);
    },
    [isWide],
  );

  const shownId = isWide ? rows?.find((row) => row.id === openId)?.id : undefined;
  const unlock = locked && <UnlockButton kind="quiet" label="Teacher items" />;

  function body() {
    if (failed) {
      return (
        <Notice message="The Library could not be read. Nothing has been deleted.">
          <Button label="Try again" onPress={retry} />
        </Notice>
      );
    }
    if (!rows || !toolIds) return null;
    if (toolIds.length === 0) {
      return (
        <Empty picture="books" message="Nothing saved yet — try a tool.">
          <Button
            kind="primary"
            label="Choose a tool"
            onPress={() => router.replace(forPupil ? '/student' : '/teacher')}
          />
          <View>{unlock}</View>
        </Empty>
      );
    }
    return (
      <View style={styles.columns}>
        <View style={[styles.list, isWide ? styles.listBeside : styles.fill]}>
          <Filters filter={filter} onChange={setFilter} toolIds={toolIds} showModes={!locked} />
          {unlock}
          <FlatList
            role={rows.length > 0 ? 'list' : undefined}
            aria-label={rows.length > 0 ? 'Saved items' : undefined}
            data={rows}
            extraData={shownId}
            renderItem={({ item }) => <LibraryItem row={item} selected={item.id === shownId} onAction={onAction} />}
            onEndReached={loadMore}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.rows}
            ListEmptyComponent={
              <Empty message="Nothing matches.">
                <Button label="Show everything" onPress={() => setFilter({})} />
              </Empty>
            }
          />
        </View>
        {isWide && (
          <ScrollView key={shownId} style={styles.fill} contentContainerStyle={styles.pane}>
            {shownId ? (
              <SavedResult id={shownId} />
            ) : (
              rows.length > 0 && <Empty picture="open-book" message="Choose an item to read it here." />
            )}
          </ScrollView>
        )}
      </View>
    );
  }

  return (
    <Screen title="Library" side={forPupil ? 'student' : 'teacher'} scroll={false}>
      {body()}
      {dialog?.action === 'rename' && <TitleDialog item={dialog.row} onClose={closeDialog} />}
      {dialog?.action === 'delete' && <DeleteDialog row={dialog.row} onClose={closeDialog} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flex: 1, flexDirection: 'row', gap: space.xl },
  list: { gap: space.md },
  listBeside: { width: '41%' },
  rows: { gap: space.sm, paddingBottom: space.xxl },
  pane: { paddingBottom: space.xxl },
});
