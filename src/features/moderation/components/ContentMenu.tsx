import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common';
import {
  ActionSheet,
  showErrorToast,
  showToast,
  useConfirmDialog,
  type SheetAction,
} from '@/components/modal';
import type { Schemas } from '@/services/api/client';

import { blockUser, flagContent } from '../queries';

type Content = {
  id: string;
  isAuthor: boolean;
  /** Absent for anonymous content, and null for a deleted author. Neither can be blocked. */
  authorId?: string | null;
  authorNickname?: string | null;
};

type ContentMenuProps = {
  contentType: Schemas['ContentType'];
  content: Content;
  /** What the author sees, such as edit and delete. Everybody else sees flag and block. */
  authorActions?: readonly SheetAction[];
  onBlocked?: () => void;
};

const FLAG_REASONS: readonly Schemas['FlagReason'][] = [
  'spam',
  'abuse',
  'false_information',
  'personal_information',
  'prohibited_trade',
  'other',
];

/** The "more" button of a piece of user content. */
export function ContentMenu({
  contentType,
  content,
  authorActions = [],
  onBlocked,
}: ContentMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmDialog();
  const [openSheet, setOpenSheet] = useState<'menu' | 'reasons' | null>(null);

  async function submitFlag(reason: Schemas['FlagReason']): Promise<void> {
    try {
      await flagContent({ contentType, contentId: content.id, reason });
      showToast(t('moderation.flagged'));
    } catch (error) {
      showErrorToast(error);
    }
  }

  async function confirmBlock(authorId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.blockTitle', { name: content.authorNickname }),
      message: t('moderation.blockMessage'),
      confirmLabel: t('moderation.block'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await blockUser(authorId);
      showToast(t('moderation.blocked'));
      onBlocked?.();
    } catch (error) {
      showErrorToast(error);
    }
  }

  const readerActions: SheetAction[] = [
    { label: t('moderation.flag'), icon: 'flag-outline', onPress: () => setOpenSheet('reasons') },
  ];
  const { authorId } = content;
  if (authorId) {
    readerActions.push({
      label: t('moderation.blockAuthor'),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => void confirmBlock(authorId),
    });
  }
  const actions = content.isAuthor ? authorActions : readerActions;
  if (actions.length === 0) return null;

  const menuTitle = t(`moderation.menuTitles.${contentType}`);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={menuTitle}
        size={20}
        color="textSecondary"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        title={menuTitle}
        actions={actions}
        onClose={() => setOpenSheet(null)}
      />
      <ActionSheet
        isVisible={openSheet === 'reasons'}
        title={t('moderation.reasonTitle')}
        actions={FLAG_REASONS.map((reason) => ({
          label: t(`moderation.reasons.${reason}`),
          onPress: () => void submitFlag(reason),
        }))}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
