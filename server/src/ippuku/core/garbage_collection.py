"""Settings of Python's garbage collector for a process that holds thousands of sockets."""

import gc

# A full collection visits every socket's objects, and stops the event loop for almost a second at
# 5,000 sockets. These thresholds allow one only after two million net allocations, not 70,000.
COLLECTION_THRESHOLDS = (10_000, 10, 20)


def configure_garbage_collector() -> None:
    """Call after startup, whose modules and routes then stay out of every collection."""
    gc.freeze()
    gc.set_threshold(*COLLECTION_THRESHOLDS)
