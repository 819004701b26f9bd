import django
from channels.routing import ProtocolTypeRouter, URLRouter

django.setup(set_prefix=False)

# These modules import models, which needs the app registry that the line above populates.
from config.urls import websocket_urlpatterns  # noqa: E402
from scans.asgi_handler import ApiHandler  # noqa: E402
from scans.body_limit import BodyLimitMiddleware  # noqa: E402
from scans.response_deadline import ResponseDeadlineMiddleware  # noqa: E402
from scans.startup import prepare_api_process  # noqa: E402

prepare_api_process()

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(ResponseDeadlineMiddleware(ApiHandler())),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
