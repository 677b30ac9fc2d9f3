export const search = {
  placeholder: '장소, 동네, 역 찾기',
  label: '장소 검색',
  clear: '검색어 지우기',
  nearest: '가까운 곳 찾기',
  recent: '최근 검색',
  clearRecent: '모두 지우기',
  removeRecent: '{{text}} 지우기',
  introTitle: '어디로 함께 갈까요?',
  introDescription: '“성수 카페”, “강남역 식당”, “ㅁㄹㅋㅍ”처럼 찾아보세요.',
  empty: '찾는 곳이 없어요. 직접 등록할까요?',
  failed: '검색하지 못했어요',
  tooLong: '검색어는 {{count}}자까지 쓸 수 있어요',
};
