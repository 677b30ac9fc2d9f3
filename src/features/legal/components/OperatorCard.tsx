import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner, Button, Card, QueryBoundary, SkeletonList, Text } from '@/components/common';
import { showToast } from '@/components/modal';
import { api } from '@/services/api/client';

/** Who runs the server, and how to write to them. */
export function OperatorCard(): ReactElement {
  const { t } = useTranslation();
  const operatorQuery = api.useQuery('get', '/operator');

  async function writeEmail(address: string): Promise<void> {
    const subject = encodeURIComponent(t('legal.contact.subject'));
    try {
      await Linking.openURL(`mailto:${address}?subject=${subject}`);
    } catch {
      await setStringAsync(address);
      showToast(t('legal.contact.noMailApp'));
    }
  }

  return (
    <QueryBoundary
      query={operatorQuery}
      skeleton={<SkeletonList shape="card" count={1} />}
      errorTitle={t('legal.contact.loadFailed')}
      isCompact
    >
      {({ name, contactEmail }) =>
        contactEmail ? (
          <Card tone="primary">
            <Text variant="label" color="primary">
              {name ? t('legal.contact.operator', { name }) : t('legal.contact.title')}
            </Text>
            <Text variant="cardTitle" selectable>
              {contactEmail}
            </Text>
            <Button
              label={t('legal.contact.write')}
              icon="mail-outline"
              size="medium"
              onPress={() => writeEmail(contactEmail)}
            />
          </Card>
        ) : (
          <Banner title={name ?? undefined} message={t('legal.contact.noAddress')} />
        )
      }
    </QueryBoundary>
  );
}
