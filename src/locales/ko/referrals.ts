export const referrals = {
  ownCode: '내 추천 코드',
  description: '친구가 이 코드로 가입하면 내 초대로 인정돼요.',
  copy: '추천 코드 복사',
  share: '추천 코드 공유',
  message:
    '우리 강아지가 갈 수 있는 곳, 살랑에서 같이 찾아요! 가입할 때 추천 코드를 입력해 주세요: {{code}}\n{{link}}',
  joined: '{{date}} 가입',
  empty: '아직 가입한 친구가 없어요',
  emptyDescription: '산책 친구에게 추천 코드를 보내 보세요.',
  field: {
    label: '추천 코드',
    placeholder: '친구에게 받은 8자리 코드',
    hint: '가입할 때 한 번만 입력할 수 있어요',
    malformed: '추천 코드는 영문과 숫자 8자리예요',
  },
  apiErrors: {
    invalid_referral_code: '없는 코드예요. 다시 확인하거나 비워 주세요.',
    own_referral_code: '내 코드는 입력할 수 없어요',
    referral_too_late: '이미 가입을 마쳐서 코드를 쓸 수 없어요. 비우고 계속해 주세요.',
  },
};
