"""The outside world, as interfaces. Each entry point passes its own implementations."""

from dataclasses import dataclass

from sallang.core.clock import Clock


@dataclass(frozen=True)
class Services:
    clock: Clock
