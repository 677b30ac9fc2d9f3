import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { Text } from '@/components/common';

import { RenderErrorBoundary } from '.';

function Content({ isBroken }: { isBroken: boolean }): ReactElement {
  if (isBroken) throw new Error('Rendering failed.');
  return <Text>Content</Text>;
}

function BrokenUntilReset(): ReactElement {
  const [isBroken, setIsBroken] = useState(true);
  return (
    <RenderErrorBoundary onReset={() => setIsBroken(false)}>
      <Content isBroken={isBroken} />
    </RenderErrorBoundary>
  );
}

// React logs each error that a boundary catches.
beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => {}));

test('shows a message in place of a tree that throws', () => {
  render(<BrokenUntilReset />);

  expect(screen.getByText("Couldn't show this screen")).toBeOnTheScreen();
});

test('mounts the tree again on request', () => {
  render(<BrokenUntilReset />);

  fireEvent.press(screen.getByRole('button', { name: 'Start over' }));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
