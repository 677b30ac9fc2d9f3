import { zodResolver } from '@hookform/resolvers/zod';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/common';
import { createValidationResponse, fakeApi } from '@tests/fakeApi';
import { createFakePhotos } from '@tests/fakePhotos';
import { renderComponent } from '@tests/renderScreen';
import { pressControl } from '@tests/userActions';

import { createPhotosSchema, getPhotoUrls, toFormPhotos } from '../formPhotos';
import { FormPhotoField } from './FormPhotoField';

const onSubmit = jest.fn();

function PhotoForm({ storedUrls = [] }: { storedUrls?: string[] }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ photos: createPhotosSchema() })),
    defaultValues: { photos: toFormPhotos(storedUrls) },
  });
  return (
    <>
      <FormPhotoField control={control} name="photos" label="Photos" />
      <Button label="Save" onPress={handleSubmit(({ photos }) => onSubmit(getPhotoUrls(photos)))} />
    </>
  );
}

async function addPhoto(): Promise<void> {
  await pressControl('Add photo');
  await pressControl('Choose from library');
}

beforeEach(() => {
  onSubmit.mockClear();
  fakeApi.on('post', '/media', { url: '/media/new.jpg' });
});

test('submits stored and uploaded photos in order', async () => {
  await renderComponent(<PhotoForm storedUrls={['/media/old.jpg']} />);
  await addPhoto();
  await waitFor(() => expect(screen.queryByText(/Uploading/)).toBeNull());

  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith(['/media/old.jpg', '/media/new.jpg']);
});

test('asks the picker for no more than the free slots', async () => {
  const { services } = await renderComponent(<PhotoForm storedUrls={['/media/a', '/media/b']} />);

  await addPhoto();

  expect(services.photos.pickPhotos).toHaveBeenCalledWith('library', 3);
});

test('offers no sixth photo', async () => {
  await renderComponent(<PhotoForm storedUrls={[...'abcde'].map((name) => `/media/${name}`)} />);

  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('shows the progress of a running upload', async () => {
  fakeApi.on('post', '/media', () => new Promise(() => {}));
  await renderComponent(<PhotoForm />);

  await addPhoto();

  expect(await screen.findByText('Uploading photos · 0/1')).toBeOnTheScreen();
});

test('blocks the submit during an upload', async () => {
  fakeApi.on('post', '/media', () => new Promise(() => {}));
  await renderComponent(<PhotoForm />);
  await addPhoto();

  await pressControl('Save');

  expect(screen.getByText('Wait for the photos to finish uploading')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('blocks the submit after a failed upload', async () => {
  fakeApi.disconnect('post', '/media');
  await renderComponent(<PhotoForm />);
  await addPhoto();
  await screen.findByText("Couldn't upload a photo");

  await pressControl('Save');

  expect(screen.getByText('Retry or remove the photo that failed')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('retries a photo that was picked offline', async () => {
  await renderComponent(<PhotoForm />);
  act(() => onlineManager.setOnline(false));
  await addPhoto();
  await screen.findByText("You're offline");
  act(() => onlineManager.setOnline(true));

  await pressControl('Try again');
  await waitFor(() => expect(screen.queryByText(/Uploading/)).toBeNull());
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith(['/media/new.jpg']);
});

test('offers to remove a file that the server cannot read', async () => {
  fakeApi.on('post', '/media', () => createValidationResponse('file', 'invalid_image'));
  await renderComponent(<PhotoForm storedUrls={['/media/a']} />);
  await addPhoto();

  await pressControl('Remove');
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith(['/media/a']);
});

test('removes a photo', async () => {
  await renderComponent(<PhotoForm storedUrls={['/media/a', '/media/b']} />);

  await pressControl('Remove photo 1');
  await pressControl('Save');

  expect(onSubmit).toHaveBeenCalledWith(['/media/b']);
});

test('is disabled with a hint when both permissions are denied', async () => {
  const photos = createFakePhotos(['camera', 'library']);
  await renderComponent(<PhotoForm />, { services: { photos } });

  expect(await screen.findByText('Allow the camera or photos to add a photo')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add photo' })).toBeDisabled();
});

test('replaces the denied camera with a link to the settings', async () => {
  await renderComponent(<PhotoForm />, { services: { photos: createFakePhotos(['camera']) } });

  await pressControl('Add photo');

  expect(screen.getByRole('button', { name: 'Allow the camera in Settings' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
});
