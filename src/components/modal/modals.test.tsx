import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { AccessibilityInfo, Modal } from 'react-native';
import FlashMessage from 'react-native-flash-message';

import { Button } from '@/components/common';
import { installBackButton } from '@tests/androidBack';
import { renderComponent } from '@tests/renderScreen';

import { ActionSheet, showToast, useConfirmDialog } from '.';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

const onAction = jest.fn();

function MenuButton(): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <Button label="More" onPress={() => setIsVisible(true)} />
      <ActionSheet
        isVisible={isVisible}
        title="Post"
        onClose={() => setIsVisible(false)}
        actions={[{ label: 'Edit', onPress: onAction }]}
      />
    </>
  );
}

function DeleteButton(): ReactElement {
  const requestConfirmation = useConfirmDialog();
  return (
    <Button
      label="Delete"
      onPress={() =>
        void requestConfirmation({ title: 'Sure?', confirmLabel: 'Yes' }).then(onAction)
      }
    />
  );
}

beforeEach(() => jest.clearAllMocks());

test('an action closes its sheet and runs', async () => {
  await renderComponent(<MenuButton />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

  expect(screen.queryByText('Post')).toBeNull();
  expect(onAction).toHaveBeenCalledTimes(1);
});

test("Android's back button closes a sheet and not the screen", async () => {
  const pressBack = installBackButton();
  const { isClosed } = await renderComponent(<MenuButton />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  pressBack();

  expect(screen.queryByText('Post')).toBeNull();
  expect(isClosed()).toBe(false);
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await renderComponent(<MenuButton />);

  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  expect(screen.queryByRole('button', { name: 'More' })).toBeNull();
});

test('a screen reader reaches the screen again after its sheet closes', async () => {
  await renderComponent(<MenuButton />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

test('a sheet announces its title', async () => {
  await renderComponent(<MenuButton />);

  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Post');
});

test('confirming the dialog resolves to true', async () => {
  await renderComponent(<DeleteButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));

  await waitFor(() => expect(onAction).toHaveBeenCalledWith(true));
});

test("Android's back button cancels the dialog", async () => {
  await renderComponent(<DeleteButton />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(onAction).toHaveBeenCalledWith(false));
});

test('a toast is announced', async () => {
  await renderComponent(<DeleteButton />);

  act(() => showToast('Recorded'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Recorded');
});

test('toasts do not slide when motion is reduced', async () => {
  await renderComponent(<DeleteButton />);

  expect(screen.UNSAFE_getByType(FlashMessage).props.animated).toBe(false);
});

test("a toast's action runs when pressed", async () => {
  await renderComponent(<DeleteButton />);

  act(() => showToast('Recorded', { action: { label: 'Undo', onPress: onAction } }));
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  expect(onAction).toHaveBeenCalledTimes(1);
});
