import { tools } from '@inclusive/core/tools';
import type { Mode } from '@inclusive/core/tools/tool';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useSettings } from '../../data/hooks';
import { Grid } from '../../ui/Grid';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { ServerNotices } from '../generation/ServerNotices';
import { MakeItMyselfButton } from '../own-cards/MakeItMyselfButton';
import { Readable } from '../read-aloud/ReadButton';

export function HubScreen({ mode }: { mode: Mode }) {
  const { update } = useSettings();
  const { isPhone } = useLayout();
  const isPupil = mode === 'student';
  const upright = isPupil && !isPhone;
  // Entering student mode also locks the teacher's side, whether or not the write succeeds.
  useFocusEffect(useCallback(() => void update({ lastMode: mode }).catch(() => undefined), [mode, update]));

  return (
    <Screen
      side={mode}
      title={isPupil ? 'What would help?' : 'Teacher tools'}
      footer={!isPupil && <MakeItMyselfButton />}
    >
      <ServerNotices mode={mode} />
      <Grid minCellWidth={upright ? 230 : 296} maxColumns={3}>
        {tools
          .filter((tool) => tool.mode === mode)
          .map(({ id, name, purpose, picture }) => {
            const tile = (
              <Tile
                key={id}
                label={name}
                line={purpose}
                picture={picture}
                pictureSize={upright ? 128 : 64}
                upright={upright}
                onPress={() => router.navigate(`/tool/${id}`)}
              />
            );
            return isPupil ? (
              <Readable key={id} lines={[name, purpose]} inCorner={upright}>
                {tile}
              </Readable>
            ) : (
              tile
            );
          })}
      </Grid>
    </Screen>
  );
}
