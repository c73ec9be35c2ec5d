import { childNameOf } from '@inclusive/core/generation/request';
import { NAME_PLACEHOLDER } from '@inclusive/core/safety/names';
import type { ToolDef } from '@inclusive/core/tools/tool';
import { useEffect, useState } from 'react';
import { useNameGuard } from '../../data/hooks';
import { Chip, ChipGroup } from '../../ui/Chip';
import { Field } from '../../ui/Field';
import { activitiesOf, chosenActivity } from './activities';
import type { ToolForm } from './useToolForm';

const LABEL = 'Which part of the lesson?';
const PAUSE_MS = 250;

export function ActivityPicker({ tool, form }: { tool: ToolDef; form: ToolForm }) {
  const { inputs } = form;
  const names = useNameGuard();
  const [activities, setActivities] = useState(() => activitiesOf(tool, inputs, names));
  // Reading a lesson waits for a pause, so that typing stays instant.
  useEffect(() => {
    const timer = setTimeout(() => setActivities(activitiesOf(tool, inputs, names)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [tool, inputs, names]);

  if (!activities) return null;
  const { titles } = activities;
  const chosen = chosenActivity(activities, form.activityChoice);
  return (
    <Field label={LABEL} hint="This lesson holds several activities.">
      <ChipGroup label={LABEL}>
        {titles.map((title, index) => (
          <Chip
            key={index}
            label={title.split(NAME_PLACEHOLDER).join(childNameOf(tool, inputs))}
            selected={index === chosen}
            onPress={() => form.chooseActivity({ titles, index })}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
