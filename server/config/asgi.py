from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

django_application = get_asgi_application()

# These modules import models, which needs the app registry that the line above populates.
from config.urls import websocket_urlpatterns  # noqa: E402
from scans.body_limit import BodyLimitMiddleware  # noqa: E402
from scans.response_deadline import ResponseDeadlineMiddleware  # noqa: E402
from scans.startup import prepare_api_process  # noqa: E402

prepare_api_process()

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(ResponseDeadlineMiddleware(django_application)),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
