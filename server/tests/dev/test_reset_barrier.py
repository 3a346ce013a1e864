import asyncio

from dev.reset_barrier import RESET_PATH, ResetBarrierMiddleware


async def test_reset_waits_for_a_request_in_progress():
    finished_paths = []

    async def handle_request(scope, _receive, _send):
        if scope["path"] != RESET_PATH:
            await asyncio.sleep(0.01)
        finished_paths.append(scope["path"])

    app = ResetBarrierMiddleware(handle_request)
    paths = ["/api/photos", RESET_PATH]

    await asyncio.gather(*(app({"type": "http", "path": path}, None, None) for path in paths))

    assert finished_paths == paths
