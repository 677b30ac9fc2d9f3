from sallang.core.schemas import ApiModel


class RegionResponse(ApiModel):
    """A neighbourhood. `lat` and `lon` are its centre."""

    code: str
    region1: str
    region2: str
    region3: str
    region1_en: str
    region2_en: str
    region3_en: str
    label: str
    address: str
    lat: float
    lon: float


class RegionList(ApiModel):
    items: list[RegionResponse]
