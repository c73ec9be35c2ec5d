import { findTool, tools } from '@inclusive/core/tools';
import type { Mode } from '@inclusive/core/tools/tool';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEARCH_LIMIT, type LibraryFilter } from '../../data/library';
import { Button } from '../../ui/Button';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Dialog } from '../../ui/Dialog';
import { Input } from '../../ui/TextField';
import { useLayout } from '../../ui/theme';
import { space } from '../../ui/tokens';

const MODES: [string, Mode | undefined][] = [
  ['All', undefined],
  ['Teacher', 'teacher'],
  ['Student', 'student'],
];

interface FiltersProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
  toolIds: string[];
  showModes: boolean;
}

export function Filters({ filter, onChange, toolIds, showModes }: FiltersProps) {
  const [choosingTool, setChoosingTool] = useState(false);
  // A phone has no room for the modes, so they join the tools in the dialog.
  const { isPhone } = useLayout();
  const everyTool = filter.mode ? `All ${filter.mode} tools` : 'All tools';
  const toolName = findTool(filter.toolId ?? '')?.name ?? everyTool;
  const offered = tools.filter(({ id, mode }) => toolIds.includes(id) && mode === (filter.mode ?? mode));

  const modes = showModes && (
    <ChipGroup label="Filter by mode">
      {MODES.map(([label, mode]) => (
        <Chip
          key={label}
          label={label}
          selected={filter.mode === mode}
          onPress={() => onChange({ search: filter.search, mode })}
        />
      ))}
    </ChipGroup>
  );

  function chooseTool(toolId?: string) {
    onChange({ ...filter, toolId });
    setChoosingTool(false);
  }

  return (
    <View style={styles.filters}>
      <View style={styles.line}>
        <Input
          label="Search the Library"
          placeholder="Search"
          role="searchbox"
          inputMode="search"
          autoCorrect={false}
          maxLength={SEARCH_LIMIT}
          value={filter.search ?? ''}
          onChangeText={(search) => onChange({ ...filter, search })}
          style={styles.search}
        />
        <Button
          label={toolName}
          spokenLabel={`Filter by tool: ${toolName}`}
          icon={ListFilter}
          onPress={() => setChoosingTool(true)}
        />
      </View>
      {!isPhone && modes}
      {choosingTool && (
        <Dialog title="Filter by tool" cancelLabel="Close" onCancel={() => setChoosingTool(false)}>
          {isPhone && modes}
          <ChipGroup label="Tools">
            <Chip label={everyTool} selected={!filter.toolId} onPress={() => chooseTool()} />
            {offered.map(({ id, name, picture }) => (
              <Chip
                key={id}
                label={name}
                picture={picture}
                selected={filter.toolId === id}
                onPress={() => chooseTool(id)}
              />
            ))}
          </ChipGroup>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  search: { flexGrow: 1, flexBasis: 120 },
});
