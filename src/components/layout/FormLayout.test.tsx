import { useNavigation } from '@react-navigation/native';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useUnsavedChangesGuard } from '@/components/form';
import { installBackButton } from '@tests/androidBack';
import { renderScreen } from '@tests/renderScreen';

import { FormLayout } from '.';

const insets = { top: 59, bottom: 34, left: 0, right: 0 };

function EditedFormScreen(): ReactElement {
  const navigation = useNavigation();
  const { disableGuard } = useUnsavedChangesGuard(true);

  function saveForm(): void {
    disableGuard();
    navigation.goBack();
  }

  return (
    <SafeAreaInsetsContext value={insets}>
      <FormLayout title="Edit" submitLabel="Save" onSubmit={saveForm}>
        {null}
      </FormLayout>
    </SafeAreaInsetsContext>
  );
}

test('keeps its content inside the safe area', async () => {
  await renderScreen(EditedFormScreen);

  expect(screen.getByTestId('screen')).toHaveStyle({ paddingTop: 59, paddingBottom: 34 });
});

test('pins the submit button to the keyboard without the bottom inset', async () => {
  await renderScreen(EditedFormScreen);

  const stickyViews = screen
    .UNSAFE_getAllByType(KeyboardStickyView)
    .filter((view) => view.props.offset);

  expect(stickyViews[0]?.props.offset).toEqual({ opened: 34 });
});

test("stays open when Android's back button is followed by Keep editing", async () => {
  const pressBack = installBackButton();
  const { isClosed } = await renderScreen(EditedFormScreen);

  pressBack();
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));

  await waitFor(() => expect(screen.queryByText('Leave without saving?')).toBeNull());
  expect(isClosed()).toBe(false);
});

test('closes after the changes are discarded', async () => {
  const { isClosed } = await renderScreen(EditedFormScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));

  await waitFor(() => expect(isClosed()).toBe(true));
});

test('closes without a question after a save', async () => {
  const { isClosed } = await renderScreen(EditedFormScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(isClosed()).toBe(true));
});
