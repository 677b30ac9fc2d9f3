import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon, IconButton } from '@/components/common';
import { BackButton } from '@/components/layout';
import { colors, fontFamilies, radii, sizes, spacing, typography } from '@/constants';

type SearchHeaderProps = {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
};

export function SearchHeader({ text, onChangeText, onSubmit }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.box}>
        <Icon name="search" color="primary" />
        <TextInput
          autoFocus
          role="searchbox"
          aria-label={t('search.label')}
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
          placeholder={t('search.placeholder')}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.primary}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        {text !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="placeholder"
            label={t('search.clear')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingRight: spacing.gutter,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.buttonMedium,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
