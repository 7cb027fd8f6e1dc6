from django.apps import AppConfig
from django.db.backends.signals import connection_created

from apps.common.timestamps import register_timestamp_loader


class CommonConfig(AppConfig):
    name = "apps.common"

    def ready(self) -> None:
        connection_created.connect(register_timestamp_loader)
