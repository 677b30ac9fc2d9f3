"""Every router of the API."""

from sallang.account_deletion.router import router as account_deletion_router
from sallang.accounts.router import router as accounts_router
from sallang.activity.router import router as activity_router
from sallang.care_log.router import router as care_log_router
from sallang.dogs.router import router as dogs_router
from sallang.feed.router import router as feed_router
from sallang.legal.router import router as legal_router
from sallang.live_status.router import router as live_status_router
from sallang.lost_reports.public_router import router as lost_report_pages_router
from sallang.lost_reports.router import router as lost_reports_router
from sallang.media.router import router as media_router
from sallang.medications.router import router as medications_router
from sallang.medicine_prices.router import router as medicine_prices_router
from sallang.moderation.router import router as moderation_router
from sallang.notifications.router import router as notifications_router
from sallang.one_liners.router import router as one_liners_router
from sallang.owners.router import router as owners_router
from sallang.photo_cards.router import router as photo_cards_router
from sallang.place_reports.router import router as place_reports_router
from sallang.places.router import router as places_router
from sallang.ranking.router import router as ranking_router
from sallang.referrals.router import router as referrals_router
from sallang.regions.router import router as regions_router
from sallang.reviews.router import router as reviews_router
from sallang.saved_places.router import router as saved_places_router
from sallang.search.router import router as search_router
from sallang.service_information.router import router as service_information_router
from sallang.tiles.router import router as tiles_router
from sallang.visits.router import router as visits_router
from sallang.walk_pins.router import router as walk_pins_router
from sallang.weather.router import router as weather_router
from sallang.web.router import router as fonts_router

# FastAPI tries them in this order, so the busiest come first.
ROUTERS = [
    places_router,
    search_router,
    care_log_router,
    feed_router,
    weather_router,
    ranking_router,
    medications_router,
    notifications_router,
    reviews_router,
    one_liners_router,
    medicine_prices_router,
    dogs_router,
    media_router,
    tiles_router,
    accounts_router,
    account_deletion_router,
    regions_router,
    saved_places_router,
    visits_router,
    live_status_router,
    moderation_router,
    lost_reports_router,
    lost_report_pages_router,
    legal_router,
    fonts_router,
    place_reports_router,
    walk_pins_router,
    owners_router,
    referrals_router,
    photo_cards_router,
    activity_router,
    service_information_router,
]
