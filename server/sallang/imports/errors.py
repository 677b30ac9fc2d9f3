class ImportFailedError(Exception):
    """An import that changed nothing. The message names the cause for the operator."""
