import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable, type IconName, type LabeledAction } from '@/components/common';
import { sizes, spacing, type ColorName } from '@/constants';

import { Sheet, type SheetProps } from './Sheet';

export type SheetAction = LabeledAction & {
  icon?: IconName;
  isDestructive?: boolean;
  isSelected?: boolean;
};

type ActionSheetProps = Omit<SheetProps, 'children'> & { actions: readonly SheetAction[] };

function getActionColor(action: SheetAction): ColorName {
  if (action.isDestructive) return 'danger';
  return action.isSelected ? 'primary' : 'text';
}

/** A menu or a single-choice list. Pressing an action closes the sheet, then runs the action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction(action: SheetAction): void {
    sheetProps.onClose();
    action.onPress();
  }

  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map((action, index) => (
          <Touchable
            key={index}
            aria-label={action.label}
            aria-selected={action.isSelected}
            onPress={() => runAction(action)}
            style={styles.action}
          >
            {action.icon && <Icon name={action.icon} size={22} color={getActionColor(action)} />}
            <Text
              weight={action.isSelected ? 'bold' : 'medium'}
              color={getActionColor(action)}
              style={styles.label}
            >
              {action.label}
            </Text>
            {action.isSelected && <Icon name="checkmark" size={22} color="primary" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.field,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
