from datetime import datetime, timedelta

from sallang.core.clock import SEOUL_TIME_ZONE

SEONGSU = {"lat": 37.5445, "lon": 127.0557}
BUSAN = {"lat": 35.177, "lon": 129.077}


def create_hour(hour, minute=0):
    """Return a time of the tests' day in Seoul. `hour` may run into the next days."""
    return datetime(2027, 1, 13, tzinfo=SEOUL_TIME_ZONE) + timedelta(hours=hour, minutes=minute)


def set_weather(client, temperature=20, **scenario):
    body = {"temperatures": [temperature] * 24, **scenario}
    client.put("/dev/weather", json=body).raise_for_status()


def get_forecast(client, coordinate=SEONGSU):
    return client.get("/forecast", params=coordinate).raise_for_status().json()
