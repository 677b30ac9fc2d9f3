"""The metadata of every table."""

import importlib
from pathlib import Path

from sqlalchemy import MetaData

from sallang.core.models import Base

CORE_MODEL_MODULES = ["sallang.core.job_locks", "sallang.core.rate_limits"]


def load_metadata() -> MetaData:
    """Import the `models` module of each domain, which registers its tables."""
    model_paths = sorted(Path(__file__).parent.glob("*/models.py"))
    domain_modules = [f"sallang.{path.parent.name}.models" for path in model_paths]
    for module_name in CORE_MODEL_MODULES + domain_modules:
        importlib.import_module(module_name)
    return Base.metadata
