import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { z } from 'zod';

import { Banner, IconButton } from '@/components/common';
import { useFormSubmission } from '@/components/form';
import { colors, fontFamilies, radii, sizes, spacing, typography } from '@/constants';
import { createTextSchema } from '@/utils/textSchema';

const commentSchema = z.object({ text: createTextSchema(1, 500) });

type CommentComposerProps = {
  label: string;
  initialText?: string;
  save: (text: string) => Promise<void>;
};

export function CommentComposer({
  label,
  initialText = '',
  save,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(commentSchema),
    defaultValues: { text: initialText },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'text' });
  const { onSubmit, isSubmitting, submitError } = useFormSubmission(form, {
    save: ({ text }) => save(text),
  });
  const errorMessage = fieldState.error?.message ?? submitError;
  return (
    <>
      {errorMessage ? <Banner tone="danger" message={errorMessage} /> : null}
      <View style={styles.row}>
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.placeholder}
          value={field.value}
          onChangeText={field.onChange}
          readOnly={isSubmitting}
          autoFocus={initialText !== ''}
          multiline
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          label={t('feed.sendComment')}
          color="onPrimary"
          isDisabled={isSubmitting || field.value.trim() === ''}
          onPress={onSubmit}
          style={styles.sendButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  sendButton: { backgroundColor: colors.primary },
});
