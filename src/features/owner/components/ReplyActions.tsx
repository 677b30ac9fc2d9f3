import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common';
import { useConfirmedDeletion } from '@/components/modal';
import { spacing } from '@/constants';
import type { Review } from '@/features/reviews/queries';

import { deleteReply } from '../queries';

export function ReplyActions({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmDeletion = useConfirmedDeletion();
  const openEditor = (): void => navigation.navigate('ReplyEditor', { review });
  if (review.ownerReply === null) {
    return (
      <Button
        label={t('owner.reply.write')}
        icon="arrow-undo-outline"
        variant="secondary"
        size="medium"
        onPress={openEditor}
      />
    );
  }
  return (
    <View style={styles.row}>
      <Button label={t('owner.reply.edit')} variant="text" size="small" onPress={openEditor} />
      <Button
        label={t('owner.reply.delete')}
        variant="text"
        size="small"
        onPress={() =>
          void confirmDeletion({
            title: t('owner.reply.deleteTitle'),
            deleteItem: () => deleteReply(review.id),
          })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
