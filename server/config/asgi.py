from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

# Loads the app registry, which the imports below require.
http_application = get_asgi_application()

from apps.common.body_limit import limit_asgi_body  # noqa: E402
from config.routing import socket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": limit_asgi_body(http_application),
        # No origin check: sockets authenticate with a token, never with a cookie.
        "websocket": URLRouter(socket_urlpatterns),
    }
)
