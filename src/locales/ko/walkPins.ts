export const walkPins = {
  title: '나의 산책 핀',
  marker: '산책 핀, {{date}}',
  drop: '산책 핀 꽂기',
  dropped: '산책 핀을 꽂았어요. 나만 볼 수 있어요.',
  privacy: '나만 볼 수 있고, 검색에도 나오지 않아요',
  delete: '핀 삭제',
  deleteTitle: '산책 핀을 삭제할까요?',
  apiErrors: {
    too_many_walk_pins: '산책 핀은 100개까지 꽂을 수 있어요. 오래된 핀을 지워 주세요.',
  },
};
