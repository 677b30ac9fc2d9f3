export const ranking = {
  phases: {
    upcoming: '이벤트 시작까지',
    running: '이벤트 종료까지',
    ended: '최종 순위가 나왔어요',
  },
  periodPattern: 'M월 d일 HH:mm',
  units: { days: '일', hours: '시간', minutes: '분', seconds: '초' },
  remainingTime: '{{days}}일 {{hours}}시간 {{minutes}}분 남음',
  boards: {
    footprints: {
      name: '발자국 랭킹',
      points: '발자국 {{count, number}}개',
      unranked: '첫 발자국을 남기면 순위에 올라요',
      rules:
        '이벤트 기간에 남긴 발자국만, 하루 {{dailyLimit}}개까지 집계해요. 점수가 같으면 먼저 달성한 사람이 앞서요.',
    },
    invites: {
      name: '초대 랭킹',
      points: '초대 {{count, number}}명',
      unranked: '친구가 내 코드로 가입하면 순위에 올라요',
      rules:
        '이벤트 기간에 내 추천 코드로 가입한 친구만 집계해요. 점수가 같으면 먼저 달성한 사람이 앞서요.',
    },
  },
  withoutScores: {
    none: {
      title: '진행 중인 이벤트가 없어요',
      description: '다음 이벤트가 열리면 여기에서 순위를 볼 수 있어요.',
    },
    upcoming: {
      title: '곧 랭킹이 열려요',
      description: '이벤트가 시작된 뒤에 남긴 발자국과 친구 초대로 순위를 매겨요.',
    },
  },
  rank: '{{rank}}위',
  ownName: '{{nickname}} (나)',
  hiddenUser: '숨겨진 사용자',
  vacant: '빈자리',
  empty: '아직 아무도 없어요. 1등이 되어 보세요!',
  finalEmpty: '이번 이벤트에는 참여자가 없었어요',
  finalUnranked: '이번 이벤트에는 내 기록이 없어요',
  findPlace: '지도 보기',
  loadFailed: '랭킹을 불러오지 못했어요',
};
