"""Every router of the API."""

from sallang.accounts.router import router as accounts_router
from sallang.care_log.router import router as care_log_router
from sallang.dogs.router import router as dogs_router
from sallang.feed.router import router as feed_router
from sallang.lost_reports.public_router import router as lost_report_pages_router
from sallang.lost_reports.router import router as lost_reports_router
from sallang.media.router import router as media_router
from sallang.medications.router import router as medications_router
from sallang.moderation.router import router as moderation_router
from sallang.notifications.router import router as notifications_router
from sallang.places.router import router as places_router
from sallang.regions.router import router as regions_router
from sallang.saved_places.router import router as saved_places_router
from sallang.search.router import router as search_router
from sallang.tiles.router import router as tiles_router
from sallang.visits.router import router as visits_router
from sallang.weather.router import router as weather_router

ROUTERS = [
    accounts_router,
    places_router,
    search_router,
    regions_router,
    saved_places_router,
    tiles_router,
    media_router,
    dogs_router,
    visits_router,
    care_log_router,
    medications_router,
    notifications_router,
    weather_router,
    feed_router,
    moderation_router,
    lost_reports_router,
    lost_report_pages_router,
]
