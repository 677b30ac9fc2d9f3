import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type TouchableProps } from '@/components/common';
import { colors, radii, spacing, tones } from '@/constants';
import type { Dog } from '@/features/dogs/queries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { joinMetadata } from '@/utils/joinMetadata';
import { formatRelativeTime } from '@/utils/seoulTime';

import { entryStyles, type CounterType } from '../entryTypes';
import { summarizeCounter, type LogView } from '../logView';

const UNKNOWN_VALUE = '–';

type CounterCardProps = {
  type: CounterType;
  view: LogView;
  dogs: Dog[];
  showsElapsedTime: boolean;
  onAdd: (dog: Dog) => void;
};

/** For one dog the whole card is the button. With several dogs, each has its own inside it. */
export function CounterCard({
  type,
  view,
  dogs,
  showsElapsedTime,
  onAdd,
}: CounterCardProps): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const { icon, tone } = entryStyles[type];
  const { background, foreground } = tones[tone];
  const typeName = t(`careLog.types.${type}`);
  const cardStyle = [styles.card, { backgroundColor: colors[background] }];

  function formatCount(dogId?: string): string {
    const { count } = summarizeCounter(view, type, dogId);
    return count > 0 || view.isLoaded ? String(count) : UNKNOWN_VALUE;
  }

  function formatElapsedTime(dog: Dog): string {
    if (!showsElapsedTime) return '';
    const { lastAt } = summarizeCounter(view, type, dog.id);
    if (lastAt) return formatRelativeTime(lastAt, currentTime);
    return view.isLoaded ? t('careLog.notYet') : UNKNOWN_VALUE;
  }

  function renderElapsedTime(dog: Dog): ReactElement | null {
    if (!showsElapsedTime) return null;
    return (
      <Text variant="caption" color="textSecondary">
        {formatElapsedTime(dog)}
      </Text>
    );
  }

  function getButtonProps(dog: Dog): TouchableProps {
    const { count } = summarizeCounter(view, type, dog.id);
    return {
      'aria-label': t('careLog.addFor', { name: dog.name, type: typeName }),
      'aria-valuetext': joinMetadata(
        view.isLoaded && t('careLog.count', { count }),
        formatElapsedTime(dog),
      ),
      onPress: () => onAdd(dog),
    };
  }

  const total = (
    <View style={styles.total}>
      <Text variant="button">{typeName}</Text>
      <Text testID={`${type}-count`} variant="display">
        {formatCount()}
      </Text>
    </View>
  );

  const [firstDog] = dogs;
  if (firstDog && dogs.length === 1) {
    return (
      <Touchable {...getButtonProps(firstDog)} style={[cardStyle, styles.singleDogCard]}>
        <View style={styles.spacedRow}>
          <Icon name={icon} size={26} color={foreground} />
          <View style={styles.addDisc}>
            <Icon name="add" size={20} />
          </View>
        </View>
        {total}
        {renderElapsedTime(firstDog)}
      </Touchable>
    );
  }
  return (
    <View style={cardStyle}>
      <View style={styles.heading}>
        <Icon name={icon} size={26} color={foreground} />
        {total}
      </View>
      {dogs.map((dog) => (
        <Touchable key={dog.id} {...getButtonProps(dog)} style={styles.dogButton}>
          <View style={styles.spacedRow}>
            <Text variant="label" numberOfLines={1} style={styles.dogName}>
              {dog.name}
            </Text>
            <Text variant="label" color={foreground} style={styles.dogCount}>
              {formatCount(dog.id)}
            </Text>
            <Icon name="add" size={16} />
          </View>
          {renderElapsedTime(dog)}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: spacing.xs, padding: 5, borderRadius: radii.card },
  singleDogCard: { gap: 0, paddingVertical: spacing.md, paddingHorizontal: 10 },
  heading: { paddingHorizontal: 6, paddingTop: 6 },
  spacedRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
  addDisc: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.page },
  dogButton: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: 6,
    paddingLeft: 7,
    paddingRight: 2,
    borderRadius: radii.card - 6,
    backgroundColor: colors.page,
  },
  dogName: { flexShrink: 1 },
  dogCount: { flexGrow: 1, marginLeft: spacing.xs },
});
