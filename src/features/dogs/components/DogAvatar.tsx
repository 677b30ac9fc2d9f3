import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common';
import { colors, radii } from '@/constants';
import { usePhotoSource } from '@/features/media/hooks/usePhotoSource';

import { useDogsQuery, type Dog } from '../queries';

const MAX_STACKED_AVATARS = 2;

type DogAvatarProps = { dog?: Pick<Dog, 'id' | 'photoUrl'>; size?: number };

/** The dog's photo, or the mascot. Its coat alternates, to tell a household's dogs apart. */
export function DogAvatar({ dog, size }: DogAvatarProps): ReactElement {
  const source = usePhotoSource(dog?.photoUrl);
  const { data: dogs = [] } = useDogsQuery();
  const dogIndex = dogs.findIndex(({ id }) => id === dog?.id);
  return <Avatar source={source} size={size} coat={dogIndex % 2 === 1 ? 'gray' : 'tan'} />;
}

export function DogAvatarStack({ dogs, size }: { dogs: Dog[]; size: number }): ReactElement {
  return (
    <View style={styles.stack}>
      {dogs.slice(0, MAX_STACKED_AVATARS).map((dog, index) => (
        <View key={dog.id} style={[styles.ring, index > 0 && { marginLeft: -size / 2.5 }]}>
          <DogAvatar dog={dog} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row' },
  ring: { borderWidth: 2, borderColor: colors.page, borderRadius: radii.full },
});
