import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { renderWithStore } from '../../data/test/render';
import { openTestStore } from '../../data/test/test-store';
import { useEditor } from './useEditor';

const RESULT = { id: 'a', toolId: 'step-cards', mode: 'teacher', inputs: {}, outputMarkdown: '## Step 1\nGet a pot.' };

function Editing({ onRender }) {
  const editor = useEditor(RESULT);
  useEffect(() => void onRender(editor));
  return null;
}

test('Done ends editing when storing is so slow that the pause starts another save', async () => {
  const { store } = await openTestStore();
  const saves = [];
  jest.spyOn(store.generations, 'replaceMarkdown').mockImplementation(() => new Promise((done) => saves.push(done)));
  let editor;
  renderWithStore(<Editing onRender={(latest) => (editor = latest)} />, store);
  act(() => editor.start());
  act(() => editor.change((doc) => ({ ...doc, title: 'Seeds' })));
  act(() => editor.finish());

  await waitFor(() => expect(saves).toHaveLength(2), { timeout: 10_000 });
  expect(editor.doc).toBeDefined();
  await act(async () => saves.forEach((done) => done(RESULT)));
  await waitFor(() => expect(editor.doc).toBeUndefined());
});
