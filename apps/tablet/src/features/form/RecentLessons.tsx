import History from 'lucide-react-native/icons/history';
import X from 'lucide-react-native/icons/x';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecentLesson } from '../../data/desk';
import { useRecentLessons, useStore } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { space } from '../../ui/tokens';
import { unnamed } from './lesson';
import type { ToolForm } from './useToolForm';

const LABEL = 'Recent lessons';

export function RecentLessons({ form }: { form: ToolForm }) {
  const lessons = useRecentLessons();
  const forget = useMutation({ mutationFn: useStore().lessons.forget });
  const [open, setOpen] = useState(false);
  if (lessons.length === 0) return null;
  function choose({ text, fileName, isPart }: RecentLesson) {
    form.setLesson(unnamed(text), { fileName, isPart });
    setOpen(false);
  }
  const warning = form.hasUnusedWords ? 'The one you choose takes the place of the lesson in the form.' : undefined;
  return (
    <>
      <Button label={LABEL} icon={History} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={LABEL} message={warning} onCancel={() => setOpen(false)}>
          {lessons.map((lesson) => (
            <View key={lesson.text} style={styles.row}>
              <Button label={unnamed(lesson.title)} onPress={() => choose(lesson)} style={styles.lesson} />
              <IconButton
                label={`Forget ${unnamed(lesson.title)}`}
                icon={X}
                onPress={() => forget.mutate(lesson.text)}
              />
            </View>
          ))}
          {forget.isError && <Notice message="That lesson could not be forgotten. Try again." />}
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  lesson: { flex: 1, justifyContent: 'flex-start' },
});
