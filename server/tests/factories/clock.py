from datetime import timedelta


def advance_clock(clock, **duration):
    clock.set_current_time(clock.get_current_time() + timedelta(**duration))
