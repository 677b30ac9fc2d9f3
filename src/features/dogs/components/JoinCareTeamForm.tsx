import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form';
import { FormLayout } from '@/components/layout';
import type { HeaderProps } from '@/components/layout/Header';
import { showToast } from '@/components/modal';
import { StepIntroduction } from '@/features/auth/components/StepIntroduction';
import { api } from '@/services/api/client';
import { getErrorMessage } from '@/services/api/errors';

import { INVITE_CODE_LENGTH, parseInviteCode } from '../inviteCodes';
import { cacheDog } from '../queries';

type JoinCareTeamFormProps = HeaderProps & {
  initialCode?: string;
  secondaryAction?: ReactNode;
  onJoined: () => void;
};

export function JoinCareTeamForm({
  initialCode = '',
  onJoined,
  ...screenProps
}: JoinCareTeamFormProps): ReactElement {
  const { t } = useTranslation();
  const [codeText, setCodeText] = useState(initialCode);
  const [codeError, setCodeError] = useState<string>();
  const acceptMutation = api.useMutation('post', '/invites/accept', {
    onSuccess(dog) {
      cacheDog(dog);
      showToast(t('dogs.join.joined', { name: dog.name }));
      onJoined();
    },
    onError: (error) => setCodeError(getErrorMessage(error)),
  });

  function changeCode(text: string): void {
    setCodeText(text);
    setCodeError(undefined);
  }

  function submitCode(): void {
    if (acceptMutation.isPending) return;
    const code = parseInviteCode(codeText);
    if (code) acceptMutation.mutate({ body: { code } });
    else setCodeError(t('dogs.join.malformedCode', { count: INVITE_CODE_LENGTH }));
  }

  return (
    <FormLayout
      {...screenProps}
      submitLabel={t('dogs.join.submit')}
      onSubmit={submitCode}
      isSubmitting={acceptMutation.isPending}
    >
      <StepIntroduction
        icon="people"
        title={t('dogs.join.heading')}
        description={t('dogs.join.description')}
      />
      <TextField
        label={t('dogs.join.code')}
        placeholder={t('dogs.join.codePlaceholder')}
        value={codeText}
        onChangeText={changeCode}
        error={codeError}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="join"
        onSubmitEditing={submitCode}
      />
    </FormLayout>
  );
}
