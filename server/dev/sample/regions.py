"""Rough rectangular regions and a few stations, for a checkout without the real files."""

from sallang.regions.writing import RegionRecord, StationRecord

PROVINCES = {
    "11": ("서울특별시", "Seoul"),
    "12": ("전남광주통합특별시", "Jeonnam-Gwangju"),
    "26": ("부산광역시", "Busan"),
    "27": ("대구광역시", "Daegu"),
    "30": ("대전광역시", "Daejeon"),
    "36": ("세종특별자치시", "Sejong"),
    "41": ("경기도", "Gyeonggi-do"),
    "50": ("제주특별자치도", "Jeju"),
    "51": ("강원특별자치도", "Gangwon"),
}
ALIASES_BY_CODE = {"1120011400": ["성수동"], "1120011500": ["성수동"]}


def define_region(
    code: str, names: str, english_names: str, bounds: tuple[float, float, float, float]
) -> RegionRecord:
    """The names are "district/neighbourhood". `bounds` is west, south, east and north."""
    west, south, east, north = bounds
    ring = [[west, south], [east, south], [east, north], [west, north], [west, south]]
    region1, region1_en = PROVINCES[code[:2]]
    region2, region3 = names.split("/")
    region2_en, region3_en = english_names.split("/")
    return RegionRecord(
        code=code,
        region1=region1,
        region2=region2,
        region3=region3,
        geometry={"type": "Polygon", "coordinates": [ring]},
        region1_en=region1_en,
        region2_en=region2_en,
        region3_en=region3_en,
        region3_aliases=ALIASES_BY_CODE.get(code, []),
    )


SAMPLE_REGIONS = [
    define_region(*definition)
    for definition in [
        ("1111014800", "종로구/가회동", "Jongno-gu/Gahoe-dong", (126.95, 37.57, 127.02, 37.66)),
        ("1114010300", "중구/태평로1가", "Jung-gu/Taepyeongno", (126.95, 37.54, 127.02, 37.57)),
        ("1117013100", "용산구/한남동", "Yongsan-gu/Hannam-dong", (126.95, 37.46, 127.02, 37.54)),
        (
            "1120011400",
            "성동구/성수동1가",
            "Seongdong-gu/Seongsu-dong1(il)-ga",
            (127.02, 37.53, 127.05, 37.57),
        ),
        (
            "1120011500",
            "성동구/성수동2가",
            "Seongdong-gu/Seongsu-dong2(i)-ga",
            (127.05, 37.53, 127.07, 37.57),
        ),
        ("1121510500", "광진구/자양동", "Gwangjin-gu/Jayang-dong", (127.07, 37.53, 127.16, 37.57)),
        ("1135010500", "노원구/상계동", "Nowon-gu/Sanggye-dong", (127.02, 37.57, 127.16, 37.68)),
        ("1144012400", "마포구/연남동", "Mapo-gu/Yeonnam-dong", (126.82, 37.46, 126.95, 37.62)),
        ("1168010100", "강남구/역삼동", "Gangnam-gu/Yeoksam-dong", (127.02, 37.46, 127.16, 37.53)),
        ("1224012000", "서구/치평동", "Seo-gu/Chipyeong-dong", (126.8, 35.11, 126.93, 35.2)),
        ("2611012000", "중구/남포동", "Jung-gu/Nampo-dong", (128.98, 35.07, 129.1, 35.2)),
        ("2635010500", "해운대구/우동", "Haeundae-gu/U-dong", (129.1, 35.14, 129.21, 35.21)),
        ("2711010700", "중구/삼덕동", "Jung-gu/Samdeok-dong", (128.55, 35.83, 128.65, 35.9)),
        ("3014010100", "중구/은행동", "Jung-gu/Eunhaeng-dong", (127.37, 36.29, 127.46, 36.37)),
        ("3611011000", "/어진동", "/Eojin-dong", (127.22, 36.47, 127.31, 36.54)),
        (
            "4113510300",
            "성남시 분당구/정자동",
            "Bundang-gu, Seongnam-si/Jeongja-dong",
            (127.06, 37.33, 127.17, 37.41),
        ),
        ("4161010100", "광주시/경안동", "Gwangju-si/Gyeongan-dong", (127.21, 37.37, 127.3, 37.44)),
        ("5011025300", "제주시/애월읍", "Jeju-si/Aewol-eup", (126.3, 33.38, 126.56, 33.5)),
        ("5115011500", "강릉시/초당동", "Gangneung-si/Chodang-dong", (128.86, 37.73, 128.93, 37.8)),
    ]
]

SAMPLE_STATIONS = [
    StationRecord("강남역", 37.498, 127.028, "Gangnam"),
    StationRecord("서울숲역", 37.544, 127.045, "Seoul Forest"),
    StationRecord("성수역", 37.545, 127.056, "Seongsu"),
    StationRecord("시청역", 37.565, 126.977, "City Hall"),
    StationRecord("홍대입구역", 37.557, 126.924, "Hongik Univ."),
    StationRecord("해운대역", 35.164, 129.159, "Haeundae"),
]
