export const notifications = {
  title: '알림',
  bellWithUnread: '알림, 읽지 않은 알림 {{count}}개',
  unread: '새 알림',
  emptyTitle: '아직 알림이 없어요',
  emptyDescription: '근처의 실종 소식과 내 글의 댓글을 여기에 모아 드려요.',
  errorTitle: '알림을 불러오지 못했어요',
  permission: {
    alerts: {
      undetermined: '근처의 실종 소식을 바로 받아 보세요.',
      denied: '알림이 꺼져 있어서 근처의 실종 알림을 놓치게 돼요.',
    },
    sightings: {
      undetermined: '목격 제보가 오면 바로 받아 보세요.',
      denied: '알림이 꺼져 있어서 목격 제보를 놓치게 돼요.',
    },
    allow: '알림 켜기',
  },
  missingHomeArea: {
    message: '우리 동네를 정하면 3km 안의 실종 알림을 받을 수 있어요.',
    action: '동네 정하기',
  },
  settings: {
    title: '알림 설정',
    footnote: '꺼 둔 알림은 휴대폰에 울리지 않고 알림함에만 남아요.',
    errorTitle: '알림 설정을 불러오지 못했어요',
  },
  groups: {
    lost_dog_alerts: { title: '근처 실종 알림', description: '우리 동네 3km 안, 하루 10번까지' },
    lost_report_updates: {
      title: '우리 강아지 실종 신고',
      description: '목격 제보와 신고 종료 안내',
    },
    comments: { title: '댓글', description: '내 글의 댓글과 내 후기의 사장님 답글' },
    shop: { title: '내 가게', description: '새 후기와 주간 리포트' },
    moderation: { title: '검토 결과', description: '제보와 사장님 인증의 처리 결과' },
  },
  remindersChannel: '약 먹을 시간',
};
