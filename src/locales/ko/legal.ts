// The server also publishes the terms and the privacy policy as web pages.
import documents from '../../../server/sallang/legal/documents/ko.json';

export const legal = {
  ...documents,
  contact: {
    title: '문의하기',
    heading: '무엇을 도와드릴까요?',
    description: '불편한 점, 운영자의 결정에 대한 이의, 내 개인정보에 관한 요청을 보내 주세요.',
    operator: '운영: {{name}}',
    write: '메일 쓰기',
    subject: '살랑 문의',
    noMailApp: '메일 앱이 없어서 주소를 복사했어요',
    noAddress: '운영자가 아직 문의 주소를 등록하지 않았어요.',
    warning: '닉네임을 함께 적어 주세요. 복구 코드는 운영자도 묻지 않으니 적지 마세요.',
    loadFailed: '문의 주소를 불러오지 못했어요',
  },
  attribution: {
    title: '데이터 출처',
    summary: '살랑은 아래 자료로 만들었어요. 합치고 고쳐서 쓰기 때문에 원본과 다를 수 있어요.',
    sources: {
      mfds: { name: '반려동물 동반 음식점', credit: '식품의약품안전처' },
      kcisa: { name: '반려동물 동반 가능 시설', credit: '한국문화정보원' },
      permits: { name: '음식점 위치', credit: '행정안전부' },
      regions: {
        name: '동네 경계',
        credit: '통계청 SGIS, vuski/admdongkor (CC BY 4.0), GIS Developer',
      },
      stations: { name: '철도역', credit: '국가철도공단 (공공누리 제1유형)' },
      openStreetMap: { name: '오프라인 지도와 역', credit: '© OpenStreetMap contributors (ODbL)' },
      kma: { name: '날씨 관측과 예보', credit: '기상청 (공공누리 제1유형)' },
      openMeteo: {
        name: '해외 예보와 대기질',
        credit: 'ECMWF, NOAA GFS, DWD ICON, JMA, CAMS · Open-Meteo.com 제공 (CC BY 4.0)',
      },
      font: { name: '글꼴', credit: 'Noto Sans KR (SIL Open Font License 1.1)' },
    },
  },
};
