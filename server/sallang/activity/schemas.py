from sallang.places.enums import Category
from sallang.reviews.schemas import ReviewResponse


class OwnReview(ReviewResponse):
    place_name: str
    place_category: Category
