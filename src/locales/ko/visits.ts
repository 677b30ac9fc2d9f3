export const visits = {
  action: '발자국',
  title: '누구와 함께 왔나요?',
  description: '발자국은 강아지마다 하루에 한 번 남길 수 있어요.',
  first: '첫 방문이에요',
  count: '{{count}}번 방문',
  today: '오늘 다녀갔어요',
  submit: '발자국 남기기',
  recorded: '{{names}}의 발자국을 남겼어요',
  alreadyRecorded: '오늘은 이미 발자국을 남겼어요',
  noDogs: '발자국을 남기려면 강아지를 등록해 주세요',
  reviewMark: '방문 기록',
};
