import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants';
import { useIsWindowShort } from '@/hooks/useIsWindowShort';

import { Avatar } from './Avatar';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import type { LabeledAction } from './LabeledAction';
import { Text } from './Text';

type StateKind = 'empty' | 'error' | 'offline' | 'permission';

type StateMessageProps = {
  title: string;
  description?: string;
  kind?: StateKind;
  /** For `kind="permission"`, defaults to opening the system settings. */
  action?: LabeledAction;
  /** Sizes the message for one section of a screen. */
  isCompact?: boolean;
};

const stateIcons: Record<Exclude<StateKind, 'empty'>, IconName> = {
  error: 'alert',
  offline: 'cloud-offline',
  permission: 'lock-closed',
};

export function StateMessage({
  title,
  description,
  kind = 'empty',
  action,
  isCompact = false,
}: StateMessageProps): ReactElement {
  const { t } = useTranslation();
  const isWindowShort = useIsWindowShort();
  const hasSmallMascot = isCompact || isWindowShort;
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => void Linking.openSettings(),
  };
  const visibleAction = action ?? (kind === 'permission' ? settingsAction : undefined);
  return (
    <View
      aria-live="polite"
      style={[styles.container, !isCompact && styles.fullSize, !hasSmallMascot && styles.spacious]}
    >
      <View style={styles.illustration}>
        <Avatar size={hasSmallMascot ? 64 : 104} coat={kind === 'empty' ? 'tan' : 'gray'} />
        {kind !== 'empty' && (
          <View style={styles.stateIcon}>
            <IconDisc
              icon={stateIcons[kind]}
              tone={kind === 'error' ? 'danger' : 'cream'}
              size={hasSmallMascot ? 26 : 36}
            />
          </View>
        )}
      </View>
      <Text variant={isCompact ? 'button' : 'cardTitle'} align="center">
        {title}
      </Text>
      {description ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {description}
        </Text>
      ) : null}
      {visibleAction && (
        <Button
          {...visibleAction}
          variant={isCompact ? 'secondary' : 'primary'}
          size={isCompact ? 'small' : 'medium'}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  fullSize: { flexGrow: 1 },
  spacious: { paddingVertical: spacing.xxl * 2 },
  illustration: { marginBottom: spacing.md },
  stateIcon: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xs },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
