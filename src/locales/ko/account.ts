export const account = {
  sections: { activity: '내 활동', settings: '설정', about: '안내', account: '계정' },
  language: '언어',
  languages: { device: '기기 언어', ko: '한국어', en: 'English' },
  recoveryCodeDescription: '휴대폰을 바꿀 때 필요해요',
};
