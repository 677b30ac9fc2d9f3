export const account = {
  sections: { activity: '내 활동', settings: '설정', about: '안내', account: '계정' },
  language: '언어',
  languages: { device: '기기 언어', ko: '한국어', en: 'English' },
  recoveryCodeDescription: '휴대폰을 바꿀 때 필요해요',
  version: '살랑 {{version}}',
  places: {
    title: '내가 등록한 장소',
    empty: '아직 등록한 장소가 없어요',
    emptyDescription: '지도에서 빈 곳을 누르면 새 장소를 알릴 수 있어요.',
    loadFailed: '등록한 장소를 불러오지 못했어요',
    openMap: '지도 열기',
  },
  reviews: {
    title: '내 후기',
    loadFailed: '후기를 불러오지 못했어요',
    empty: '아직 쓴 후기가 없어요',
    emptyDescription: '다녀온 곳이 어땠는지 다른 보호자에게 알려 주세요.',
  },
  invitations: {
    title: '보낸 초대',
    friends: '친구 초대',
    careTeam: '돌봄 팀 초대',
    loadFailed: '보낸 초대를 불러오지 못했어요',
    teamName: '{{name}}의 돌봄 팀',
    statuses: { pending: '대기 중', used: '수락함', expired: '만료됨' },
    empty: '보낸 돌봄 팀 초대가 없어요',
    emptyDescription: '강아지 프로필에서 가족을 초대할 수 있어요.',
  },
  deletion: {
    title: '계정 삭제',
    heading: '떠나기 전에 확인해 주세요',
    description: '계정은 바로 삭제되고, 복구 코드로도 되돌릴 수 없어요.',
    deleted: {
      title: '삭제돼요',
      dog: '{{name}}의 프로필, 기록, 약 정보',
      items: {
        profile: '닉네임, 내 동네, 알림, 추천 코드, 진행 중인 랭킹',
        places: '발자국, 산책 핀, 저장한 장소',
        reports: '내가 올린 돌봄 사진, 실종 신고, 목격 제보, 사장님 인증',
      },
    },
    kept: {
      title: '남아요',
      dog: {
        owner: '{{name, 은/는}} 기록과 함께 가장 오래된 팀원에게 넘어가요.',
        carer: '{{name}}의 기록은 돌봄 팀에 남아요.',
      },
      items: {
        named:
          '후기, 글, 댓글과 그 사진은 ‘탈퇴한 사용자’로 남아요. 지우고 싶다면 먼저 삭제해 주세요.',
        unlinked:
          '한 줄 팁, 약 가격, 등록한 장소, 사장님 답글, 끝난 이벤트의 순위는 계정과 연결이 끊긴 채 남아요.',
      },
    },
    submit: '계정 삭제하기',
    confirmTitle: '정말 계정을 삭제할까요?',
    done: '계정을 삭제했어요',
  },
};
