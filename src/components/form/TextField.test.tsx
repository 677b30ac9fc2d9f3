import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { FormTextField, TextField } from '.';

function NameForm(): ReactElement {
  const { control } = useForm({ defaultValues: { name: '마루 카페' } });
  return <FormTextField control={control} name="name" label="Name" characterLimit={6} />;
}

test('keeps each step of a Hangul composition in the middle of the text, also past the limit', () => {
  render(<NameForm />);

  for (const step of ['ㅇ', '예', '옙', '예ㅃ', '예쁘', '예쁜', '예쁜 ']) {
    fireEvent.changeText(screen.getByLabelText('Name'), `마루 ${step}카페`);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue(`마루 ${step}카페`);
  }
});

test('counts a joined emoji as one character', () => {
  render(<TextField label="Tip" value={`${'가'.repeat(59)}🐕‍🦺`} characterLimit={60} />);

  expect(screen.getByText('60/60')).toBeOnTheScreen();
});

test('replaces the hint with the error', () => {
  render(<TextField label="Name" value="" hint="As on the sign" error="This is required" />);

  expect(screen.getByRole('alert')).toHaveTextContent('This is required');
});

test('announces an error with the label of its field', () => {
  render(<TextField label="Weight" value="" error="Enter a number" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Weight: Enter a number');
});
