export const placeReports = {
  register: {
    title: '장소 등록',
    fromSearch: '장소 등록하기',
    introduction: '이름만 적어도 등록돼요. 다른 보호자들이 확인하면 정식 장소가 돼요.',
    saved: '등록했어요. 고마워요!',
    similarTitle: '근처에 이름이 비슷한 곳이 있어요',
    similarDescription: '다른 곳이라면 그대로 등록해도 돼요',
  },
  pending: {
    title: '확인을 기다리고 있어요',
    confirm: '가 봤어요, 맞아요',
    descriptions: {
      creator: '다른 보호자 {{total}}명이 확인하면 정식 장소가 돼요.',
      confirmed: '확인해 주셔서 고마워요. {{total}}명이 모이면 정식 장소가 돼요.',
      unconfirmed: '강아지와 함께 갈 수 있는 곳이 맞나요? {{total}}명이 확인하면 정식 장소가 돼요.',
    },
  },
  confirmation: {
    title: '이 정보가 지금도 맞나요?',
    lastConfirmed: '마지막 확인 {{date}}',
    neverConfirmed: '아직 확인한 보호자가 없어요',
    stillCorrect: '지금도 맞아요',
    done: '오늘 확인했어요',
    thanks: '확인해 주셔서 고마워요',
  },
  errorReport: {
    title: '틀린 정보 신고',
    menuTitle: '무엇이 다른가요?',
    send: '신고 보내기',
    sent: '알려 주셔서 고마워요',
    note: '덧붙일 말',
    notePlaceholder: '어떻게 알게 됐는지 적어 주시면 확인이 빨라져요',
    process: '운영팀이 확인한 뒤 반영해요. 신고한 사람은 공개되지 않아요.',
    descriptions: {
      value: '맞는 내용으로 고치면 보낼 수 있어요',
      closed: '문을 완전히 닫았거나 다른 가게로 바뀌었어요',
      no_dogs: '영업은 하지만 강아지는 들어갈 수 없어요',
    },
  },
  fields: {
    closed: '폐업했어요',
    no_dogs: '이제 강아지를 받지 않아요',
    pet_policy: '동반 조건이 달라요',
    hours: '영업시간이 달라요',
    location: '지도 위치가 달라요',
    address: '주소가 달라요',
    name: '이름이 달라요',
    category: '종류가 달라요',
    phone: '전화번호가 달라요',
    parking: '주차 정보가 달라요',
  },
  apiErrors: {
    place_already_confirmed:
      '처음 보낸 내용이 이미 등록되어 확인까지 받았어요. 장소 화면의 틀린 정보 신고로 고쳐 주세요.',
  },
};
