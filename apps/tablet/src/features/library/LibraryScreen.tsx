import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLock, useSettings, useStore } from '../../data/hooks';
import type { LibraryFilter, LibraryRow } from '../../data/library';
import { Button } from '../../ui/Button';
import { useBackHandler } from '../../ui/leaving';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { UnlockButton } from '../lock/UnlockButton';
import { SavedResult } from '../results/SavedResult';
import { TitleDialog } from '../results/TitleDialog';
import { DeleteDialog } from './DeleteDialog';
import { ChoosingBar } from './ChoosingBar';
import { Empty } from './Empty';
import { Filters } from './Filters';
import { LibraryItem, type RowAction } from './LibraryItem';
import { useLibrary } from './useLibrary';

export function LibraryScreen() {
  const { hasPin, locked } = useLock();
  const { lastMode } = useSettings();
  // The key drops a teacher's search, open item and dialogs the moment the lock shuts.
  return <Library key={String(locked)} locked={locked} forPupil={hasPin ? locked : lastMode === 'student'} />;
}

function Library({ locked, forPupil }: { locked: boolean; forPupil: boolean }) {
  const { isCramped, isWide } = useLayout();
  const { hasPin } = useLock();
  // With no PIN to do it, the filter keeps the teacher's items from being the first thing a pupil sees.
  const [filter, setFilter] = useState<LibraryFilter>(forPupil && !hasPin ? { mode: 'student' } : {});
  const { rows, toolIds, failed, retry, hasMore, loadMore } = useLibrary(filter);
  const [openId, setOpenId] = useState<string>();
  const [dialog, setDialog] = useState<{ action: RowAction; row: LibraryRow }>();
  const [chosen, setChosen] = useState<string[]>();
  const choosing = chosen !== undefined;
  const stopChoosing = () => setChosen(undefined);
  useBackHandler(choosing, stopChoosing);
  const { mutate: duplicate, isError: notCopied } = useMutation({ mutationFn: useStore().generations.duplicate });
  const closeDialog = () => setDialog(undefined);

  const onAction = useCallback(
    (action: RowAction, row: LibraryRow) => {
      if (action === 'duplicate') duplicate(row.id);
      else if (action !== 'open') setDialog({ action, row });
      else if (choosing)
        setChosen((ids = []) => (ids.includes(row.id) ? ids.filter((id) => id !== row.id) : [...ids, row.id]));
      else if (isWide) setOpenId(row.id);
      else router.navigate(`/result/${row.id}`);
    },
    [isWide, choosing, duplicate],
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
        <View style={[styles.list, isWide && !choosing ? styles.listBeside : styles.fill]}>
          {!(choosing && isCramped) && (
            <Filters filter={filter} onChange={setFilter} toolIds={toolIds} showModes={!locked} />
          )}
          {unlock}
          {notCopied && <Notice message="The copy could not be saved. Free some space and try again." />}
          <FlatList
            role={rows.length > 0 ? 'list' : undefined}
            aria-label={rows.length > 0 ? 'Saved items' : undefined}
            data={rows}
            extraData={chosen ?? shownId}
            renderItem={({ item }) => (
              <LibraryItem
                row={item}
                selected={chosen?.includes(item.id) ?? item.id === shownId}
                choosing={choosing}
                onAction={onAction}
              />
            )}
            onEndReached={loadMore}
            windowSize={7}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.rows}
            ListEmptyComponent={
              <Empty
                message={
                  filter.mode && !filter.search && !filter.toolId
                    ? `No ${filter.mode} items are saved yet.`
                    : 'Nothing matches.'
                }
              >
                <Button label="Show everything" onPress={() => setFilter({})} />
              </Empty>
            }
          />
        </View>
        {isWide && !choosing && (
          <View key={shownId} style={styles.fill}>
            {shownId ? (
              <SavedResult id={shownId} />
            ) : (
              rows.length > 0 && <Empty picture="open-book" message="Choose an item to read it here." />
            )}
          </View>
        )}
      </View>
    );
  }

  return (
    <Screen
      title="Library"
      side={forPupil ? 'student' : 'teacher'}
      scroll={false}
      {...(!locked &&
        !(forPupil && filter.mode === 'student') &&
        !choosing &&
        !!rows?.length && { actions: <Button label="Print several" onPress={() => setChosen([])} /> })}
      {...(choosing && { onBack: stopChoosing, actions: !isCramped && <Button label="Done" onPress={stopChoosing} /> })}
      footer={
        chosen && (
          <ChoosingBar
            chosen={chosen}
            listed={rows?.map((row) => row.id) ?? []}
            hasMore={hasMore}
            onChange={setChosen}
          />
        )
      }
    >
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
});
