import uuid

import pytest
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError

from sallang.core.geography import Coordinate
from sallang.core.log_configuration import format_traceback
from sallang.walk_pins.models import WalkPin

LAT = 37.123456


def test_constraint_violation_is_logged_without_the_failing_row(session):
    session.add(WalkPin(id=uuid.uuid4(), lat=LAT, lon=127))
    with pytest.raises(IntegrityError, match=str(LAT)) as error_info:
        session.flush()

    logged_text = format_traceback(error_info.value)

    assert "violates not-null constraint" in logged_text
    assert str(LAT) not in logged_text


def test_validation_error_is_logged_without_its_input():
    with pytest.raises(ValidationError, match=str(LAT)) as error_info:
        Coordinate(lat=LAT)

    logged_text = format_traceback(error_info.value)

    assert "(('lon',), 'missing')" in logged_text
    assert str(LAT) not in logged_text
