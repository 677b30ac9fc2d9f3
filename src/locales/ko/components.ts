export const components = {
  rating: '별점 {{rating}}점',
  optional: '선택',
  offlineBanner: '오프라인이에요. 저장된 내용을 보여 드려요.',
  offlineTitle: '오프라인이에요',
  offlineDescription: '인터넷에 연결되면 바로 불러올게요.',
  errorTitle: '불러오지 못했어요',
  errorDescription: '잠시 후 다시 시도해 주세요.',
  discardTitle: '저장하지 않고 나갈까요?',
  discardMessage: '지금까지 입력한 내용이 사라져요.',
  discard: '나가기',
  keepEditing: '계속 쓰기',
};
