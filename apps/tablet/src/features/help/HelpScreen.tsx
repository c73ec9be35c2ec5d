import { useState } from 'react';
import { Grid } from '../../ui/Grid';
import { useBackHandler } from '../../ui/leaving';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useLayout } from '../../ui/theme';
import { Tile } from '../../ui/Tile';
import { Readable } from '../read-aloud/ReadButton';
import { HelpLayout } from './HelpLayout';
import { HELP_CARDS, ShownCard, type HelpCard } from './ShownCard';

/** Needs no network and leaves no record: which card was shown is not even in the address. */
export function HelpScreen() {
  const { isPhone } = useLayout();
  const [shown, setShown] = useState<HelpCard>();
  const close = () => setShown(undefined);
  useBackHandler(!!shown, close);

  if (shown) return <ShownCard card={shown} onClose={close} />;
  return (
    <Screen side="student" title="Help" actions={null}>
      <Text>Tap a card. Show it to an adult. You do not have to speak.</Text>
      <HelpLayout>
        <Grid minCellWidth={isPhone ? 260 : 160} maxColumns={3}>
          {HELP_CARDS.map((card) => (
            <Readable key={card.words} lines={[card.words]} inCorner={!isPhone}>
              <Tile
                label={card.words}
                picture={card.picture}
                pictureSize={isPhone ? 64 : 112}
                upright={!isPhone}
                onPress={() => setShown(card)}
              />
            </Readable>
          ))}
        </Grid>
      </HelpLayout>
    </Screen>
  );
}
