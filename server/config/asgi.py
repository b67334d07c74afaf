import gc
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.conf import settings
from django.core.wsgi import get_wsgi_application

from core.thread_pool import ThreadPoolApplication

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
http_application = ThreadPoolApplication(
    get_wsgi_application(),  # type: ignore[arg-type]
    workers=settings.REQUEST_THREAD_COUNT,
)

# Consumers import models, which requires the application registry to be loaded.
from sync.routing import websocket_urlpatterns  # noqa: E402

application = ProtocolTypeRouter(
    {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
)

# Start-up objects live as long as the process, so full collections need not scan them.
gc.freeze()
