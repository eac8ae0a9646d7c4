from django.core.wsgi import get_wsgi_application

# Loads the app registry, which the import below requires.
http_application = get_wsgi_application()

from apps.common.body_limit import limit_wsgi_body  # noqa: E402

application = limit_wsgi_body(http_application)
