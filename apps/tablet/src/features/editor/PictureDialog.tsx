import { ALL_PICTURES, pictureName, searchPictures } from '@inclusive/core/edit/find-picture';
import { useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { pickPhoto } from '../../platform/photo';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Grid } from '../../ui/Grid';
import { Notice } from '../../ui/Notice';
import { Picture } from '../../ui/Picture';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useTheme } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const SHOWN = 12;

interface PictureDialogProps {
  /** The item's words, for the first suggestions. */
  words: string;
  onChoose: (picture: string | undefined) => void;
  onClose: () => void;
}

export function PictureDialog({ words, onChoose, onClose }: PictureDialogProps) {
  // The photos on a shared tablet are not a pupil's to look through.
  const offersPhoto = useTheme().side === 'teacher';
  const [query, setQuery] = useState('');
  const photo = useMutation({ mutationFn: pickPhoto, onSuccess: (picked) => picked && onChoose(picked) });
  const found = query.trim() ? searchPictures(query) : [...new Set([...searchPictures(words), ...ALL_PICTURES])];
  return (
    <Dialog title="Choose a picture" onCancel={onClose}>
      <TextField label="Search pictures" placeholder="Such as glue or lunch" value={query} onChangeText={setQuery} />
      <Grid minCellWidth={88} maxColumns={4} gap={space.xs}>
        {found.slice(0, SHOWN).map((id) => (
          <Touchable key={id} label={pictureName(id)} onPress={() => onChoose(id)} style={styles.choice}>
            <Picture id={id} size={64} />
            <Text variant="hint" style={styles.name}>
              {pictureName(id)}
            </Text>
          </Touchable>
        ))}
      </Grid>
      {found.length === 0 && <Text tone="softInk">No picture matches. Try another word.</Text>}
      {photo.isError && <Notice message="That photo could not be opened. Choose another, such as a JPEG or PNG." />}
      <View style={styles.actions}>
        {offersPhoto && <Button label="Use a photo" icon={ImagePlus} onPress={() => photo.mutate()} />}
        <Button kind="quiet" label="No picture" onPress={() => onChoose(undefined)} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  choice: { alignItems: 'center', gap: space.xs, padding: space.xs, borderRadius: radius.control },
  name: { maxWidth: '100%', textAlign: 'center' },
});
